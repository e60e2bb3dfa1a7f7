import { findById } from '../../domain/collections';
import { filterItems } from '../../domain/filters';
import { strings } from '../../locales/en';
import { useAppStore } from '../../store/hooks';
import { requirePlan, type Notice } from '../../store/state';
import { ItemEditorSheet } from '../ItemEditor/ItemEditorSheet';
import type { InitialItem } from '../ItemEditor/itemForm';
import { useOpenOverlay } from '../ui';
import { useListStore } from './ListStateProvider';

type ItemEditorControls = {
  openEditor: (item: InitialItem, onSaved?: () => void) => void;
  /** Shows a notice when the list will not show the item that was just saved. */
  reportIfHidden: (itemId: string) => void;
};

/** Opens the Item editor from a filtered list. `listRoomId` is the room that the list shows. */
export function useItemEditor(listRoomId?: string): ItemEditorControls {
  const openOverlay = useOpenOverlay();
  const { store, actions } = useAppStore();
  const listStore = useListStore();

  function reportIfHidden(itemId: string, onUndo?: Notice['onUndo']): void {
    const { items, rooms, boxes } = requirePlan(store.getState());
    const item = findById(items, itemId);
    const room = findById(rooms, item?.roomId);
    if (!item || !room) return;
    if (listRoomId !== undefined && room.id !== listRoomId) {
      actions.showNotice(strings.notices.savedInRoom(item.name, room.name), onUndo);
    } else if (filterItems([item], boxes, listStore.getState().filters).length === 0) {
      actions.showNotice(strings.notices.hiddenByFilters(item.name), onUndo);
    }
  }

  function openEditor(item: InitialItem, onSaved?: () => void): void {
    const handleSaved = (itemId: string): void => {
      // Opening the editor cleared earlier notices, so an Undo here belongs to this save.
      reportIfHidden(itemId, store.getState().notice?.onUndo);
      onSaved?.();
    };
    openOverlay(<ItemEditorSheet item={item} onSaved={handleSaved} />);
  }

  return { openEditor, reportIfHidden };
}
