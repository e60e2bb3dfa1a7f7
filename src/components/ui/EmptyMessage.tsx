import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';
import { spacing } from '../../theme';
import { SpotIllustration, type SpotName } from '../Illustrations/SpotIllustration';

type Props = { illustration: SpotName; title?: string; message: string; children?: ReactNode };

/** `children` is the action that leads out of the empty state. */
export function EmptyMessage({ illustration, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} />
      {title && (
        <Typography role="heading" variant="title" style={styles.text}>
          {title}
        </Typography>
      )}
      <Typography color="textSecondary" style={styles.text}>
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: spacing.xs, marginTop: spacing.sm },
});
