import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ChartLine, type Series } from './ChartLine';

const SAMPLE_WIDTH = 20;
const SAMPLE_HEIGHT = 12;
const SAMPLE_POINTS = [
  { x: 2, y: SAMPLE_HEIGHT / 2 },
  { x: SAMPLE_WIDTH - 2, y: SAMPLE_HEIGHT / 2 },
];

/** Hidden from screen readers, which get the chart's description instead. */
export function Legend({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
    </View>
  );
}

/** `children` is the symbol that `label` explains. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" size={12} maxScale={1.5} color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function SeriesLegendItem({ series, label }: { series: Series; label: string }) {
  return (
    <LegendItem label={label}>
      <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
        <ChartLine series={series} points={SAMPLE_POINTS} />
      </Svg>
    </LegendItem>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
