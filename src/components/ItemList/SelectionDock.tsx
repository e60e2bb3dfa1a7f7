import type { ReactNode } from 'react';

import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { BOX_ICON } from '../icons';
import {
  CATEGORY_OPTIONS,
  getBoxOptions,
  getRoomOptions,
  PRIORITY_OPTIONS,
  toBoxId,
  type ItemOption,
} from '../Items/itemOptions';
import { Dock, DockPill } from '../Layout/Dock';
import { DockButton } from '../Layout/DockButton';
import { DeleteDialog, MenuSheet, useOpenOverlay, type MenuOption } from '../ui';
import { useListActions } from './ListStateProvider';
import { useSelectedIds } from './useSelectedIds';

const labels = strings.selection;

/** The bulk actions. The selection ends after a saved change and stays after a failed one. */
export function SelectionDock({ visibleIds }: { visibleIds: string[] }): ReactNode {
  const { setItemsPacked, setItemsBox, updateItems, deleteItems } = useActions();
  const { endSelection } = useListActions();
  const openOverlay = useOpenOverlay();
  const rooms = usePlan((plan) => plan.rooms);
  const boxes = usePlan((plan) => plan.boxes);
  const itemIds = useSelectedIds(visibleIds);
  const subject = strings.counts.items(itemIds.length);
  const isEmpty = itemIds.length === 0;

  async function finishSelection(write: Promise<boolean>): Promise<void> {
    if (await write) endSelection();
  }

  function chooseValue<Value>(
    title: string,
    choices: ItemOption<Value>[],
    saveValue: (value: Value) => Promise<boolean>,
  ): void {
    const options = choices.map(({ value, label, icon }) => ({
      label,
      icon,
      onSelect: () => finishSelection(saveValue(value)),
    }));
    openOverlay(<MenuSheet title={title} options={options} />);
  }

  const packItems = useExclusiveHandler(() => finishSelection(setItemsPacked(itemIds, true)));
  const unpackItems = useExclusiveHandler(() => finishSelection(setItemsPacked(itemIds, false)));
  const chooseRoom = (): void =>
    chooseValue(labels.moveTitle, getRoomOptions(rooms), (roomId) =>
      updateItems(itemIds, { roomId }),
    );
  const chooseCategory = (): void =>
    chooseValue(labels.setCategory, CATEGORY_OPTIONS, (category) =>
      updateItems(itemIds, { category }),
    );
  const choosePriority = (): void =>
    chooseValue(labels.setPriority, PRIORITY_OPTIONS, (priority) =>
      updateItems(itemIds, { priority }),
    );
  const chooseBox = (): void =>
    chooseValue(labels.setBox, getBoxOptions(boxes, rooms), (value) =>
      setItemsBox(itemIds, toBoxId(value)),
    );
  const confirmDelete = (): void =>
    openOverlay(
      <DeleteDialog
        subject={subject}
        message={strings.items.deleteMessage}
        onDelete={() => deleteItems(itemIds)}
        onDeleted={endSelection}
      />,
    );

  const moreOptions: (MenuOption | false)[] = [
    { label: labels.setCategory, icon: 'tag-outline', onSelect: chooseCategory },
    { label: labels.setPriority, icon: 'flag-outline', onSelect: choosePriority },
    boxes.length > 0 && { label: labels.setBox, icon: BOX_ICON, onSelect: chooseBox },
    {
      label: strings.common.delete,
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: confirmDelete,
    },
  ];

  return (
    <Dock>
      <DockPill>
        <DockButton
          label={labels.pack}
          icon="check-circle-outline"
          disabled={isEmpty}
          onPress={packItems}
        />
        <DockButton
          label={labels.unpack}
          icon="circle-outline"
          disabled={isEmpty}
          onPress={unpackItems}
        />
        <DockButton
          label={labels.move}
          icon="arrow-right-circle-outline"
          disabled={isEmpty}
          onPress={chooseRoom}
        />
        <DockButton
          label={labels.more}
          icon="dots-horizontal-circle-outline"
          disabled={isEmpty}
          onPress={() => openOverlay(<MenuSheet title={subject} options={moreOptions} />)}
        />
      </DockPill>
    </Dock>
  );
}
