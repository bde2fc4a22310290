import clamp from 'lodash/clamp';
import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Viewport } from '../../context/ViewportContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { spacing } from '../../theme/metrics';

/** Multiples of the timer's font size. Comfortaa's digits differ in width, so each has a cell. */
export const TIMER_DIGIT_EM = 0.63;
export const TIMER_COLON_EM = 0.28;
const TIMER_WIDTH_EM = 4 * TIMER_DIGIT_EM + TIMER_COLON_EM;
const TIMER_HEIGHT_EM = 0.9;
const TIMER_WIDTH_SHARE = 0.88;

/** The distance in dp that a touch can leave a logging button without cancelling the press. */
export const PRESS_RETENTION_OFFSET = 96;

/** The share of a landscape screen that the header, the timer and the gauge take. */
export const STATUS_COLUMN_SHARE = 0.56;

/** `statusHeight` is an upper bound on the header, the gauge and their gaps. */
const DENSITIES = {
  regular: { gap: 12, markerSize: 30, maxTextScale: 1.4, statusHeight: 320 },
  compact: { gap: 8, markerSize: 22, maxTextScale: 1.1, statusHeight: 240 },
  minimal: { gap: 6, markerSize: 18, maxTextScale: 1, statusHeight: 150 },
};

/** The least content height for each density, and the content size at which `zoom` is 1. */
const BREAKPOINTS = {
  portrait: { regular: 720, compact: 530, baseWidth: 400, baseHeight: 760 },
  landscape: { regular: 440, compact: 290, baseWidth: 760, baseHeight: 460 },
};

const MAX_ZOOM = 1.5;
const MAX_GAP_TEXT_SIZE = 31;
const GAP_TEXT_WIDTH_SHARE = 0.084;
/** The gauge's two detail texts share a row when the column is this wide per unit of text scale. */
const SINGLE_ROW_WIDTH = 356;

function getDensity(height: number, breakpoints: { regular: number; compact: number }) {
  if (height >= breakpoints.regular) return 'regular';
  return height >= breakpoints.compact ? 'compact' : 'minimal';
}

/** The sizes at which the screen fits `viewport` without scrolling. +Round takes what is left. */
export function calculateWorkoutLayout(viewport: Viewport, insets: EdgeInsets, fontScale: number) {
  const isLandscape = viewport.width > viewport.height;
  const margin = Math.min(viewport.width, viewport.height) < 375 ? spacing.sm : spacing.lg;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, margin),
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
  const width = viewport.width - padding.paddingLeft - padding.paddingRight;
  const height = viewport.height - padding.paddingTop - padding.paddingBottom;

  const breakpoints = BREAKPOINTS[isLandscape ? 'landscape' : 'portrait'];
  const density = getDensity(height, breakpoints);
  const sizes = DENSITIES[density];
  const fitScale = Math.min(width / breakpoints.baseWidth, height / breakpoints.baseHeight);
  const zoom = clamp(fitScale, 1, MAX_ZOOM);
  const textScale = Math.min(fontScale, sizes.maxTextScale) * zoom;
  const gap = sizes.gap * zoom;

  const statusWidth = isLandscape ? (width - gap) * STATUS_COLUMN_SHARE : width;
  const timerSize = isLandscape
    ? Math.min(
        (statusWidth * 0.95) / TIMER_WIDTH_EM,
        (height - sizes.statusHeight * zoom) / TIMER_HEIGHT_EM,
      )
    : (viewport.width * TIMER_WIDTH_SHARE) / TIMER_WIDTH_EM;
  const areDetailsStacked = statusWidth < SINGLE_ROW_WIDTH * textScale;
  const hasTracks = density !== 'minimal' || !isLandscape;

  return {
    isLandscape,
    padding,
    gap,
    /** Enlarges fixed sizes on a tablet. */
    zoom,
    /** The system text scale, limited to what fits, times `zoom`. */
    textScale,
    timerSize,
    gapTextSize: Math.min(statusWidth * GAP_TEXT_WIDTH_SHARE, MAX_GAP_TEXT_SIZE * zoom),
    markerSize: sizes.markerSize * zoom,
    isCompact: density !== 'regular',
    isUndoInline: density === 'minimal' && !isLandscape,
    hasTracks,
    /** False only on the smallest phones, in landscape and under the storage notice. */
    hasDetails: hasTracks || !areDetailsStacked,
    areDetailsStacked,
  };
}

export type WorkoutLayout = ReturnType<typeof calculateWorkoutLayout>;

export const WorkoutLayoutContext = createContext<WorkoutLayout | null>(null);

export function useWorkoutLayout(): WorkoutLayout {
  return useRequiredContext(WorkoutLayoutContext, 'WorkoutLayoutContext');
}
