import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabRoutes } from '../../navigation/routes';

const PRELOAD_DELAY_MS = 500;

/** Mounts the heaviest tab while the user reads the Dashboard, so that it opens at once. */
export function useAllItemsPreload(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('AllItems'), PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
