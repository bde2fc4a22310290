import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useFormatters } from '../../context/LanguageContext';
import { usePalette } from '../../context/ThemeContext';
import { ACTIVITY_WEEK_COUNT, type ActivityDay, MAX_ACTIVITY_LEVEL } from '../../domain/activity';
import { type DayKey, DAYS_PER_WEEK } from '../../domain/dates';
import type { Palette } from '../../theme/palettes';
import { ChartCanvas } from './ChartCanvas';
import type { ChartLabelProps } from './ChartLabel';
import { Legend, LegendItem } from './Legend';
import { useChartLayout } from './useChartLayout';

const CELL_GAP = 3;
const CELL_RADIUS = 4;
const LEVELS = Array.from({ length: MAX_ACTIVITY_LEVEL + 1 }, (_, level) => level);

interface HeatmapProps {
  /** Consecutive days, starting on a Monday. */
  days: readonly ActivityDay[];
  today: DayKey;
  description: string;
}

function getLevelFill(level: number, palette: Palette) {
  if (level === 0) return { color: palette.surfaceMuted, opacity: 1 };
  return { color: palette.accent, opacity: 0.15 + (0.85 * level) / MAX_ACTIVITY_LEVEL };
}

function getRoundedSquarePath(left: number, top: number, size: number): string {
  const side = size - 2 * CELL_RADIUS;
  const getCorner = (directionX: number, directionY: number) =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${directionX * CELL_RADIUS} ${directionY * CELL_RADIUS}`;
  return (
    `M${left + CELL_RADIUS} ${top}h${side}${getCorner(1, 1)}v${side}${getCorner(-1, 1)}` +
    `h${-side}${getCorner(-1, -1)}v${-side}${getCorner(1, -1)}z`
  );
}

/** A column for each week. The cells of one level share a path, which keeps the native views few. */
export function Heatmap({ days, today, description }: HeatmapProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const palette = usePalette();
  const { plotLeft, plotRight, labelHeight } = useChartLayout();
  const pitch = (plotRight - plotLeft + CELL_GAP) / ACTIVITY_WEEK_COUNT;
  const cellSize = pitch - CELL_GAP;
  const plotTop = labelHeight + CELL_GAP;
  const cells = days.map((activityDay, index) => ({
    ...activityDay,
    left: plotLeft + Math.floor(index / DAYS_PER_WEEK) * pitch,
    top: plotTop + (index % DAYS_PER_WEEK) * pitch,
  }));
  const getCellsPath = (selectedCells: typeof cells) =>
    selectedCells.map(({ left, top }) => getRoundedSquarePath(left, top, cellSize)).join('');

  const weekdayLabels = cells.slice(0, DAYS_PER_WEEK).map(({ day, top }): ChartLabelProps => ({
    text: formatDay(day, 'narrowWeekday'),
    x: plotLeft / 2,
    y: top + cellSize / 2,
  }));
  const monthLabels = cells
    .filter(({ day }) => day.endsWith('-01'))
    .map(({ day, left }): ChartLabelProps => ({
      text: formatDay(day, 'month'),
      x: Math.min(left + cellSize / 2, plotRight - labelHeight / 2),
      y: labelHeight / 2,
    }));

  return (
    <>
      <ChartCanvas
        height={plotTop + DAYS_PER_WEEK * pitch}
        labels={[...weekdayLabels, ...monthLabels]}
        description={description}
      >
        {LEVELS.map((level) => {
          const { color, opacity } = getLevelFill(level, palette);
          const path = getCellsPath(cells.filter((cell) => cell.level === level));
          return <Path key={level} d={path} fill={color} fillOpacity={opacity} />;
        })}
        <Path
          d={getCellsPath(cells.filter(({ day }) => day === today))}
          fill="none"
          stroke={palette.text}
          strokeWidth={1.5}
        />
      </ChartCanvas>
      <Legend>
        <LegendItem label={t('stats.activity.moreRounds')}>
          <View style={styles.swatches}>
            {LEVELS.map((level) => {
              const { color, opacity } = getLevelFill(level, palette);
              return (
                <View key={level} style={[styles.swatch, { backgroundColor: color, opacity }]} />
              );
            })}
          </View>
        </LegendItem>
        <LegendItem label={t('stats.activity.today')}>
          <View style={[styles.swatch, styles.todaySwatch, { borderColor: palette.text }]} />
        </LegendItem>
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: CELL_GAP },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  todaySwatch: { borderWidth: 1.5 },
});
