import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { sanitizeName } from '../../domain/text';
import type { Room } from '../../domain/types';
import { validateRoomName } from '../../domain/validation';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { usePlan } from '../../store/hooks';
import { ControlledTextField, Dialog, useDiscardGuard, useOverlay } from '../ui';

type Props = {
  /** The room to rename. Omitted when a room is added. */
  room?: Room;
  /** Resolves to whether the name was saved. */
  onSave: (name: string) => Promise<boolean>;
};

export function RoomNameDialog({ room, onSave }: Props): ReactNode {
  const { closeOverlay } = useOverlay();
  const rooms = usePlan((plan) => plan.rooms);
  const otherNames = rooms.filter(({ id }) => id !== room?.id).map(({ name }) => name);
  const { control, handleSubmit } = useForm({ defaultValues: { name: room?.name ?? '' } });
  const requestClose = useDiscardGuard(useFormState({ control }).isDirty);
  const submitForm = useExclusiveHandler(
    handleSubmit(async ({ name }) => {
      if (await onSave(sanitizeName(name))) closeOverlay();
    }),
  );

  return (
    <Dialog
      title={room ? strings.rooms.rename : strings.rooms.add}
      confirmLabel={room ? strings.common.save : strings.rooms.addConfirm}
      onConfirm={submitForm}
      onRequestClose={requestClose}
    >
      <ControlledTextField
        control={control}
        name="name"
        validate={(name) => validateRoomName(name, otherNames)}
        label={strings.rooms.name}
        showsLabel
        placeholder={strings.rooms.namePlaceholder}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
