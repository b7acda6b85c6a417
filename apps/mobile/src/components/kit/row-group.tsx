// Rows gathered on one card under a small capital heading, as in a phone's settings.
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { radius, space, themedStyles, usePalette } from '../../theme';
import { OpenBar } from './card';
import { CheckMark } from './checkbox';
import { Icon, type IconName } from './icon';
import { Column, Divider } from './layout';
import { Tappable } from './tappable';
import { Text, type InkColor } from './text';
import { useTextScale } from './text-scale';

export function GroupHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" color="secondary" style={useStyles().heading}>
      {children}
    </Text>
  );
}

interface RowGroupProps {
  heading?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ heading, footnote, children }: RowGroupProps) {
  const styles = useStyles();
  return (
    <Column>
      {heading && <GroupHeading>{heading}</GroupHeading>}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider inset={space.md} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Text variant="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

interface ListRowProps {
  title: string;
  /** Cuts a title that may be a paragraph long, such as a folder's from a file. */
  titleLines?: number;
  subtitle?: string;
  /** Shown at the trailing edge, such as the current setting. */
  value?: string;
  icon?: IconName;
  iconColor?: InkColor;
  onPress?: () => void;
  /** Whether it leads somewhere. By default a row does if it is neither a choice nor destructive. */
  chevron?: boolean;
  /** Given, the row is one choice of several, ticked when true. */
  checked?: boolean;
  /** Its detail is on show in the other pane. */
  open?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Steps of indentation, for a tree. */
  depth?: number;
  /** A badge or a control of its own at the trailing edge. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  titleLines,
  subtitle,
  value,
  icon,
  iconColor = 'accent',
  onPress,
  checked,
  open,
  destructive,
  disabled,
  depth = 0,
  accessory,
  chevron = !!onPress && checked === undefined && !destructive && !accessory,
}: ListRowProps) {
  const styles = useStyles();
  // The largest text needs the icon's room to keep its words whole.
  const showsIcon = useTextScale().scale <= 2;
  const style = [styles.main, { paddingLeft: space.md * (depth + 1) }, !!accessory && styles.beforeAccessory];
  const content = (
    <>
      {icon && showsIcon && <Icon name={icon} color={destructive ? 'wrong' : iconColor} />}
      <View style={styles.words}>
        <Column gap="none" style={[styles.shrinking, !!subtitle && styles.explained]}>
          <Text color={destructive ? 'wrong' : 'text'} numberOfLines={titleLines}>
            {title}
          </Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </Column>
        {!!value && (
          <Text color="secondary" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </View>
      {checked && <Icon name="check" color="accent" />}
      {chevron && <Icon name="chevronRight" size={18} color="secondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => onPress()}
          style={style}
        >
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
      {open && <OpenBar />}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size target. */
export function SwitchRow({ title, subtitle, icon, disabled, value, onChange }: SwitchRowProps) {
  const colors = usePalette();
  const styles = useStyles();
  const track = { false: colors.tones.neutral.vivid, true: colors.accentSolid };
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        accessory={
          <View aria-hidden {...{ inert: true }} style={styles.switch}>
            <Switch
              value={value}
              trackColor={track}
              thumbColor={colors.onSolid}
              {...{ activeThumbColor: colors.onSolid }}
            />
          </View>
        }
      />
    </Tappable>
  );
}

/** One of several rows that can be ticked. The whole row is the checkbox. */
export function CheckRow({ title, subtitle, value, onChange }: Omit<SwitchRowProps, 'icon' | 'disabled'>) {
  const styles = useStyles();
  return (
    <Tappable role="checkbox" aria-label={title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessory={
          <View style={styles.switch}>
            <CheckMark checked={value} />
          </View>
        }
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: space.md, textTransform: 'uppercase', letterSpacing: 0.5 },
  footnote: { paddingHorizontal: space.md },
  group: { backgroundColor: colors.card, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  beforeAccessory: { paddingRight: space.sm },
  // A value that does not fit beside the title goes under it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  explained: { flexGrow: 1, flexBasis: '50%' },
  accessory: { paddingRight: space.sm },
  switch: { pointerEvents: 'none', paddingRight: space.sm },
}));
