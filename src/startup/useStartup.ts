import { useEffect, useState } from 'react';

import { classifyDatabaseError, openDatabase, type DatabaseFailure } from '../db/openDatabase';
import type { Services } from '../services/types';
import { createAppStore, type AppStore } from '../store/appStore';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; appStore: AppStore }
  | { status: 'failed'; failure: DatabaseFailure };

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

/** Opens the database and builds the store. Closes the database on unmount. */
export function useStartup(services: Services): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrentAttempt = true;
    const attempt = loadAppStore(services);
    void attempt.then((result) => {
      if (isCurrentAttempt) setStartup(result);
    });
    return () => {
      isCurrentAttempt = false;
      void attempt.then(async (result) => {
        if (result.status === 'ready') await result.appStore.closeDatabase();
      });
    };
  }, [services, attemptCount]);

  return { startup, retryStartup: () => setAttemptCount((count) => count + 1) };
}
