// The options of a choice question: to pick from, or marked against the key.
import { optionLetter, summarizeRichText, takesSeveralOptions, type QuestionContent } from '@aqb/domain';
import { View } from 'react-native';

import { radius, space, themedStyles, usePalette, type Tone } from '../../theme';
import { Icon } from '../kit/icon';
import { Column } from '../kit/layout';
import { RichText } from '../rich-text';
import { Tappable } from '../kit/tappable';
import { Text } from '../kit/text';
import { useTextScale } from '../kit/text-scale';

interface OptionListProps {
  content: QuestionContent;
  selectedKeys?: readonly string[];
  /** Left out, the options are marked. */
  onPick?: (key: string) => void;
  struckKeys?: readonly string[];
  /** A long press. */
  onStrike?: (key: string) => void;
}

/** `missed` says that several were wanted and some were chosen. */
function markOf(picked: boolean, correct: boolean, missed: boolean) {
  if (correct && !picked && missed) return { tone: 'partial', words: 'Correct answer · missed' } as const;
  if (correct) return { tone: 'right', words: picked ? 'Your answer · correct' : 'Correct answer' } as const;
  return picked ? ({ tone: 'wrong', words: 'Your answer · incorrect' } as const) : undefined;
}

export function OptionList({
  content,
  selectedKeys = [],
  onPick,
  struckKeys = [],
  onStrike,
}: OptionListProps) {
  const styles = useStyles();
  const colors = usePalette();
  const side = 30 + 14 * (useTextScale().scale - 1);
  const several = takesSeveralOptions(content);
  const surface = (tone: Tone | undefined, picked: boolean) => [
    styles.option,
    tone && {
      backgroundColor: colors.tones[tone].tint,
      borderColor: colors.tones[tone][picked ? 'text' : 'tint'],
    },
  ];

  return (
    <Column role={onPick ? (several ? 'group' : 'radiogroup') : 'list'} aria-label="Options">
      {content.options.map(({ key, text }, index) => {
        const letter = optionLetter(index);
        const picked = selectedKeys.includes(key);
        const mark = onPick
          ? undefined
          : markOf(picked, content.correctKeys.includes(key), several && selectedKeys.length > 0);
        const struck = struckKeys.includes(key);
        const chosen = picked && !mark;
        const row = (
          <>
            <View
              style={[
                styles.letter,
                { minWidth: side, minHeight: side },
                several && styles.square,
                chosen && styles.chosen,
                mark && styles.marked,
              ]}
            >
              <Text variant="label" color={chosen ? 'onSolid' : (mark?.tone ?? 'secondary')}>
                {letter}
              </Text>
            </View>
            <Column gap="none" grow>
              <RichText markdown={text} passive={!!onPick} />
              {mark && (
                <Text variant="caption" color={mark.tone}>
                  {mark.words}
                </Text>
              )}
            </Column>
            {mark && <Icon name={mark.tone === 'partial' ? 'alert' : mark.tone} color={mark.tone} />}
            {struck && <View style={styles.strike} />}
          </>
        );
        return onPick ? (
          <Tappable
            key={key}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={picked}
            aria-label={`${letter}. ${summarizeRichText(text, Infinity)}${struck ? ', struck out' : ''}`}
            onPress={() => onPick(key)}
            onLongPress={onStrike && (() => onStrike(key))}
            style={[surface(picked ? 'accent' : undefined, picked), struck && styles.struck]}
          >
            {row}
          </Tappable>
        ) : (
          <View key={key} role="listitem" style={surface(mark?.tone, picked)}>
            {row}
          </View>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  struck: { backgroundColor: colors.page, borderColor: colors.fill },
  strike: {
    position: 'absolute',
    left: 8,
    right: 8,
    top: '50%',
    height: 1.5,
    backgroundColor: colors.secondary,
  },
  square: { borderRadius: radius.small },
  chosen: { backgroundColor: colors.accentSolid },
  marked: { backgroundColor: colors.card },
}));
