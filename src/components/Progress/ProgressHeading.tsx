import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from '../ui';

type Props = { title: string; detail: string; children: ReactNode };

/** A large heading with a progress ring, given as `children`, beside it. */
export function ProgressHeading({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography role="heading" variant="headline">
          {title}
        </Typography>
        <Typography variant="value" color="textSecondary">
          {detail}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  text: { flex: 1 },
});
