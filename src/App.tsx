import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NoticeHost } from './components/Notices/NoticeHost';
import { OverlayProvider } from './components/ui';
import { useExclusiveHandler } from './hooks/useExclusiveHandler';
import { useTodayRefresh } from './hooks/useTodayRefresh';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen, StartupErrorScreen } from './screens/Recovery/RecoveryScreens';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import type { StartupStore } from './startup/startupStore';
import { ThemeProvider } from './startup/ThemeProvider';
import { AppStoreContext, useAppState } from './store/hooks';

function LoadedApp(): ReactNode {
  const theme = useAppState((state) => state.settings.theme);
  useTodayRefresh();
  return (
    <ThemeProvider theme={theme}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <OverlayProvider foreground={<NoticeHost />}>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function StartupGate({ startupStore }: { startupStore: StartupStore }): ReactNode {
  const { startup, loadApp } = useStore(startupStore);
  const retryStartup = useExclusiveHandler(loadApp);

  // The splash screen is visible until a ThemeProvider mounts.
  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') {
    return (
      <ThemeProvider theme="SYSTEM">
        <OverlayProvider>
          <StartupErrorScreen failure={startup.failure} onRetry={retryStartup} />
        </OverlayProvider>
      </ThemeProvider>
    );
  }
  return (
    <AppStoreContext value={startup.appStore}>
      <LoadedApp />
    </AppStoreContext>
  );
}

type Props = { services: Services; startupStore: StartupStore };

export function App({ services, startupStore }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Preloading would build the iOS keyboard during each start, and most starts need none. */}
          <KeyboardProvider preload={false}>
            <StartupGate startupStore={startupStore} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
