import { useState, type ReactNode } from 'react';

import { buildPreview, getSelectedRooms, type RowChoices } from '../../domain/import/preview';
import type { ParsedList } from '../../domain/import/types';
import type { Plan } from '../../domain/types';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions } from '../../store/hooks';
import { Button, EmptyMessage, SelectField, Separator, Sheet, useOverlay } from '../ui';
import { PreviewList } from './PreviewList';

type Props = {
  list: ParsedList;
  /** The plan as it was at parse time, so that rows do not become duplicates during the save. */
  plan: Plan;
  roomName?: string;
  onImported: () => void;
};

export function ImportPreviewSheet({ list, plan, roomName, onImported }: Props): ReactNode {
  const { importRooms } = useActions();
  const { closeOverlay } = useOverlay();
  const { fallbackRoomName } = strings.import;
  const [defaultRoomName, setDefaultRoomName] = useState(roomName ?? fallbackRoomName);
  const [choices, setChoices] = useState<RowChoices>(new Map());

  const groups = buildPreview(list.groups, plan, defaultRoomName);
  const selectedRooms = getSelectedRooms(groups, choices);
  const itemCount = selectedRooms.flatMap(({ items }) => items).length;
  const subject = strings.counts.itemsOrRooms(itemCount, selectedRooms.length);
  const hasSelection = selectedRooms.length > 0;
  const roomNames = new Set([
    ...plan.rooms.map((room) => room.name),
    ...groups.filter((group) => !group.usesDefaultRoom).map((group) => group.roomName),
    fallbackRoomName,
  ]);

  const addSelectedItems = useExclusiveHandler(async () => {
    if (!(await importRooms(selectedRooms))) return;
    closeOverlay();
    onImported();
  });

  return (
    <Sheet
      title={strings.import.preview}
      closeLabel={strings.common.back}
      hasListBody
      footer={
        <Button
          label={hasSelection ? strings.common.add(subject) : strings.common.nothingToAdd}
          disabled={!hasSelection}
          onPress={addSelectedItems}
        />
      }
    >
      <PreviewList
        groups={groups}
        skippedLines={list.skippedLines}
        choices={choices}
        onChoose={(lineNumber, isSelected) =>
          setChoices((current) => new Map(current).set(lineNumber, isSelected))
        }
        header={
          <>
            {groups.length === 0 && (
              <EmptyMessage illustration="search" message={strings.import.noItems} />
            )}
            {groups.some((group) => group.usesDefaultRoom) && (
              <>
                <SelectField
                  label={strings.import.defaultRoom}
                  value={defaultRoomName}
                  options={[...roomNames].map((name) => ({ value: name, label: name }))}
                  onChange={setDefaultRoomName}
                />
                <Separator />
              </>
            )}
          </>
        }
      />
    </Sheet>
  );
}
