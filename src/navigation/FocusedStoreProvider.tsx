import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { AppStoreContext, useAppStore } from '../store/hooks';
import type { StateStore } from '../store/state';

/** Withholds store notifications from a screen until it has focus, so hidden screens stay idle. */
function FocusedStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const appStore = useAppStore();

  const focusedAppStore = useMemo(() => {
    const { store } = appStore;
    const subscribe: StateStore['subscribe'] = (listener) => {
      const unsubscribeFromStore = store.subscribe((state, previousState) => {
        if (navigation.isFocused()) listener(state, previousState);
      });
      const unsubscribeFromFocus = navigation.addListener('focus', () =>
        listener(store.getState(), store.getState()),
      );
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    };
    return { ...appStore, store: { ...store, subscribe } };
  }, [appStore, navigation]);

  return <AppStoreContext value={focusedAppStore}>{children}</AppStoreContext>;
}

/** For the `screenLayout` prop of a navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
