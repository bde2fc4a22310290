import { Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { getLinePath } from './scale';
import { useChartLayout } from './useChartLayout';
import type { ValueAxis } from './useValueAxis';

export function GridLines({ axis }: { axis: ValueAxis }) {
  const { plotLeft, plotRight } = useChartLayout();
  const lines = axis.ticks.map(axis.scaleY).map((y) =>
    getLinePath([
      { x: plotLeft, y },
      { x: plotRight, y },
    ]),
  );
  return <Path d={lines.join('')} stroke={usePalette().divider} strokeWidth={1} />;
}
