import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useReduceMotion } from '../context/AccessibilityContext';
import { useAppState, useAppStore } from '../context/AppDataContext';
import { useServices } from '../context/ServicesContext';
import { usePalette } from '../context/ThemeContext';
import type { AppState } from '../context/appState';
import { CountdownScreen } from '../screens/Countdown/CountdownScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ResultScreen } from '../screens/Result/ResultScreen';
import { ShareCardScreen } from '../screens/ShareCard/ShareCardScreen';
import { TargetScreen } from '../screens/Target/TargetScreen';
import { WorkoutScreen } from '../screens/Workout/WorkoutScreen';
import { WorkoutDetailScreen } from '../screens/WorkoutDetail/WorkoutDetailScreen';
import type { RootStackParamList } from '../screens/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const ROTATING_ROUTES: readonly (string | undefined)[] = ['Countdown', 'Workout'];

type Phase = 'onboarding' | 'workout' | 'main';

function getPhase({ data, session }: AppState): Phase {
  if (session) return 'workout';
  return data.profile ? 'main' : 'onboarding';
}

function getInitialState(state: AppState): InitialState {
  const { data, finishedWorkoutId } = state;
  switch (getPhase(state)) {
    case 'workout':
      return { routes: [{ name: 'Workout' }] };
    case 'onboarding':
      return {
        routes: [{ name: 'Guide' }, ...(data.settings.onboardingDone ? [{ name: 'Profile' }] : [])],
      };
    case 'main': {
      const resultRoutes =
        finishedWorkoutId === null
          ? []
          : [{ name: 'Result', params: { workoutId: finishedWorkoutId } }];
      return { routes: [{ name: 'Tabs' }, ...resultRoutes] };
    }
  }
}

function PhaseNavigator() {
  const { store, actions } = useAppStore();
  const { display } = useServices();
  const palette = usePalette();
  const isReduceMotionEnabled = useReduceMotion();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: palette.pageGradient[0] },
    }),
    [palette],
  );
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isReduceMotionEnabled ? 'none' : 'default',
  };
  const applyRotation = (state: InitialState | undefined) =>
    display.setRotationAllowed(ROTATING_ROUTES.includes(state?.routes.at(-1)?.name));

  useEffect(() => actions.clearFinishedWorkout(), [actions]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => applyRotation(initialState)}
      onStateChange={applyRotation}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        {/* A back swipe removes the screen only when it ends, by when the workout could have started. */}
        <Stack.Screen
          name="Countdown"
          component={CountdownScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Workout"
          component={WorkoutScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen name="Target" component={TargetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/**
 * Each phase has a navigation history of its own. So nothing lies under Workout to go back to,
 * a restart resumes it, and going back from Result reaches Home.
 */
export function RootNavigator() {
  return <PhaseNavigator key={useAppState(getPhase)} />;
}
