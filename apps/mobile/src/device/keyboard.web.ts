// A browser makes room for its keyboard itself. Plain views keep Reanimated out of the first load.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardHeight = () => 0;
