import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { AppText } from '../AppText';
import type { Point } from './scale';
import { MAX_LABEL_SCALE, useChartLayout } from './useChartLayout';

const BOX_WIDTH = 120;
const BOX_OFFSETS = { left: 0, center: BOX_WIDTH / 2, right: BOX_WIDTH };

export interface ChartLabelProps extends Point {
  text: string;
  /** The part of the text that lies at `x`. The text is centred vertically on `y`. */
  align?: keyof typeof BOX_OFFSETS;
  color?: ColorName;
  isBold?: boolean;
}

/** Text laid over a chart. Screen readers get the chart's own description instead. */
export function ChartLabel({
  text,
  x,
  y,
  align = 'center',
  color = 'textSecondary',
  isBold = false,
}: ChartLabelProps) {
  const { labelHeight } = useChartLayout();
  return (
    <AppText
      aria-hidden
      variant={isBold ? 'label' : 'caption'}
      size={11}
      maxScale={MAX_LABEL_SCALE}
      color={color}
      align={align}
      style={[styles.label, { left: x - BOX_OFFSETS[align], top: y - labelHeight / 2 }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: BOX_WIDTH, pointerEvents: 'none' },
});
