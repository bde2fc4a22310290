import { Pressable } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { createStylesHook, usePalette } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, radii } from '../../theme/metrics';
import { ChartCanvas } from './ChartCanvas';
import type { ChartLabelProps } from './ChartLabel';
import { GridLines } from './GridLines';
import { useChartLayout } from './useChartLayout';
import { useValueAxis } from './useValueAxis';

const PLOT_HEIGHT = 124;
const MAX_BAR_COUNT = 7;
const BAR_WIDTH_RATIO = 0.62;
/** Keeps a small value distinguishable from a gap. */
const MIN_BAR_HEIGHT = 3;
/** The axis reaches at least this value, so that a page of gaps still has a scale. */
const MIN_AXIS_VALUE = 10;
/** A triangle that points down at the current point. */
const POINTER_PATH = 'm0 -4 l-5 -6 h10 z';

export interface Bar {
  key: string;
  /** Null draws a gap. */
  value: number | null;
  /** Shown under the bar. */
  label: string;
  /** Read by screen readers. */
  description: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** The number of bars that fit with a full-size touch target each. */
export function useBarCount(): number {
  const { width, plotLeft } = useChartLayout();
  return Math.max(1, Math.min(MAX_BAR_COUNT, Math.floor((width - plotLeft) / MIN_TARGET_SIZE)));
}

function formatTick(value: number): string {
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

export function BarChart({ bars, selectedKey, onSelect }: BarChartProps) {
  const palette = usePalette();
  const styles = useStyles();
  const { width, plotLeft } = useChartLayout();
  const values = bars.map((bar) => bar.value ?? 0);
  const axis = useValueAxis([0, MIN_AXIS_VALUE, ...values], PLOT_HEIGHT, formatTick);
  const columnWidth = (width - plotLeft) / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const baselineY = axis.scaleY(0);
  const columns = bars.map((bar, index) => ({
    ...bar,
    x: plotLeft + (index + 0.5) * columnWidth,
    topY: Math.min(axis.scaleY(bar.value ?? 0), baselineY - MIN_BAR_HEIGHT),
    isSelected: bar.key === selectedKey,
  }));
  const labels = columns.map(({ label, x, isSelected }): ChartLabelProps => ({
    text: label,
    x,
    y: axis.bottomLabelY,
    color: isSelected ? 'accentText' : 'textSecondary',
    isBold: isSelected,
  }));
  const selectedColumn = columns.find(({ isSelected }) => isSelected);

  return (
    <ChartCanvas
      height={axis.height}
      labels={[...axis.labels, ...labels]}
      controls={columns.map(({ key, x, description, isSelected }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={description}
          aria-selected={isSelected}
          onPress={() => onSelect(key)}
          style={({ pressed }) => [
            styles.column,
            { left: x - columnWidth / 2, width: columnWidth },
            pressed && styles.pressedColumn,
          ]}
        />
      ))}
    >
      <GridLines axis={axis} />
      {columns
        .filter(({ value }) => value !== null)
        .map(({ key, x, topY, isSelected }) => (
          <Rect
            key={key}
            x={x - barWidth / 2}
            y={topY}
            width={barWidth}
            height={baselineY - topY}
            rx={Math.min(7, (baselineY - topY) / 2)}
            fill={isSelected ? palette.accent : palette.accentSoft}
          />
        ))}
      {selectedColumn && (
        <Path
          d={`M${selectedColumn.x} ${selectedColumn.topY} ${POINTER_PATH}`}
          fill={palette.accentText}
        />
      )}
    </ChartCanvas>
  );
}

const useStyles = createStylesHook((palette) => ({
  column: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.iconTile },
  pressedColumn: { backgroundColor: palette.accent, opacity: 0.12 },
}));
