// Safe areas, the keyboard, rotation and Android's Back, as far as they show without a layout.
import { createBank } from '@aqb/storage';
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { getDatabase } from '../src/stores/database';
import { showToast } from '../src/stores/toasts';
import { find, layOut, press, pressAndroidBack, resizeWindow, startApp, type } from './steps';
import { insetsOf, PHONE, PHONE_ON_ITS_SIDE, TABLET } from './windows';

const viewsAround = (element) =>
  element ? [...(typeof element.type === 'string' ? [element] : []), ...viewsAround(element.parent)] : [];

/** What all the views around an element keep free at each edge. */
function clearanceOf(element) {
  const styles = viewsAround(element).map(({ props }) => StyleSheet.flatten(props.style) ?? {});
  const at = (edge) => styles.reduce((sum, style) => sum + (style[`padding${edge}`] ?? 0), 0);
  return { top: at('Top'), bottom: at('Bottom'), left: at('Left'), right: at('Right') };
}

const viewWith = (prop, element) => viewsAround(element).find(({ props }) => prop in props);

async function openBank() {
  await startApp();
  await act(() => getDatabase().write((tx) => createBank(tx, 1, 'Maths')));
  await press('button', /^Maths/);
  await find('heading', 'Maths');
}

async function startQuestion() {
  await openBank();
  await press('button', 'New question');
  await type('Question', 'Is 7 prime?');
}

test('a form keeps its text, and stays clear of the bars and the notch, however it is turned', async () => {
  await startQuestion();
  for (const window of [PHONE_ON_ITS_SIDE, TABLET, PHONE]) {
    await resizeWindow(window);
    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Is 7 prime?');
    expect(clearanceOf(await find('button', 'Save'))).toEqual(insetsOf(window));
  }
});

test('the tab bar takes the bottom inset, and each pane that of its outer side', async () => {
  await openBank();
  await resizeWindow(TABLET);
  const { top, bottom, left, right } = insetsOf(TABLET);
  expect(clearanceOf(await find('heading', 'Maths'))).toEqual({ top, bottom: 0, left: 0, right });
  expect(clearanceOf(await find('heading', 'Library'))).toEqual({ top, bottom: 0, left, right: 0 });
  expect(clearanceOf(await find('tab', 'Me'))).toEqual({ top: 0, bottom, left, right });
});

test('a sheet takes the keyboard, keeps its text and stays inside the safe area', async () => {
  await startApp();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('button', 'Workspace: My studies');
  await press('button', 'New workspace');
  expect(dismiss).toHaveBeenCalled();
  await type('Name', 'Law');

  for (const window of [PHONE_ON_ITS_SIDE, TABLET, PHONE]) {
    await resizeWindow(window);
    const field = await screen.findByDisplayValue('Law');
    const insets = insetsOf(window);
    for (const edge in insets) expect(clearanceOf(field)[edge]).toBeGreaterThanOrEqual(insets[edge]);
    // The keyboard covers the bottom inset, which would otherwise be left as a gap above it.
    expect(viewWith('keyboardVerticalOffset', field).props.keyboardVerticalOffset).toBe(-insets.bottom);
  }
});

test('a footer rises to the keyboard from wherever it rests, and the field in use stays above it', async () => {
  await openBank();
  await layOut(await find('tab', 'Me'), { width: 390, height: 88 });
  expect(viewWith('offset', await find('button', 'New question')).props.offset).toEqual({ opened: 88 });

  await press('button', 'New question');
  const footer = viewWith('offset', await find('button', 'Add image'));
  expect(footer.props.offset).toEqual({ opened: insetsOf(PHONE).bottom });
  await layOut(footer, { width: 390, height: 120 });
  expect(viewWith('bottomOffset', screen.getByLabelText('Question')).props.bottomOffset).toBeGreaterThan(120);
});

test('a toast on show follows the keyboard up and down', async () => {
  const useKeyboard = create(() => ({ isVisible: false, height: 0 }));
  jest.mocked(useKeyboardState).mockImplementation(useKeyboard);
  await startApp();
  await act(async () => showToast('Saved'));
  const clearance = () => clearanceOf(screen.getByText('Saved')).bottom;
  const atRest = clearance();

  await act(async () => useKeyboard.setState({ isVisible: true, height: 336 }));
  expect(clearance()).toBeGreaterThan(336);
  await act(async () => useKeyboard.setState({ isVisible: false, height: 0 }));
  expect(clearance()).toBe(atRest);
});

if (Platform.OS === 'android') {
  test('Back leaves a half-written question without losing it, then the bank, then the tab', async () => {
    await startQuestion();
    await pressAndroidBack();
    await press('button', 'New question');
    expect(await screen.findByDisplayValue('Is 7 prime?')).toBeOnTheScreen();
    await pressAndroidBack();

    await press('tab', 'Notes');
    await pressAndroidBack();
    await find('heading', 'Maths');
    await pressAndroidBack();
    expect(await find('heading', 'Library')).toBeOnTheScreen();
  });
}
