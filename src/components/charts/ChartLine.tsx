import { Path } from 'react-native-svg';
import { usePalette } from '../../context/ThemeContext';
import { getLinePath, type Point } from './scale';

/** Each series has its own dash pattern, so that colour is not the only difference. */
const LINE_STYLES = {
  trainee: { color: 'accent', width: 2.5, dashes: undefined },
  rival: { color: 'rivalText', width: 1.5, dashes: [4, 5] },
  best: { color: 'goldText', width: 2.5, dashes: [0.1, 5] },
} as const;
export type Series = keyof typeof LINE_STYLES;

export function ChartLine({ series, points }: { series: Series; points: readonly Point[] }) {
  const { color, width, dashes } = LINE_STYLES[series];
  return (
    <Path
      d={getLinePath(points)}
      fill="none"
      stroke={usePalette()[color]}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
