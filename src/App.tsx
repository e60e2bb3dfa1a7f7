import { Gabarito_800ExtraBold } from '@expo-google-fonts/gabarito/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeHost } from './components/Notices/NoticeHost';
import { ICON_FONT, OverlayProvider } from './components/ui';
import { useTodayRefresh } from './hooks/useTodayRefresh';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen, StartupErrorScreen } from './screens/Recovery/RecoveryScreens';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { Services } from './services/types';
import { ThemeProvider } from './startup/ThemeProvider';
import { useStartup } from './startup/useStartup';
import { AppStoreContext, useAppState } from './store/hooks';
import { DISPLAY_FONT_FAMILY } from './theme';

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

function StartupGate(): ReactNode {
  const { startup, retryStartup } = useStartup(useServices());
  const [areFontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT_FAMILY]: Gabarito_800ExtraBold,
    ...ICON_FONT,
  });

  // The splash screen is visible until a ThemeProvider mounts.
  if (startup.status === 'loading' || (!areFontsLoaded && !fontError)) return null;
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

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StartupGate />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
