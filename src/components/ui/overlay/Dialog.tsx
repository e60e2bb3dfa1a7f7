import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExclusiveHandler } from '../../../hooks/useExclusiveHandler';
import { strings } from '../../../locales/en';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import { Button } from '../Button';
import { FormScrollView } from '../FormScrollView';
import { Typography } from '../Typography';
import { OverlayFrame } from './OverlayFrame';
import { useOverlay } from './OverlayProvider';
import { useOverlayProgress } from './useOverlayProgress';

type DialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Both default to closing the dialog. */
  onConfirm?: () => void;
  onRequestClose?: () => void;
  children?: ReactNode;
};

export function Dialog(props: DialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeOverlay } = useOverlay();
  const requestClose = props.onRequestClose ?? closeOverlay;
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <OverlayFrame
      title={title}
      progress={progress}
      onRequestClose={requestClose}
      style={[styles.frame, { marginBottom: insets.bottom + spacing.xs }]}
    >
      <Animated.View style={[styles.dialog, fadeStyle]}>
        <FormScrollView contentStyle={styles.body}>
          <Typography role="heading" variant="section">
            {title}
          </Typography>
          {message && (
            <Typography variant="value" color="textSecondary">
              {message}
            </Typography>
          )}
          {children}
        </FormScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="tonal"
              label={cancelLabel ?? strings.common.cancel}
              onPress={requestClose}
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={props.onConfirm ?? closeOverlay}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}

type ConfirmDialogProps = Omit<DialogProps, 'onConfirm'> & {
  /** The dialog closes afterwards, unless this resolves to false. */
  onConfirm: () => Promise<boolean> | void;
};

export function ConfirmDialog({ onConfirm, ...dialogProps }: ConfirmDialogProps): ReactNode {
  const { closeOverlay } = useOverlay();
  const handleConfirm = useExclusiveHandler(async () => {
    if ((await onConfirm()) !== false) closeOverlay();
  });
  return <Dialog onConfirm={handleConfirm} {...dialogProps} />;
}

const useStyles = createStyleHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: sizes.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.sm },
  // Buttons that do not fit side by side stack with the confirm button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
}));
