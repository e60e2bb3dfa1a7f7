import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

export function ErrorMessage({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Typography role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingVertical: spacing.xs },
  message: { flex: 1 },
});
