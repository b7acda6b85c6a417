// Makes what the browser draws (scroll bars, the page behind the app) match the app's palette.
import type { Palette } from '../theme';

export function applyAppearance(colors: Palette): void {
  document.documentElement.style.colorScheme = colors.scheme;
  document.body.style.backgroundColor = colors.page;
}
