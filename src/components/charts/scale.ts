const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export type Scale = (value: number) => number;
export type Interval = readonly [start: number, end: number];

/** Maps `domain` linearly onto `range`. An empty domain maps to the middle of the range. */
export function createScale([domainStart, domainEnd]: Interval, [start, end]: Interval): Scale {
  if (domainStart === domainEnd) return () => (start + end) / 2;
  return (value) => start + ((value - domainStart) / (domainEnd - domainStart)) * (end - start);
}

/** Ascending, evenly spaced whole numbers whose range covers `values`. There are at least two. */
export function getAxisTicks(values: readonly number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minStep = Math.max(1, (max - min) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const intervalCount = Math.max(1, Math.ceil(max / step) - firstIndex);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

export interface Point {
  x: number;
  y: number;
}

/** SVG path data for straight segments through `points`. */
export function getLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
