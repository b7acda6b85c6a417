// The four tabs, and the stack of screens that cover them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, type ComponentType, type ReactElement } from 'react';

import { CrashBoundary } from '../components/kit';
import { useExamClock } from '../hooks/use-exam-clock';
import { useLeadToImport } from '../hooks/use-incoming-files';
import { clearToast } from '../stores/toasts';
import { useWorkspace } from '../stores/workspaces';
import { usePalette } from '../theme';
import { linking } from './linking';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Screens draw their own headers.
const NO_HEADER = { headerShown: false };
// iOS 26 would take a rightward swipe from anywhere as Back, even on a page that is being written on.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };

const guarded = ({ children }: { children: ReactElement }) => <CrashBoundary>{children}</CrashBoundary>;

// The tables in screens.ts have already checked each component against its route.
const stackScreen = ([name, { component }]: [string, { component: unknown }]) => (
  <Stack.Screen key={name} name={name} component={component as ComponentType} />
);

function TabsScreen() {
  useExamClock();
  useLeadToImport();
  // What a tab has open belongs to the workspace, so the tabs start afresh when that changes.
  const workspaceKey = String(useWorkspace().id);
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map((tab) => (
        <Tabs.Screen
          key={tab[0]}
          name={`${tab[0]}Tab`}
          navigationKey={tab[0] === 'Me' ? undefined : workspaceKey}
        >
          {() => (
            <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guarded}>
              {stackScreen(tab)}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function AppNavigator() {
  const colors = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colors.scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card, text: colors.text },
    }),
    [colors],
  );

  // A toast outlasts going back, where it tells what was saved, but not going on to a new screen.
  const depth = useRef(0);
  const followDepth = (state?: NavigationState) => {
    if (!state) return;
    if (state.index > depth.current) clearToast();
    depth.current = state.index;
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onStateChange={followDepth}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        {Object.entries<{ component: unknown }>(STACK_SCREENS).map(stackScreen)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
