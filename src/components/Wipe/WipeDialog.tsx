import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { validateResetWord } from '../../domain/validation';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { ControlledTextField, Dialog, useOverlay } from '../ui';

/** The dialog stays open when `onWipe` resolves to false. */
export function WipeDialog({ onWipe }: { onWipe: () => Promise<boolean> }): ReactNode {
  const { closeOverlay } = useOverlay();
  const { control, handleSubmit } = useForm({ defaultValues: { word: '' } });
  const submitForm = useExclusiveHandler(
    handleSubmit(async () => {
      if (await onWipe()) closeOverlay();
    }),
  );

  return (
    <Dialog
      title={strings.wipe.title}
      message={strings.wipe.message}
      confirmLabel={strings.wipe.confirm}
      isDestructive
      onConfirm={submitForm}
    >
      <ControlledTextField
        control={control}
        name="word"
        validate={validateResetWord}
        transformText={(text) => text.toUpperCase()}
        label={strings.wipe.fieldLabel}
        showsLabel
        placeholder=""
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
