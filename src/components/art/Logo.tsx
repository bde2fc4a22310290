import Svg, { Circle, G, Path } from 'react-native-svg';
import { artColors } from '../../theme/artColors';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <G fill="none" stroke={artColors.orange} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={60} cy={66} r={43} strokeWidth={11} />
        <Path d="M48 8h24M60 8v14" strokeWidth={10} />
        <Path d="M42 53l12 13-12 13" stroke={artColors.blue} strokeWidth={9} />
        <Path d="M61 47l19 19-19 19" strokeWidth={11} />
      </G>
    </Svg>
  );
}
