// Typed ways to move around the app.
import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { StackRoutes, TabRoutes } from '../routes';
import { useIsWide } from './use-is-wide';

/** Opens and leaves the screens that cover the tabs. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

/** Returns to the tabs from anywhere: `goToTab('Library', { bankId })`. */
export function useGoToTab() {
  const navigation = useNavigation();
  return useCallback(
    <Tab extends keyof TabRoutes>(tab: Tab, params?: TabRoutes[Tab]) =>
      navigation.dispatch(
        CommonActions.navigate(
          'Tabs',
          { screen: `${tab}Tab`, params: { screen: tab, params } },
          { pop: true },
        ),
      ),
    [navigation],
  );
}

export interface DetailRoute<Id> {
  /** What is open, if anything. */
  openId: Id | undefined;
  open: (id: Id) => void;
  close: () => void;
}

/**
 * Keeps what a list has open in one of its route's parameters. A narrow screen opens it by pushing the
 * same route again, so the back swipe, Android's Back and the browser's Back all return to the list.
 */
export function useDetailRoute<Id extends string | number = string>(param: string): DetailRoute<Id> {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const wide = useIsWide();

  const openId = idIn(params, param) as Id | undefined;

  const open = useCallback(
    (id: Id) => {
      const opened = { ...params, [param]: id };
      const inPlace = wide || openId !== undefined;
      navigation.dispatch(inPlace ? CommonActions.setParams(opened) : StackActions.push(name, opened));
    },
    [navigation, name, params, param, openId, wide],
  );

  const close = useCallback(() => {
    const below = navigation.getState()?.routes.at(-2);
    const listIsBelow = below?.name === name && idIn(below.params, param) === undefined;
    navigation.dispatch(listIsBelow ? StackActions.pop() : CommonActions.setParams({ [param]: undefined }));
  }, [navigation, name, param]);

  return { openId, open, close };
}

const idIn = (params: object | undefined, param: string) =>
  (params as Record<string, unknown> | undefined)?.[param];
