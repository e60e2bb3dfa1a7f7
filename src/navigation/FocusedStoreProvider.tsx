import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { AppStoreContext, useAppStore } from '../store/hooks';

/** Withholds store notifications from a screen until it has focus, so hidden screens stay idle. */
function FocusedStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { store, actions } = useAppStore();
  // The screen subscribes to this copy of the store, and still reads the state from the original.
  const [relayStore] = useState(() => createStore(store.getState));

  useEffect(() => {
    function relayState(): void {
      if (navigation.isFocused()) relayStore.setState(store.getState());
    }
    relayState();
    const unsubscribeFromStore = store.subscribe(relayState);
    const unsubscribeFromFocus = navigation.addListener('focus', relayState);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [navigation, relayStore, store]);

  const focusedStore = { ...store, subscribe: relayStore.subscribe };
  return <AppStoreContext value={{ store: focusedStore, actions }}>{children}</AppStoreContext>;
}

/** For the `screenLayout` prop of a navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
