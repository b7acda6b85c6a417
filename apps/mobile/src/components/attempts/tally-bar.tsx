// Right, partial and wrong answers as shares of one bar, with their counts.
import type { Tally } from '@aqb/domain';
import { StyleSheet, View } from 'react-native';

import { radius, usePalette } from '../../theme';
import { VERDICT_LOOKS } from '../kit/badge';
import { Icon } from '../kit/icon';
import { Column, Row } from '../kit/layout';
import { Text } from '../kit/text';

const VERDICTS = ['right', 'partial', 'wrong'] as const;

export function TallyBar({ tally }: { tally: Tally }) {
  const colors = usePalette();
  return (
    <Column>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.fill }]}>
        {VERDICTS.map((verdict) => (
          <View
            key={verdict}
            style={{ flexGrow: tally[verdict], backgroundColor: colors.tones[verdict].vivid }}
          />
        ))}
      </View>
      <Row wrap justify="space-between">
        {VERDICTS.map((verdict) => (
          <Row key={verdict} gap="xs">
            <Icon name={verdict} size={15} color={verdict} />
            <Text variant="label">{`${tally[verdict].toLocaleString()} ${VERDICT_LOOKS[verdict].label.toLowerCase()}`}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
