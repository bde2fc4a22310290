import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { ChartCanvas } from './ChartCanvas';
import type { ChartLabelProps } from './ChartLabel';
import { ChartLine } from './ChartLine';
import { GridLines } from './GridLines';
import { createScale } from './scale';
import { useChartLayout } from './useChartLayout';
import { useValueAxis } from './useValueAxis';

const PLOT_HEIGHT = 116;
const POINT_INSET = 14;
const MARKER_RADIUS = 4;
/** A cross centred on the current point. */
const CROSS_PATH = 'm-4 -4 l8 8 m0 -8 l-8 8';

export interface TrendPoint {
  key: string;
  value: number;
  /** Shown above the point. */
  valueLabel: string;
  /** Shown under the plot for the first and the last point. */
  axisLabel: string;
  /** Drawn as a cross, which the line skips. */
  isExcluded: boolean;
}

interface TrendChartProps {
  /** Evenly spaced from left to right. Values are not negative. */
  points: readonly TrendPoint[];
  /** The value of the rival's horizontal line. */
  rivalValue: number;
  description: string;
}

export function TrendChart({ points, rivalValue, description }: TrendChartProps) {
  const palette = usePalette();
  const { plotLeft, plotRight, labelHeight } = useChartLayout();
  const values = points.map((point) => point.value);
  const axis = useValueAxis([rivalValue - 1, rivalValue + 1, ...values], PLOT_HEIGHT);
  const scaleX = createScale(
    [0, points.length - 1],
    [plotLeft + POINT_INSET, plotRight - POINT_INSET],
  );
  const markers = points.map((point, index) => ({
    ...point,
    x: scaleX(index),
    y: axis.scaleY(point.value),
  }));
  const valueLabels = markers.map(({ valueLabel, x, y, isExcluded }): ChartLabelProps => ({
    text: valueLabel,
    x,
    y: y - MARKER_RADIUS - labelHeight / 2 - 1,
    color: isExcluded ? 'textSecondary' : 'text',
    isBold: true,
  }));
  const axisLabels = markers.flatMap(({ axisLabel, x }, index): ChartLabelProps[] => {
    const label = { text: axisLabel, y: axis.bottomLabelY };
    if (markers.length === 1) return [{ ...label, x }];
    if (index === 0) return [{ ...label, x: plotLeft, align: 'left' }];
    return index === markers.length - 1 ? [{ ...label, x: plotRight, align: 'right' }] : [];
  });

  return (
    <ChartCanvas
      height={axis.height}
      labels={[...axis.labels, ...axisLabels, ...valueLabels]}
      description={description}
    >
      <GridLines axis={axis} />
      <ChartLine
        series="rival"
        points={[plotLeft, plotRight].map((x) => ({ x, y: axis.scaleY(rivalValue) }))}
      />
      <ChartLine series="trainee" points={markers.filter((marker) => !marker.isExcluded)} />
      {markers.map(({ key, x, y, isExcluded }) =>
        isExcluded ? (
          <Path
            key={key}
            d={`M${x} ${y} ${CROSS_PATH}`}
            stroke={palette.textSecondary}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ) : (
          <Circle
            key={key}
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={palette.surface}
            stroke={palette.accent}
            strokeWidth={2}
          />
        ),
      )}
    </ChartCanvas>
  );
}
