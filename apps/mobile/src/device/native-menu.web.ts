// A browser has no system menu, so the app draws a popover.
export const NativeMenu = null;
