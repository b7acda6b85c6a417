// The bottom bar. It grows with the text size, which the navigator's own fixed-height bar does not.
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { Icon, Tappable, Text, TextScale } from '../components/kit';
import { useIsWide } from '../hooks/use-is-wide';
import { space, themedStyles } from '../theme';
import { TAB_SCREENS } from './screens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <TextScale within="bar">
      <View
        role="tablist"
        aria-label="Sections"
        onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {Object.entries(TAB_SCREENS).map(([name, { icon }], index) => {
          const selected = index === state.index;
          const color = selected ? 'accent' : 'secondary';
          const open = () => {
            // The tab's stack listens for this, and returns to its list on a second press.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            if (!selected) navigation.navigate(`${name}Tab`);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={[styles.tab, wide && styles.wideTab]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant={wide ? 'label' : 'caption'} color={color}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </TextScale>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 0.5,
    borderColor: colors.hairline,
  },
  tab: { flex: 1, maxWidth: 180, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  wideTab: { flexDirection: 'row', gap: space.sm },
}));
