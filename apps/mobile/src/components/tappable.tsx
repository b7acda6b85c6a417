// The base of every control: a button by default, dimmed while pressed or disabled.
import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Tappable({ role = 'button', style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
