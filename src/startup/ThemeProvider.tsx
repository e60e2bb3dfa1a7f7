import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeSetting } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { COLORS_BY_SCHEME, ColorSchemeContext } from '../theme';

const SCHEME_OVERRIDES = { LIGHT: 'light', DARK: 'dark', SYSTEM: 'auto' } as const;

type Props = { theme: ThemeSetting; children: ReactNode };

/** Applies `theme` to the app and the system views, and then hides the splash screen. */
export function ThemeProvider({ theme, children }: Props): ReactNode {
  const { setColorScheme } = useServices();
  const systemScheme = useColorScheme() ?? 'light';
  const override = SCHEME_OVERRIDES[theme];
  const scheme = override === 'auto' ? systemScheme : override;

  useEffect(() => {
    setColorScheme(override);
  }, [override, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background).finally(hideSplashScreen);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
