// Maps routes to URLs, so that links, a reload and the browser's Back button keep the learner's place.
import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '../routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const pathsOf = (screens: Record<string, { path: string; parse?: object; stringify?: object }>) =>
  Object.entries(screens).map(
    ([name, { path, parse, stringify }]) => [name, { path, parse, stringify }] as const,
  );

const tabs = pathsOf(TAB_SCREENS).map(([name, path]) => [`${name}Tab`, { screens: { [name]: path } }]);

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['aiquestionbank://'],
  config: {
    // A screen that is opened by its URL still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...Object.fromEntries(pathsOf(STACK_SCREENS)) },
  },
};
