import { findById } from '../../domain/collections';
import {
  CATEGORIES,
  PRIORITIES,
  type Box,
  type Category,
  type Priority,
  type Room,
} from '../../domain/types';
import { strings } from '../../locales/en';
import { BOX_ICON, CATEGORY_ICONS, getRoomIcon } from '../icons';
import { joinLabels, type IconName, type SelectOption } from '../ui';

export type ItemOption<Value> = SelectOption<Value> & { icon: IconName };

/** Stands for a null `boxId`, because a picker's values are strings. */
export const NO_BOX_VALUE = '';

export function toBoxId(optionValue: string): string | null {
  return optionValue === NO_BOX_VALUE ? null : optionValue;
}

const PRIORITY_ICONS: Record<Priority, IconName> = {
  HIGH: 'chevron-double-up',
  MEDIUM: 'equal',
  LOW: 'chevron-down',
};

export const CATEGORY_OPTIONS: ItemOption<Category>[] = CATEGORIES.map((value) => ({
  value,
  label: strings.categories[value],
  icon: CATEGORY_ICONS[value],
}));

export const PRIORITY_OPTIONS: ItemOption<Priority>[] = PRIORITIES.map((value) => ({
  value,
  label: strings.priorities[value],
  icon: PRIORITY_ICONS[value],
}));

export function getRoomOptions(rooms: Room[]): ItemOption<string>[] {
  return rooms.map((room) => ({ value: room.id, label: room.name, icon: getRoomIcon(room.name) }));
}

/** Lists the newest box first, since it is the most likely choice. */
export function getBoxOptions(boxes: Box[], rooms: Room[]): ItemOption<string>[] {
  const boxOptions = boxes.map((box) => ({
    value: box.id,
    label: joinLabels(
      strings.boxes.name(box.number),
      box.label ?? findById(rooms, box.roomId)?.name,
    ),
    icon: BOX_ICON,
  }));
  return [
    { value: NO_BOX_VALUE, label: strings.boxes.none, icon: 'close' },
    ...boxOptions.reverse(),
  ];
}
