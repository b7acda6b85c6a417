// The bar at the top of a screen or sheet: a centred title between its controls.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  // Pads the narrower side to centre the title, and gives that room up first to a long title.
  const balance = (width: number) => <View style={{ width: Math.max(0, width), flexShrink: 1000 }} />;

  return (
    <View style={styles.header}>
      <View style={styles.side} onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
        {leading}
      </View>
      {balance(actionsWidth - leadingWidth)}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary" centered numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {balance(leadingWidth - actionsWidth)}
      <View style={styles.side} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  side: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  title: { fontSize: 17 },
});
