// The base of every control: a button by default, dimmed while pressed or disabled.
import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Tappable({ role = 'button', style, disabled, ...rest }: TappableProps) {
  // In a browser, Pressable answers to Space only as a button, though a checkbox or switch should too.
  const onKeyDown = (event: GestureResponderEvent & { key: string }) => {
    if (event.key !== ' ' || role === 'button' || disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    rest.onPress?.(event);
  };
  return (
    <Pressable
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
