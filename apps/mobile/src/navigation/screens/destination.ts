// What the navigator needs to know of a route.
import { type ComponentType, lazy } from 'react';

import type { IconName } from '../../components/kit';
import type { AppRoutes, ScreenProps } from '../../routes';

interface Destination<Name extends keyof AppRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Parameters that the path does not name go into the query string. */
  path: string;
  /** Turns a parameter that is not a string back into its type after a reload. */
  parse?: Record<string, (text: string) => unknown>;
  stringify?: Record<string, (value: never) => string>;
}

export type Destinations<Names extends keyof AppRoutes> = { [Name in Names]: Destination<Name> };

export type TabDestinations<Names extends keyof AppRoutes> = {
  [Name in Names]: Destination<Name> & { icon: IconName };
};

/** A screen that a browser loads when it is first opened: `lazyScreen(async () => (await import('…')).Name)`. */
export const lazyScreen = <Props>(load: () => Promise<ComponentType<Props>>) =>
  lazy(async () => ({ default: await load() }));
