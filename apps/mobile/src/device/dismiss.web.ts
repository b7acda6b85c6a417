// Escape backs out of the top layer, and keyboard focus follows layers as they open and close.
import type { View } from 'react-native';

const listeners: (() => void)[] = [];

// Captured, because text fields keep their key presses to themselves.
document.addEventListener(
  'keydown',
  (event) => event.key === 'Escape' && !event.isComposing && listeners.at(-1)?.(),
  true,
);

export function onDismissRequest(dismiss: () => void): () => void {
  listeners.push(dismiss);
  return () => void listeners.splice(listeners.indexOf(dismiss), 1);
}

export const onHardwareBack = () => undefined;

export function releaseFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  // The opener stays inert until the layer has gone.
  return () =>
    requestAnimationFrame(
      () => document.activeElement === document.body && opener?.focus({ preventScroll: true }),
    );
}

export function moveFocusInto(layer: View): void {
  const element = layer as unknown as HTMLElement;
  if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
}
