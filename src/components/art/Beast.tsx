import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { artColors } from '../../theme/artColors';

const leftHalf = (
  <>
    <Path d="M33 46C15 43 6 28 11 6c6 14 17 21 33 23z" fill={artColors.bluePale} />
    <Path d="M29 48 9 53l17 15z" fill={artColors.blueDark} />
    <Path d="M60.3 23 42 27 27 45l-3 22 11 23 13 16 12.3 6z" fill={artColors.blue} />
    <Path d="M27 45l-3 22 11 23 9-12-9-12z" fill={artColors.blueShade} />
    <Path d="M60.3 23 48 26l7 22 5.3 9z" fill={artColors.blueLight} />
    <Path d="M29 50l27 14-5 11-16-6z" fill={artColors.navy} />
    <Path d="M35 58l16 8-2.5 4.5-10.5-4z" fill={artColors.white} />
    <Path d="M60.3 76 51 78l-2 6 11.3 6z" fill={artColors.navy} />
    <Path d="M42 93l18.3 2v8l-11.3-2z" fill={artColors.navy} />
    <Path d="M43 98c-5-5-6-11-4-18 3 6 7 10 12 14z" fill={artColors.white} />
  </>
);

export const Beast = memo(function Beast({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      {leftHalf}
      <G transform="translate(120 0) scale(-1 1)">{leftHalf}</G>
    </Svg>
  );
});
