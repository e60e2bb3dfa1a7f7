import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabRoutes } from './routes';
import { useListState } from '../components/ItemList/ListStateProvider';
import { useItemEditor } from '../components/ItemList/useItemEditor';
import { Dock, DockPill } from '../components/Layout/Dock';
import { DockButton } from '../components/Layout/DockButton';
import { useAddRoom } from '../components/Rooms/useAddRoom';
import { IconButton, type IconName } from '../components/ui';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { strings } from '../locales/en';
import { usePlan } from '../store/hooks';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'home-outline',
  AllItems: 'format-list-checks',
  Timeline: 'timeline-check-outline',
  Settings: 'cog-outline',
};

function AddRoomButton(): ReactNode {
  const addRoom = useAddRoom();
  return <IconButton variant="floating" icon="plus" label={strings.rooms.add} onPress={addRoom} />;
}

/** The new item starts in the first room that the filters show. */
function AddItemButton(): ReactNode {
  const rooms = usePlan((plan) => plan.rooms);
  const filteredRoomIds = useListState((state) => state.filters.roomIds);
  const { openEditor } = useItemEditor();
  const room = rooms.find(({ id }) => filteredRoomIds.has(id)) ?? rooms[0];
  if (!room) return <AddRoomButton />;
  return (
    <IconButton
      variant="floating"
      icon="plus"
      label={strings.items.add}
      onPress={() => openEditor({ roomId: room.id })}
    />
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const isSelecting = useListState((listState) => listState.selectedIds !== null);
  const activeName = state.routes[state.index]?.name;
  const isKeyboardVisible = useIsKeyboardVisible();
  // In both cases All items shows a dock of its own.
  if (isSelecting || (isKeyboardVisible && activeName === 'AllItems')) return null;

  function selectTab(key: string, name: string): void {
    // A list listens to this event to scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Dock>
      <DockPill role="tablist">
        {state.routes.map((route) => {
          const name = route.name as keyof TabRoutes;
          return (
            <DockButton
              key={route.key}
              role="tab"
              aria-selected={name === activeName}
              label={strings.tabs[name]}
              icon={TAB_ICONS[name]}
              onPress={() => selectTab(route.key, name)}
            />
          );
        })}
      </DockPill>
      {activeName === 'Dashboard' && <AddRoomButton />}
      {activeName === 'AllItems' && <AddItemButton />}
    </Dock>
  );
}
