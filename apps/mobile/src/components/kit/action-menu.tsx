// An icon that opens a short list of actions: the system's menu on a phone, a popover in a browser.
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { moveFocusInto } from '../../device/dismiss';
import { NativeMenu } from '../../device/native-menu';
import { FLOATING_SHADOW, radius, space, themedStyles, TOUCH_TARGET, usePalette } from '../../theme';
import { ICON_TARGET, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Layer } from './layers';
import { Tappable } from './tappable';
import { Text, type InkColor } from './text';

export interface MenuAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  label: string;
  icon?: IconName;
  color?: InkColor;
  /** A `false` entry is left out, so that `canMove && { … }` works. */
  actions: readonly (MenuAction | false)[];
}

export function ActionMenu({ label, icon = 'more', color = 'accent', actions: offered }: ActionMenuProps) {
  const colors = usePalette();
  const trigger = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const actions = offered.filter((action) => action !== false);

  if (NativeMenu) {
    return (
      <NativeMenu
        // VoiceOver stops at the menu and takes only the label from its child. TalkBack stops at the child.
        accessibilityRole="button"
        themeVariant={colors.scheme}
        isAnchoredToRight
        onPressAction={({ nativeEvent }) => actions[Number(nativeEvent.event)]?.onPress()}
        actions={actions.map(({ label: title, checked, destructive = false, disabled = false }, index) => ({
          id: String(index),
          title,
          ...(checked && { state: 'on' }),
          attributes: { destructive, disabled },
        }))}
      >
        <View accessible role="button" aria-label={label} style={ICON_TARGET}>
          <Icon name={icon} size={22} color={color} />
        </View>
      </NativeMenu>
    );
  }

  const open = () =>
    trigger.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  return (
    <View ref={trigger}>
      <IconButton icon={icon} label={label} color={color} onPress={open} />
      {anchor && (
        <Popover label={label} anchor={anchor} actions={actions} onClose={() => setAnchor(undefined)} />
      )}
    </View>
  );
}

const POPOVER_WIDTH = 250;
const takeFocus = (menu: View | null) => void (menu && moveFocusInto(menu));

interface PopoverProps {
  label: string;
  anchor: LayoutRectangle;
  actions: MenuAction[];
  onClose: () => void;
}

function Popover({ label, anchor, actions, onClose }: PopoverProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // The window may have narrowed since the anchor was measured.
  const left = Math.max(space.sm, Math.min(width - space.sm, anchor.x + anchor.width) - POPOVER_WIDTH);
  const below = anchor.y + anchor.height;
  const fitsBelow = below + actions.length * TOUCH_TARGET + space.md < height;
  const place =
    fitsBelow || below < height / 2
      ? { top: below, maxHeight: height - below - space.sm }
      : { bottom: height - anchor.y, maxHeight: anchor.y - space.sm };

  return (
    <Layer onDismiss={onClose}>
      <View
        ref={takeFocus}
        role="menu"
        aria-label={label}
        tabIndex={-1}
        style={[styles.popover, place, { left }]}
      >
        <ScrollView>
          {actions.map(({ label: title, icon, checked, destructive, disabled, onPress }) => {
            const ink = destructive ? 'wrong' : 'text';
            const trailing = checked ? 'check' : icon;
            const choose = () => {
              onClose();
              onPress();
            };
            return (
              <Tappable key={title} role="menuitem" disabled={disabled} onPress={choose} style={styles.item}>
                <Text color={ink} style={styles.itemLabel}>
                  {title}
                </Text>
                {trailing && <Icon name={trailing} size={18} color={ink} />}
              </Tappable>
            );
          })}
        </ScrollView>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scheme === 'dark' ? colors.fill : colors.card,
    boxShadow: FLOATING_SHADOW,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  itemLabel: { flex: 1 },
}));
