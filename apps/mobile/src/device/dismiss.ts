// The platform's ways of backing out of something: Android's Back button here, Escape in a browser.
import { BackHandler, Keyboard, type View } from 'react-native';

let openLayers = 0;

/** For layers. The newest listener alone is called. Returns a function that stops listening. */
export function onDismissRequest(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  openLayers++;
  return () => {
    subscription.remove();
    openLayers--;
  };
}

/** For screens, which give way to any layer, even an older one. A browser's Back button goes through the URL. */
export function onHardwareBack(back: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    if (openLayers > 0) return false;
    back();
    return true;
  });
  return () => subscription.remove();
}

/** Takes the keyboard from the screen that a layer is about to cover. */
export const releaseFocus = (): (() => void) => {
  Keyboard.dismiss();
  return Keyboard.dismiss;
};

/** Screen readers on phones move into a modal layer by themselves. */
export function moveFocusInto(_layer: View): void {}
