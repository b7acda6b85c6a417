// The system's pull-down menu.
import { MenuView } from '@react-native-menu/menu';

export const NativeMenu: typeof MenuView | null = MenuView;
