// Keyboard shortcuts in a browser. They give way to typing, to Tab navigation and to whatever covers the screen.
import type { Shortcuts } from './shortcuts';

export const hasKeyboard = (): boolean => matchMedia('(hover: hover) and (pointer: fine)').matches;

export function listenForShortcuts(current: () => Shortcuts): () => void {
  // Enter presses a control that was reached with Tab, but not one that a click left focused.
  let tabbing = false;
  const stopTabbing = () => (tabbing = false);

  function keyOf({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): string | null {
    const withCommand = ctrlKey || metaKey;
    if (key === 'Enter' && withCommand) return key;
    const typing = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    const pressing = key === 'Enter' && tabbing && target !== document.body;
    if (typing || pressing || withCommand || altKey) return null;
    return key.length === 1 ? key.toLowerCase() : key;
  }

  function onKeyDown(event: KeyboardEvent) {
    if (event.key === 'Tab') tabbing = true;
    if (event.isComposing || document.querySelector('[aria-modal="true"], [role="menu"]')) return;
    const act = current()[keyOf(event) ?? ''];
    if (!act) return;
    event.preventDefault();
    event.stopPropagation();
    stopTabbing();
    if (!event.repeat) act();
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('keydown', onKeyDown, options);
  document.addEventListener('pointerdown', stopTabbing, options);
  return () => listening.abort();
}
