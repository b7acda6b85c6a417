// The space in use, as one bar with a line for each kind.
import type { TagColor } from '@aqb/domain';
import type { SpaceUsed } from '@aqb/storage';
import { View } from 'react-native';

import { Beside, Card, Column, Row, Text } from '../../../components/kit';
import { radius, space, themedStyles, usePalette } from '../../../theme';
import { sizeLabel } from './wording';

const KINDS: { key: keyof SpaceUsed; name: string; hue: TagColor }[] = [
  { key: 'records', name: 'Banks, attempts and notes', hue: 'blue' },
  { key: 'images', name: 'Images', hue: 'orange' },
  { key: 'voice', name: 'Voice clips', hue: 'purple' },
  { key: 'backups', name: 'Backups', hue: 'green' },
  { key: 'other', name: 'Other files', hue: 'grey' },
];

/** Keeps its height while `used` is being measured. */
export function SpaceCard({ used }: { used: SpaceUsed | undefined }) {
  const styles = useStyles();
  const { tags } = usePalette();
  const parts = KINDS.map((kind) => ({ ...kind, bytes: used?.[kind.key] ?? 0, color: tags[kind.hue].vivid }));
  const total = parts.reduce((sum, { bytes }) => sum + bytes, 0);
  return (
    <Card>
      <Column gap="md">
        <Text variant="heading">{used ? `${sizeLabel(total)} on this device` : 'Measuring…'}</Text>
        <View aria-hidden style={styles.bar}>
          {parts.map(
            ({ key, bytes, color }) =>
              bytes > 0 && (
                <View key={key} style={[styles.part, { flexGrow: bytes, backgroundColor: color }]} />
              ),
          )}
        </View>
        <Column>
          {parts
            .filter(({ key, bytes }) => key !== 'other' || bytes > 0)
            .map(({ key, name, bytes, color }) => (
              <Row key={key}>
                <View style={[styles.dot, { backgroundColor: color }]} />
                <Beside style={styles.name} aside={<Text color="secondary">{used && sizeLabel(bytes)}</Text>}>
                  <Text>{name}</Text>
                </Beside>
              </Row>
            ))}
        </Column>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  part: { minWidth: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
}));
