import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { Services } from './services/types';
import { createStartupStore } from './startup/startupStore';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const startupStore = createStartupStore(services);
  registerRootComponent(() => <App services={services} startupStore={startupStore} />);
}
