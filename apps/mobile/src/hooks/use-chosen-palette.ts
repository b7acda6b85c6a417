// The palette that the appearance setting and the system call for.
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { applyAppearance } from '../device/appearance';
import { useSettings } from '../stores/settings';
import { PALETTES, type Palette } from '../theme';

export function useChosenPalette(): Palette {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[appearance === 'system' ? system : appearance];
  useEffect(() => applyAppearance(colors, appearance === 'system'), [colors, appearance]);
  return colors;
}
