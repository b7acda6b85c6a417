// A bank in the Library: its size, how much of it is known, and the way into practice.
import { counted } from '@aqb/domain';
import type { BankProgress, BankSummary } from '@aqb/storage';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import {
  ActionMenu,
  Card,
  Column,
  dayLabel,
  IconButton,
  type MenuAction,
  Text,
} from '../../../components/kit';
import { useToday } from '../../../hooks/use-today';
import { radius, themedStyles, usePalette } from '../../../theme';

function KnownBar({ progress: { known, wrong }, total }: { progress: BankProgress; total: number }) {
  const { tones, fill } = usePalette();
  const styles = useStyles();
  const parts = [
    { word: 'known', count: known, color: tones.right.vivid },
    { word: 'wrong', count: wrong, color: tones.wrong.vivid },
    { word: 'unseen', count: total - known - wrong, color: fill },
  ].filter(({ count }) => count > 0);
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.bar}>
        {parts.map(({ word, count, color }) => (
          <View key={word} style={{ flexGrow: count, minWidth: 3, backgroundColor: color }} />
        ))}
      </View>
      <Text variant="secondary">
        {parts.map(({ word, count }) => `${count.toLocaleString()} ${word}`).join(' · ')}
      </Text>
    </Column>
  );
}

interface BankCardProps {
  bank: BankSummary;
  /** It comes a moment after the bank. */
  progress: BankProgress | undefined;
  open: boolean;
  actions: MenuAction[];
  onPress: () => void;
  onPractise: () => void;
}

export function BankCard({ bank, progress, open, actions, onPress, onPractise }: BankCardProps) {
  const { name, description, questionCount, lastPractised } = bank;
  // Draws the card again on a new day, when "Today" has become "Yesterday".
  useToday();
  const practised = lastPractised
    ? `Last practised: ${dayLabel(parseISO(lastPractised))}`
    : 'Not practised yet';
  return (
    <Card
      open={open}
      onPress={onPress}
      accessory={
        <Column gap="none" grow justify="space-between">
          <ActionMenu label={`Options for ${name}`} color="secondary" actions={actions} />
          {questionCount > 0 && <IconButton icon="play" label={`Practise ${name}`} onPress={onPractise} />}
        </Column>
      }
    >
      <Column gap="xs">
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        {description !== '' && (
          <Text color="secondary" numberOfLines={2}>
            {description}
          </Text>
        )}
        <Text variant="secondary">{`${counted(questionCount, 'question')} · ${practised}`}</Text>
      </Column>
      {questionCount > 0 && (
        <View style={!progress && { opacity: 0 }}>
          <KnownBar progress={progress ?? { known: 0, wrong: 0 }} total={questionCount} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  bar: { height: 6, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
}));
