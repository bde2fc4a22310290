import { useFontScale } from '../../context/AccessibilityContext';
import { useViewport } from '../../context/ViewportContext';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';

/** Labels grow less than other text, since the plot between them cannot. */
export const MAX_LABEL_SCALE = 1.3;
/** A chart extends this far into its card's padding on each side. */
export const CHART_OUTSET = spacing.sm;

const AXIS_WIDTH = 32;
const LABEL_HEIGHT = 16;
/** The screen's padding, plus a Card's padding and border. */
const CARD_CONTENT_INSET = spacing.lg + spacing.lg + 1;

export interface ChartLayout {
  width: number;
  /** The horizontal extent of the plot; the value axis lies to its left. */
  plotLeft: number;
  plotRight: number;
  labelHeight: number;
}

/** The geometry of a chart in a full-width Card. Derived, not measured, so it renders in one pass. */
export function useChartLayout(): ChartLayout {
  const labelScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
  const columnWidth = Math.min(useViewport().width, MAX_CONTENT_WIDTH);
  const width = columnWidth - 2 * (CARD_CONTENT_INSET - CHART_OUTSET);
  return {
    width,
    plotLeft: AXIS_WIDTH * labelScale,
    plotRight: width - CHART_OUTSET,
    labelHeight: LABEL_HEIGHT * labelScale,
  };
}
