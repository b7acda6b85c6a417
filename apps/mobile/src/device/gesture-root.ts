// The view that has to surround every gesture.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
