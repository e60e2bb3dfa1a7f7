import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Dashboard: undefined;
  AllItems: undefined;
  Timeline: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Quiz: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Room: { roomId: string };
  PackingDay: undefined;
  Boxes: undefined;
  WelcomeGuide: undefined;
  RetakeQuiz: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
