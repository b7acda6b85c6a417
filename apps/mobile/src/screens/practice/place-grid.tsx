// The numbers of a run's questions, each a way to jump there. A long run shows them a hundred at a time.
import { jumpInRun, type Run } from '@aqb/storage';
import { useState } from 'react';
import { View } from 'react-native';

import {
  ChoiceChip,
  Column,
  Icon,
  ignoreSecondTap,
  Row,
  Tappable,
  Text,
  useTextScale,
  type IconName,
} from '../../components/kit';
import { radius, themedStyles, usePalette, type Tone } from '../../theme';
import { runAction } from '../../workflows/actions';

const PAGE = 100;
const CELL = 56;

export interface PlaceLook {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

interface PlaceGridProps {
  run: Run;
  /** Undefined for a question that has no answer. */
  lookOf: (place: number) => PlaceLook | undefined;
  onJump: () => void;
}

export function PlaceGrid({ run: { id, index, length }, lookOf, onJump }: PlaceGridProps) {
  const styles = useStyles();
  const { tones } = usePalette();
  const { scale } = useTextScale();
  const [first, setFirst] = useState(index - (index % PAGE));
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor(width / (CELL * scale)));
  const pages = Array.from({ length: Math.ceil(length / PAGE) }, (_, page) => ({
    value: page * PAGE,
    label: `${page * PAGE + 1}–${Math.min(length, (page + 1) * PAGE)}`,
  }));

  function jump(place: number) {
    ignoreSecondTap();
    onJump();
    void runAction((database) => database.write((tx) => jumpInRun(tx, id, place)));
  }

  function cell(place: number) {
    const { label = 'Not answered', tone, icon } = lookOf(place) ?? {};
    return (
      <Tappable
        key={place}
        aria-label={`Question ${place + 1}, ${label.toLowerCase()}`}
        onPress={() => jump(place)}
        style={[styles.target, { width: width > 0 ? Math.floor(width / columns) : CELL }]}
      >
        <View
          style={[
            styles.cell,
            tone && { backgroundColor: tones[tone].tint },
            place === index && styles.current,
          ]}
        >
          <Text variant="label" color={tone ?? 'text'}>
            {place + 1}
          </Text>
          {icon && <Icon name={icon} size={13} color={tone} />}
        </View>
      </Tappable>
    );
  }

  return (
    <Column gap="xs">
      {pages.length > 1 && (
        <Row>
          <ChoiceChip title="Questions" choices={pages} value={first} onChange={setFirst} />
        </Row>
      )}
      <Row wrap gap="none" align="stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {Array.from({ length: Math.min(PAGE, length - first) }, (_, offset) => cell(first + offset))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { padding: 3 },
  cell: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.tones.accent.text },
}));
