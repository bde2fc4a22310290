import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  History: undefined;
  Stats: undefined;
  Home: undefined;
  Achievements: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Guide: undefined;
  Profile: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Countdown: undefined;
  Workout: undefined;
  Result: { workoutId: string };
  ShareCard: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  Target: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
