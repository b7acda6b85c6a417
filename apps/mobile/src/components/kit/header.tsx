// The bar at the top of a screen or sheet: a centred title between its controls.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '../../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { TextScale } from './text-scale';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onTitlePress?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onTitlePress, leading, actions }: HeaderProps) {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  // Pads the narrower side to centre the title, with whatever room the title leaves.
  const balance = (width: number) => width > 0 && <View style={{ maxWidth: width, flexGrow: 1000 }} />;
  const Titles = onTitlePress ? Tappable : View;

  return (
    <TextScale within="bar">
      <View style={styles.header}>
        <View style={styles.side} onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
          {leading}
        </View>
        {balance(actionsWidth - leadingWidth)}
        <Titles style={styles.titles} {...(onTitlePress && { onPress: onTitlePress })}>
          <View style={styles.titleLine}>
            <Text role="heading" variant="title" centered numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {onTitlePress && <Icon name="chevronDown" size={16} color="secondary" />}
          </View>
          {!!subtitle && (
            <Text variant="caption" color="secondary" centered numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Titles>
        {balance(leadingWidth - actionsWidth)}
        <View style={styles.side} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
          {actions}
        </View>
      </View>
    </TextScale>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  side: { flexDirection: 'row', alignItems: 'center' },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.xs,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  title: { flexShrink: 1, fontSize: 17 },
});
