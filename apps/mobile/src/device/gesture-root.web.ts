// Gestures need no root in a browser, so their library can load with the screens that use it.
export { View as GestureRoot } from 'react-native';
