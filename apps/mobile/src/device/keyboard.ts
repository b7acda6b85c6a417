// Views that move with the on-screen keyboard.
import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export const useKeyboardHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
