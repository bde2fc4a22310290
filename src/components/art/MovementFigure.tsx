import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MovementId } from '../../domain/constants';
import { artColors } from '../../theme/artColors';
import { MOVEMENT_ART, type PoseName } from './movementArt';

interface MovementFigureProps {
  movement: MovementId;
  pose: PoseName;
  size: number;
}

export const MovementFigure = memo(function MovementFigure({
  movement,
  pose,
  size,
}: MovementFigureProps) {
  const art = MOVEMENT_ART[movement];
  const { legs, torso, arms, head } = art[pose];
  return (
    <Svg width={size} height={size} viewBox="0 0 240 240" aria-hidden>
      <Path
        d={art.equipment}
        fill="none"
        stroke={artColors.equipment}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {legs.map((path) => (
        <Path key={path} d={path} fill={artColors.orangeDark} />
      ))}
      <Path
        d={torso}
        fill={artColors.orange}
        stroke={artColors.orange}
        strokeWidth={art.torsoStrokeWidth}
        strokeLinejoin="round"
      />
      {arms.map((path) => (
        <Path key={path} d={path} fill={art.armColor} />
      ))}
      <Circle cx={head.x} cy={head.y} r={12} fill={artColors.orangeLight} />
    </Svg>
  );
});
