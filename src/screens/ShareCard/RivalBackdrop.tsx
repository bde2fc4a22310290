import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { RivalMode } from '../../domain/schemas';
import { artColors } from '../../theme/artColors';
import { CARD_HEIGHT, CARD_WIDTH, useCardUnit } from './cardLayout';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

/** Claw marks, rays and target rings, each centred on the origin. */
const MOTIFS: Record<RivalMode, ReactNode> = {
  beast: [-52, 0, 52].map((offset) => (
    <Path
      key={offset}
      d="M70-130C48-30 8 60-62 150C-26 50 12-44 70-130z"
      transform={`translate(${offset} ${offset * 0.45})`}
    />
  )),
  best: RAY_ANGLES.map((angle) => (
    <Path key={angle} d="M0 0L-17-135A136 136 0 0 1 17-135z" transform={`rotate(${angle})`} />
  )),
  target: [62, 94, 126].map((radius) => (
    <Circle key={radius} r={radius} fill="none" stroke={artColors.blue} strokeWidth={15} />
  )),
};

export function RivalBackdrop({ mode }: { mode: RivalMode }) {
  const unit = useCardUnit();
  return (
    <Svg
      width={CARD_WIDTH * unit}
      height={CARD_HEIGHT * unit}
      viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Circle cx={-10} cy={450} r={150} fill={artColors.orange} opacity={0.12} />
      <G transform="translate(274 160)" fill={artColors.blue} opacity={0.11}>
        {MOTIFS[mode]}
      </G>
    </Svg>
  );
}
