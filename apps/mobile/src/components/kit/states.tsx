// What a screen or list shows in place of content: nothing yet, still loading, or failed.
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { describeError } from '../../stores/toasts';
import { radius, space, themedStyles, usePalette, type Tone } from '../../theme';
import { Banner } from './banner';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useTextScale } from './text-scale';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  tone?: Tone;
  /** Its buttons. */
  children?: ReactNode;
}

/** At the usual text size. */
const MESSAGE_WIDTH = 320;
const ACTIONS_WIDTH = 280;

export function Empty({ icon, title, message, tone = 'accent', children }: EmptyProps) {
  const styles = useStyles();
  const { tint } = usePalette().tones[tone];
  const { scale } = useTextScale();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      <View style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" centered style={{ maxWidth: MESSAGE_WIDTH * scale }}>
          {message}
        </Text>
      )}
      {children && <Column style={[styles.actions, { maxWidth: ACTIONS_WIDTH * scale }]}>{children}</Column>}
    </ScrollView>
  );
}

/** Most reads finish within this time, and a spinner for them would only flicker. */
const SPINNER_DELAY_MS = 200;

export function Loading({ label }: { label?: string }) {
  const styles = useStyles();
  const colors = usePalette();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, SPINNER_DELAY_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.centre}>
      {slow && <ActivityIndicator aria-label={label ?? 'Loading'} color={colors.secondary} />}
      {!!label && <Text variant="secondary">{label}</Text>}
    </View>
  );
}

interface FailedProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function Failed({ error, title = 'This could not be loaded', onRetry }: FailedProps) {
  return (
    <Empty icon="alert" tone="wrong" title={title} message={describeError(error)}>
      {onRetry && <Button label="Try again" variant="tinted" onPress={onRetry} />}
    </Empty>
  );
}

/** For a failed read that leaves the rest of a screen usable. Draws nothing without an error. */
export function FailedPart({ error, title, onRetry }: Required<FailedProps>) {
  if (!error) return null;
  return (
    <Banner
      tone="wrong"
      title={title}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles(() => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
  actions: { width: '100%', marginTop: space.md },
}));
