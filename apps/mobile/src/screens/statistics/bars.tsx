// The bars and axes of a chart, sized to fit without scrolling.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '../../components/kit';
import { textStyles, usePalette, type Tone } from '../../theme';

export interface BarsProps {
  /** A null value draws no bar. */
  bars: { label: string; spokenLabel: string; value: number | null }[];
  tone: Tone;
  percent?: boolean;
  width: number;
  height: number;
}

const SECTIONS = 4;
const AXIS_WIDTH = 40;
const LABEL_WIDTH = 56;
/** What the chart adds above and below its plot. */
const MARGINS = 40;
const MOST_LABELS = 12;
const MOST_TEXT_SCALE = 1.2;

/** The smallest round step whose sections reach `highest`. */
function stepFor(highest: number): number {
  const least = Math.max(1, highest / SECTIONS);
  const unit = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / unit) * unit;
}

export function Bars({ bars, tone, percent, width, height }: BarsProps) {
  const colors = usePalette();
  // The chart's own labels take no limit on their scale, and would outgrow the axis.
  const shrink = Math.min(1, MOST_TEXT_SCALE / useWindowDimensions().fontScale);
  const { fontFamily, fontSize } = textStyles.caption;
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / bars.length;
  const barWidth = Math.min(36, slot * 0.65);
  // The axis is widened by this, as a browser would apply the chart's own initialSpacing twice.
  const inset = (slot - barWidth) / 2;
  const step = percent ? 100 / SECTIONS : stepFor(Math.max(...bars.map(({ value }) => value ?? 0)));
  // A sliver tells a day with nothing right from a day without practice.
  const data = bars.map(({ value }) => ({ value: value === null ? 0 : Math.max(value, step / 16) }));
  // Left to itself, the chart would write 4 as 4.000 beside a bar under 1.
  const ticks = Array.from({ length: SECTIONS + 1 }, (_, index) => `${index * step}${percent ? '%' : ''}`);
  // Too many to label are labelled weekly, away from both edges.
  const isLabelled = (index: number) => bars.length <= MOST_LABELS || index % 7 === 4;

  return (
    <View style={{ width, height }}>
      <BarChart
        data={data}
        width={plotWidth - inset}
        height={height - MARGINS}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        endSpacing={0}
        noOfSections={SECTIONS}
        maxValue={step * SECTIONS}
        frontColor={colors.tones[tone].vivid}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        rulesType="solid"
        rulesColor={colors.fill}
        xAxisColor={colors.hairline}
        yAxisThickness={0}
        yAxisLabelWidth={AXIS_WIDTH + inset}
        yAxisLabelTexts={ticks}
        yAxisTextStyle={{ fontFamily, fontSize: fontSize * shrink, color: colors.secondary }}
        disablePress
        disableScroll
      />
      {bars.map(
        ({ label }, index) =>
          isLabelled(index) && (
            <Text
              key={index}
              variant="caption"
              color="secondary"
              centered
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
              style={[styles.label, { left: AXIS_WIDTH + slot * (index + 0.5) - LABEL_WIDTH / 2 }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', bottom: 4, width: LABEL_WIDTH } });
