// One row of a folder tree: indented, with a control that unfolds it when it has subfolders.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { ICON_TARGET, IconButton } from '../kit/button';
import { Icon, type IconName } from '../kit/icon';
import { Tappable } from '../kit/tappable';
import { Text } from '../kit/text';
import { useTextScale } from '../kit/text-scale';

const INDENT = 14;
/** Deeper folders line up, so that their names still have room on a phone. */
const DEEPEST_INDENT = 5;

interface TreeRowProps {
  name: string;
  icon?: IconName;
  depth?: number;
  /** Left out for a folder without subfolders. */
  branch?: { unfolded: boolean; onChange: (unfolded: boolean) => void };
  current: boolean;
  onPress: () => void;
  /** Under the name. */
  children?: ReactNode;
  accessory?: ReactNode;
}

export function TreeRow({
  name,
  icon = 'folder',
  depth = 0,
  branch,
  current,
  onPress,
  children,
  accessory,
}: TreeRowProps) {
  const styles = useStyles();
  // With the largest text the controls go under the name.
  const flexBasis = TOUCH_TARGET + 70 * useTextScale().scale;
  const ink = current ? 'accent' : 'secondary';
  return (
    <View
      style={[
        styles.row,
        current && styles.current,
        { paddingLeft: Math.min(depth, DEEPEST_INDENT) * INDENT },
      ]}
    >
      <View style={[styles.named, { flexBasis }]}>
        {branch ? (
          <IconButton
            icon={branch.unfolded ? 'chevronDown' : 'chevronRight'}
            label={`${branch.unfolded ? 'Collapse' : 'Expand'} ${name}`}
            color={ink}
            onPress={() => branch.onChange(!branch.unfolded)}
          />
        ) : (
          <View style={ICON_TARGET}>
            <Icon name={icon} color={ink} />
          </View>
        )}
        <Tappable role="radio" aria-checked={current} onPress={() => onPress()} style={styles.main}>
          <Text variant={current ? 'strong' : 'body'} color={current ? 'accent' : 'text'} numberOfLines={2}>
            {name}
          </Text>
          {children}
        </Tappable>
      </View>
      <View style={styles.controls}>{accessory}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.tones.accent.tint },
  named: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  controls: { flexDirection: 'row' },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingRight: space.xs,
  },
}));
