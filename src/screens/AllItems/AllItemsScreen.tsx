import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { SearchTitleBar } from './SearchTitleBar';
import { ImportSheet } from '../../components/Import/ImportSheet';
import { ItemList } from '../../components/ItemList/ItemList';
import { useListActions, useListState } from '../../components/ItemList/ListStateProvider';
import { SelectionDock } from '../../components/ItemList/SelectionDock';
import { SelectionTitleBar } from '../../components/ItemList/SelectionTitleBar';
import { useVisibleIds } from '../../components/ItemList/useVisibleIds';
import { Dock } from '../../components/Layout/Dock';
import { NoRoomsMessage } from '../../components/Rooms/NoRoomsMessage';
import {
  Button,
  EmptyMessage,
  IconButton,
  MenuSheet,
  Screen,
  TitleBar,
  useOpenOverlay,
  type MenuOption,
} from '../../components/ui';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { strings } from '../../locales/en';
import { usePlan } from '../../store/hooks';

function NoItemsMessage(): ReactNode {
  const openOverlay = useOpenOverlay();
  return (
    <EmptyMessage illustration="empty" message={strings.rooms.empty}>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={strings.import.title}
        onPress={() => openOverlay(<ImportSheet />)}
      />
    </EmptyMessage>
  );
}

function ListMenuButton(): ReactNode {
  const openOverlay = useOpenOverlay();
  const { selectItems } = useListActions();
  const options: MenuOption[] = [
    {
      label: strings.selection.start,
      icon: 'checkbox-multiple-marked-outline',
      onSelect: () => selectItems([]),
    },
    {
      label: strings.import.title,
      icon: 'tray-arrow-down',
      onSelect: () => openOverlay(<ImportSheet />),
    },
  ];
  return (
    <IconButton
      icon="dots-horizontal"
      label={strings.filters.menu}
      onPress={() => openOverlay(<MenuSheet title={strings.tabs.AllItems} options={options} />)}
    />
  );
}

export function AllItemsScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useRef<FlashListRef<string>>(null);
  const hasRooms = usePlan((plan) => plan.rooms.length > 0);
  const itemCount = usePlan((plan) => plan.items.length);
  const visibleIds = useVisibleIds();
  const query = useListState((state) => state.filters.query);
  const isSelecting = useListState((state) => state.selectedIds !== null);
  const { resetList } = useListActions();
  const [isSearching, setIsSearching] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  useScrollToTop(list);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        resetList();
        setIsSearching(false);
      }),
    [navigation, resetList],
  );

  useEffect(() => {
    if (query !== '') list.current?.scrollToTop({ animated: false });
  }, [query]);

  function renderTitleBar(): ReactNode {
    if (isSelecting) return <SelectionTitleBar visibleIds={visibleIds} />;
    if (isSearching) return <SearchTitleBar onClose={() => setIsSearching(false)} />;
    return (
      <TitleBar title={strings.tabs.AllItems}>
        {itemCount > 0 && (
          <IconButton
            icon="magnify"
            label={strings.filters.search}
            onPress={() => setIsSearching(true)}
          />
        )}
        {itemCount > 0 && <ListMenuButton />}
      </TitleBar>
    );
  }

  return (
    <Screen avoidsKeyboard>
      {renderTitleBar()}
      <ItemList
        ref={list}
        visibleIds={visibleIds}
        itemCount={itemCount}
        emptyMessage={hasRooms ? <NoItemsMessage /> : <NoRoomsMessage />}
      />
      {isSelecting && <SelectionDock visibleIds={visibleIds} />}
      {!isSelecting && isKeyboardVisible && <Dock />}
    </Screen>
  );
}
