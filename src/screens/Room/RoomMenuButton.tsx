import type { ReactNode } from 'react';

import { SuggestionsSheet } from './SuggestionsSheet';
import { ImportSheet } from '../../components/Import/ImportSheet';
import { useListActions } from '../../components/ItemList/ListStateProvider';
import { RoomNameDialog } from '../../components/Rooms/RoomNameDialog';
import {
  DeleteDialog,
  IconButton,
  MenuSheet,
  useOpenOverlay,
  type MenuOption,
} from '../../components/ui';
import { exportRoom } from '../../domain/exportText';
import type { Room } from '../../domain/types';
import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../locales/en';
import { useActions } from '../../store/hooks';

export function RoomMenuButton({ room, itemCount }: { room: Room; itemCount: number }): ReactNode {
  const { renameRoom, deleteRoom, shareText } = useActions();
  const { selectItems } = useListActions();
  const openOverlay = useOpenOverlay();
  const goBack = useGoBack();
  const labels = strings.rooms;

  function confirmDelete(): void {
    openOverlay(
      <DeleteDialog
        subject={room.name}
        message={labels.deleteMessage(itemCount)}
        onDelete={() => deleteRoom(room)}
        onDeleted={goBack}
      />,
    );
  }

  const options: (MenuOption | false)[] = [
    itemCount > 0 && {
      label: strings.selection.start,
      icon: 'checkbox-multiple-marked-outline',
      onSelect: () => selectItems([]),
    },
    {
      label: strings.suggestions.action,
      icon: 'playlist-plus',
      onSelect: () => openOverlay(<SuggestionsSheet room={room} />),
    },
    {
      label: strings.import.title,
      icon: 'tray-arrow-down',
      onSelect: () => openOverlay(<ImportSheet roomName={room.name} />),
    },
    {
      label: labels.share,
      icon: 'export-variant',
      onSelect: () => shareText((plan, today) => exportRoom(plan, today, room)),
    },
    {
      label: labels.rename,
      icon: 'pencil-outline',
      onSelect: () =>
        openOverlay(<RoomNameDialog room={room} onSave={(name) => renameRoom(room.id, name)} />),
    },
    {
      label: labels.delete,
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: confirmDelete,
    },
  ];

  return (
    <IconButton
      icon="dots-horizontal"
      label={labels.menu}
      onPress={() => openOverlay(<MenuSheet title={room.name} options={options} />)}
    />
  );
}
