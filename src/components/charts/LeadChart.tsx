import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { WORKOUT_DURATION_SEC } from '../../domain/constants';
import type { LeadPoint } from '../../domain/splits';
import { formatDuration } from '../../locales/formatters';
import { ChartCanvas } from './ChartCanvas';
import type { ChartLabelProps } from './ChartLabel';
import { ChartLine } from './ChartLine';
import { GridLines } from './GridLines';
import { createScale, getLinePath } from './scale';
import { useChartLayout } from './useChartLayout';
import { useValueAxis } from './useValueAxis';

const PLOT_HEIGHT = 132;
const TIME_TICKS = [
  { atSec: 0, align: 'left' },
  { atSec: WORKOUT_DURATION_SEC * 0.25, align: 'center' },
  { atSec: WORKOUT_DURATION_SEC * 0.5, align: 'center' },
  { atSec: WORKOUT_DURATION_SEC * 0.75, align: 'center' },
  { atSec: WORKOUT_DURATION_SEC, align: 'right' },
] as const;
/** Below this plot width, in label heights, only every other time is labelled. */
const MIN_WIDTH_FOR_ALL_TICKS = 15;

interface LeadChartProps {
  curve: readonly LeadPoint[];
  bestCurve: readonly LeadPoint[] | undefined;
  description: string;
}

function formatLead(rounds: number): string {
  if (rounds === 0) return '0';
  return `${rounds > 0 ? '+' : '−'}${Math.abs(rounds)}`;
}

/** The lead over the workout's 20 minutes. The rival is the zero line. */
export function LeadChart({ curve, bestCurve, description }: LeadChartProps) {
  const palette = usePalette();
  const { plotLeft, plotRight, labelHeight } = useChartLayout();
  const leads = [...curve, ...(bestCurve ?? [])].map((point) => point.leadRounds);
  const axis = useValueAxis([-1, 1, ...leads], PLOT_HEIGHT, formatLead);
  const scaleX = createScale([0, WORKOUT_DURATION_SEC], [plotLeft, plotRight]);
  const toPoint = ({ atSec, leadRounds }: LeadPoint) => ({
    x: scaleX(atSec),
    y: axis.scaleY(leadRounds),
  });
  const points = curve.map(toPoint);
  const endPoint = points.at(-1);
  const zeroY = axis.scaleY(0);
  const hasAllTicks = plotRight - plotLeft >= MIN_WIDTH_FOR_ALL_TICKS * labelHeight;
  const timeLabels = TIME_TICKS.filter((_, index) => hasAllTicks || index % 2 === 0).map(
    ({ atSec, align }): ChartLabelProps => ({
      text: formatDuration(atSec),
      x: scaleX(atSec),
      y: axis.bottomLabelY,
      align,
    }),
  );

  return (
    <ChartCanvas
      height={axis.height}
      labels={[...axis.labels, ...timeLabels]}
      description={description}
    >
      <GridLines axis={axis} />
      <Path d={`${getLinePath(points)}V${zeroY}Z`} fill={palette.accent} fillOpacity={0.16} />
      <ChartLine series="rival" points={[plotLeft, plotRight].map((x) => ({ x, y: zeroY }))} />
      {bestCurve && <ChartLine series="best" points={bestCurve.map(toPoint)} />}
      <ChartLine series="trainee" points={points} />
      {endPoint && <Circle cx={endPoint.x} cy={endPoint.y} r={4} fill={palette.accent} />}
    </ChartCanvas>
  );
}
