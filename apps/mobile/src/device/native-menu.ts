// The system's pull-down menu.
import { MenuView, type MenuComponentProps } from '@react-native-menu/menu';
import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** Its types leave out the view's own props, which it passes on. */
export const NativeMenu: ComponentType<MenuComponentProps & Pick<ViewProps, 'accessibilityRole'>> | null =
  MenuView;
