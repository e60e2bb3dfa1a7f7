import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { StepProps } from './quizDraft';
import { getRoomIcon } from '../../components/icons';
import { Chip, ChipGroup, ControlledTextField, IconButton } from '../../components/ui';
import { toggleMember } from '../../domain/collections';
import { validateRoomName } from '../../domain/validation';
import { strings } from '../../locales/en';

type Props = StepProps & { control: Control<{ name: string }>; onAddRoom: () => void };

export function RoomsStep({
  draft: { offeredRoomNames, selectedRoomNames },
  onChange,
  control,
  onAddRoom,
}: Props): ReactNode {
  return (
    <>
      <ChipGroup>
        {offeredRoomNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon={getRoomIcon(name)}
            isSelected={selectedRoomNames.has(name)}
            onPress={() => onChange({ selectedRoomNames: toggleMember(selectedRoomNames, name) })}
          />
        ))}
      </ChipGroup>
      <ControlledTextField
        control={control}
        name="name"
        validate={(name) => validateRoomName(name, offeredRoomNames)}
        variant="surface"
        label={strings.rooms.add}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={onAddRoom}
        trailing={
          <IconButton
            variant="plain"
            icon="plus"
            label={strings.rooms.addConfirm}
            onPress={onAddRoom}
          />
        }
      />
    </>
  );
}
