import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TextButton } from './TextButton';
import { Typography } from './Typography';
import { createStyleHook, getFloatingShadow, FADE_DURATION_MS, radii, spacing } from '../../theme';

type Props = { message: string; detail?: string; actionLabel: string; onAction: () => void };

export function Snackbar({ message, detail, actionLabel, onAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.snackbar}>
      <View style={styles.text}>
        <Typography role="alert" variant="value" color="background">
          {message}
        </Typography>
        {detail && (
          <Typography variant="secondary" color="background">
            {detail}
          </Typography>
        )}
      </View>
      <TextButton label={actionLabel} variant="bodyStrong" color="background" onPress={onAction} />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  snackbar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: getFloatingShadow(colors),
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
