// Steps through the shared parts of the app, as a learner takes them on a phone.
import { MenuView } from '@react-native-menu/menu';
import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';

import { App } from '../src/app';

export const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name });

const takesTouches = (view) =>
  !view || (StyleSheet.flatten(view.props.style)?.pointerEvents !== 'none' && takesTouches(view.parent));

export async function press(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitFor(() => expect(takesTouches(control)).toBe(true));
  await userEvent.press(control);
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A phone rejects text outside a Text, which a browser lets pass. */
export const renderApp = () => render(<App />, { unstable_validateStringsRenderedWithinText: true });

export async function startApp() {
  renderApp();
  await find('heading', 'Library');
}

/** Sends the event that the system's menu sends when its item is chosen. */
export async function chooseFromMenu(label: string, title: string) {
  await find('button', label);
  const menu = screen.UNSAFE_getAllByType(MenuView).findLast((view) => within(view).queryByLabelText(label));
  const { id } = menu.props.actions.find((action) => action.title === title);
  await act(async () => void menu.props.onPressAction({ nativeEvent: { event: id } }));
}

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

export const resizeWindow = (size) =>
  act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));

/** Nothing is laid out here, so a view is told its size. The nearest one that asks for it hears. */
export const layOut = (view, layout) =>
  act(async () => fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...layout } } }));
