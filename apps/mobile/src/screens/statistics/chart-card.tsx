// A titled bar chart. Its library loads when the first one is shown, and its values are read out as words.
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { Card, Column, Text } from '../../components/kit';
import type { BarsProps } from './bars';

const Bars = lazy(async () => ({ default: (await import('./bars')).Bars }));

const HEIGHT = 180;

interface ChartCardProps extends Omit<BarsProps, 'width' | 'height'> {
  title: string;
  note?: string;
}

export function ChartCard({ title, note, ...chart }: ChartCardProps) {
  const [width, setWidth] = useState(0);
  const spoken = chart.bars.flatMap(({ spokenLabel, value }) =>
    value === null ? [] : `${spokenLabel} ${Number(value.toFixed(1))}${chart.percent ? '%' : ''}`,
  );
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {note && <Text variant="secondary">{note}</Text>}
      </Column>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${spoken.join(', ')}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        <View aria-hidden {...{ inert: true }} style={{ position: 'absolute', pointerEvents: 'none' }}>
          <Suspense>{width > 0 && <Bars {...chart} width={width} height={HEIGHT} />}</Suspense>
        </View>
      </View>
    </Card>
  );
}
