// Typed ways to move around the app.
import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationState,
} from '@react-navigation/native';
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
 * Keeps what a list has open in one of its route's parameters, with the bare list below it in the stack, so the
 * back swipe, Android's Back and the browser's Back all return to the list. A narrow screen pushes the same
 * route again. A wide tab slips the bare list underneath, so that the list on show keeps its place.
 * For a list that is itself a detail, `within` is the parameter that has it open.
 */
export function useDetailRoute<Id extends string | number = string>(
  param: string,
  within?: string,
): DetailRoute<Id> {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const wide = useIsWide();

  const openId = idIn(params, param) as Id | undefined;

  const listIsBelow = useCallback(() => {
    const below = navigation.getState()?.routes.at(-2);
    const isSameList = within === undefined || idIn(below?.params, within) === idIn(params, within);
    return below?.name === name && isSameList && idIn(below.params, param) === undefined;
  }, [navigation, name, params, param, within]);

  const open = useCallback(
    (id: Id) => {
      const opened = { ...params, [param]: id };
      if (openId === undefined && !wide) navigation.dispatch(StackActions.push(name, opened));
      else if (openId === undefined && navigation.getParent() && !listIsBelow())
        navigation.dispatch(restack((below) => [...(within ? below : []), { name, params }], opened));
      else navigation.dispatch(CommonActions.setParams(opened));
    },
    [navigation, name, params, param, within, openId, wide, listIsBelow],
  );

  const close = useCallback(() => {
    if (!listIsBelow()) navigation.dispatch(CommonActions.setParams({ [param]: undefined }));
    else
      navigation.dispatch(
        wide && navigation.getParent()
          ? restack((below) => below.slice(0, -1), { ...params, [param]: undefined })
          : StackActions.pop(),
      );
  }, [navigation, params, param, wide, listIsBelow]);

  return { openId, open, close };
}

type Route = { name: string; params?: object };

/** Changes what lies below the top route, which stays mounted and takes `params`. */
const restack = (change: (below: Route[]) => Route[], params: object) => (state: NavigationState) => {
  const below = change(state.routes.slice(0, -1));
  return CommonActions.reset({
    ...state,
    index: below.length,
    routes: [...below, ...state.routes.slice(-1).map((top) => ({ ...top, params }))],
  });
};

const idIn = (params: object | undefined, param: string) =>
  (params as Record<string, unknown> | undefined)?.[param];
