import { Rect } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { ChartCanvas } from './ChartCanvas';
import { GridLines } from './GridLines';
import { useChartLayout } from './useChartLayout';
import { useValueAxis } from './useValueAxis';

const PLOT_HEIGHT = 124;
/** Decorative heights, which are not data. */
const BAR_HEIGHTS = [3, 5, 4.5, 8, 7, 11, 14];
const BAR_WIDTH_RATIO = 0.62;

/** The outline of a bar chart, shown until there is a workout. */
export function PlaceholderChart({ description }: { description: string }) {
  const palette = usePalette();
  const { width, plotLeft } = useChartLayout();
  const axis = useValueAxis([0, ...BAR_HEIGHTS], PLOT_HEIGHT);
  const columnWidth = (width - plotLeft) / BAR_HEIGHTS.length;
  return (
    <ChartCanvas height={axis.bottomLabelY} labels={axis.labels} description={description}>
      <GridLines axis={axis} />
      {BAR_HEIGHTS.map((value, index) => (
        <Rect
          key={value}
          x={plotLeft + (index + (1 - BAR_WIDTH_RATIO) / 2) * columnWidth}
          y={axis.scaleY(value)}
          width={columnWidth * BAR_WIDTH_RATIO}
          height={axis.scaleY(0) - axis.scaleY(value)}
          rx={7}
          fill={palette.accent}
          fillOpacity={0.07}
          stroke={palette.accent}
          strokeOpacity={0.5}
          strokeDasharray={[4, 4]}
        />
      ))}
    </ChartCanvas>
  );
}
