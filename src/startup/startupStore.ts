import { loadAsync as loadFonts } from 'expo-font';
import { createStore, type StoreApi } from 'zustand';

import { classifyDatabaseError, openDatabase, type DatabaseFailure } from '../db/openDatabase';
import type { Services } from '../services/types';
import { createAppStore, type AppStore } from '../store/appStore';
import { FONT_SOURCES } from '../theme/fonts';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; appStore: AppStore }
  | { status: 'failed'; failure: DatabaseFailure };

export type StartupStore = StoreApi<{ startup: StartupState; loadApp: () => Promise<void> }>;

async function loadAppStore(services: Services): Promise<StartupState> {
  try {
    return {
      status: 'ready',
      appStore: createAppStore(await openDatabase(services.database), services),
    };
  } catch (error) {
    return { status: 'failed', failure: classifyDatabaseError(error) };
  }
}

/** Starts to load the database and the fonts at once, so that both overlap the first render. */
export function createStartupStore(services: Services): StartupStore {
  const store: StartupStore = createStore(() => ({ startup: { status: 'loading' }, loadApp }));

  async function loadApp(): Promise<void> {
    const [startup] = await Promise.all([
      loadAppStore(services),
      // A font that fails to load must not block access to the plan.
      loadFonts(FONT_SOURCES).catch(() => undefined),
    ]);
    store.setState({ startup });
  }

  void loadApp();
  return store;
}
