import type { ChartLabelProps } from './ChartLabel';
import { createScale, getAxisTicks, type Scale } from './scale';
import { useChartLayout } from './useChartLayout';

const LABEL_GAP = 5;

export interface ValueAxis {
  ticks: number[];
  scaleY: Scale;
  labels: ChartLabelProps[];
  /** The centre line of the labels under the plot. */
  bottomLabelY: number;
  /** The height of the whole chart, labels included. */
  height: number;
}

/** A vertical axis that covers `values`, with room for one line of labels above and below the plot. */
export function useValueAxis(
  values: readonly number[],
  plotHeight: number,
  formatTick: (value: number) => string = String,
): ValueAxis {
  const { plotLeft, labelHeight } = useChartLayout();
  const ticks = getAxisTicks(values);
  const plotTop = labelHeight + LABEL_GAP;
  const plotBottom = plotTop + plotHeight;
  const scaleY = createScale([Math.min(...ticks), Math.max(...ticks)], [plotBottom, plotTop]);
  return {
    ticks,
    scaleY,
    labels: ticks.map((tick) => ({
      text: formatTick(tick),
      x: plotLeft - LABEL_GAP,
      y: scaleY(tick),
      align: 'right',
    })),
    bottomLabelY: plotBottom + LABEL_GAP * 1.5 + labelHeight / 2,
    height: plotBottom + LABEL_GAP * 1.5 + labelHeight,
  };
}
