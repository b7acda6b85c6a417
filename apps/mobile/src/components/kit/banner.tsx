// A tinted notice within a screen, with an optional action.
import { StyleSheet } from 'react-native';

import { radius, space, TOUCH_TARGET, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './icon';
import { Beside, Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  right: 'right',
  partial: 'alert',
  wrong: 'error',
};

interface BannerProps {
  message: string;
  title?: string;
  /** `partial` is a warning and `wrong` an error. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'accent', icon = TONE_ICONS[tone], action }: BannerProps) {
  const { tint } = usePalette().tones[tone];
  return (
    <Row role={tone === 'wrong' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} color={tone} />
      <Beside
        style={styles.content}
        aside={
          action && (
            <Tappable onPress={() => action.onPress()} style={styles.action}>
              <Text variant="strong" color={tone === 'neutral' ? 'accent' : tone}>
                {action.label}
              </Text>
            </Tappable>
          )
        }
      >
        <Column gap="none" style={styles.words}>
          {!!title && <Text variant="strong">{title}</Text>}
          <Text variant="secondary" color="text">
            {message}
          </Text>
        </Column>
      </Beside>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, borderRadius: radius.card },
  content: { flex: 1, rowGap: 0 },
  words: { paddingVertical: 10 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: space.xs,
  },
});
