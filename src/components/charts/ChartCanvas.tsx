import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartLabel, type ChartLabelProps } from './ChartLabel';
import { CHART_OUTSET, useChartLayout } from './useChartLayout';

interface ChartCanvasProps {
  height: number;
  labels: readonly ChartLabelProps[];
  /** Read by screen readers. Omit it when `controls` carry the chart's figures. */
  description?: string;
  /** Absolutely positioned above the drawing. */
  controls?: ReactNode;
}

/** The drawing area of a chart in a Card. `children` are SVG elements. */
export function ChartCanvas({
  height,
  labels,
  description,
  controls,
  children,
}: PropsWithChildren<ChartCanvasProps>) {
  const { width } = useChartLayout();
  const isImage = description !== undefined;
  return (
    <View
      accessible={isImage}
      role={isImage ? 'img' : undefined}
      aria-label={description}
      style={[styles.canvas, { width, height }]}
    >
      <Svg width={width} height={height} aria-hidden>
        {children}
      </Svg>
      {labels.map((label, index) => (
        <ChartLabel key={index} {...label} />
      ))}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { marginHorizontal: -CHART_OUTSET, overflow: 'hidden' },
});
