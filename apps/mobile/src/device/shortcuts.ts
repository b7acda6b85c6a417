// Keyboard shortcuts. A phone's keyboard only types into fields, so there are none to listen for here.

/** By key: a lower-case character, `Enter`, `ArrowLeft` or `ArrowRight`. */
export type Shortcuts = Partial<Record<string, () => void>>;

export const hasKeyboard = (): boolean => false;

/** `current` is asked at each key press. Returns a function that stops listening. */
export const listenForShortcuts =
  (_current: () => Shortcuts): (() => void) =>
  () =>
    undefined;
