import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BoxesScreen } from '../screens/Boxes/BoxesScreen';
import { PackingDayScreen } from '../screens/PackingDay/PackingDayScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { RoomScreen } from '../screens/Room/RoomScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useAppState } from '../store/hooks';
import { useActiveScheme, useColors } from '../theme';
import { renderScreenLayout } from './FocusedStoreProvider';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * The stored settings decide which routes exist, so Back cannot reach a wiped plan. `getComponent`
 * defers loading a screen's module until the screen opens.
 */
export function RootNavigator(): ReactNode {
  const { setupComplete, onboardingSeen } = useAppState((state) => state.settings);
  const { background } = useColors();
  const isDark = useActiveScheme() === 'dark';
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {!setupComplete && !onboardingSeen && (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
        {!setupComplete && onboardingSeen && (
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
        )}
        {setupComplete && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Room" getComponent={() => RoomScreen} />
            <Stack.Screen name="PackingDay" getComponent={() => PackingDayScreen} />
            <Stack.Screen name="Boxes" getComponent={() => BoxesScreen} />
            {/* The iOS back swipe would conflict with the swiper and discard the quiz answers. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="WelcomeGuide" getComponent={() => WelcomeScreen} />
              <Stack.Screen name="RetakeQuiz" getComponent={() => QuizScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
