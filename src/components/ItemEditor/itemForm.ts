import type { ItemDraft } from '../../domain/rows';
import { sanitizeName, sanitizeNote } from '../../domain/text';
import type { Category, Priority } from '../../domain/types';
import { NO_BOX_VALUE, toBoxId } from '../Items/itemOptions';

export type ItemFormValues = {
  name: string;
  category: Category;
  priority: Priority;
  quantity: string;
  note: string;
  roomId: string;
  boxId: string;
};

export type InitialItem = Partial<ItemDraft> & { id?: string; roomId: string };

export function toFormValues(item: InitialItem): ItemFormValues {
  return {
    name: item.name ?? '',
    category: item.category ?? 'GENERAL',
    priority: item.priority ?? 'MEDIUM',
    quantity: String(item.quantity ?? 1),
    note: item.note ?? '',
    roomId: item.roomId,
    boxId: item.boxId ?? NO_BOX_VALUE,
  };
}

/** `values` must have passed validation. */
export function toItemDraft(values: ItemFormValues): ItemDraft & { boxId: string | null } {
  return {
    ...values,
    name: sanitizeName(values.name),
    quantity: Number(values.quantity),
    note: sanitizeNote(values.note),
    boxId: toBoxId(values.boxId),
  };
}
