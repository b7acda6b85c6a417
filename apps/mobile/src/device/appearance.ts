// Makes what the system draws (menus, pickers, the window behind a rotation) match the app's palette.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Palette } from '../theme';

export function applyAppearance(colors: Palette, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : colors.scheme);
  void setBackgroundColorAsync(colors.page);
}
