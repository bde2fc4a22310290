import type { Verdict, Workout } from '../domain/schemas';
import { artColors } from '../theme/artColors';
import { darkPalette, type Tone } from '../theme/palettes';
import type { IconName } from './Icon';

export interface VerdictAppearance {
  icon: IconName;
  tone: Tone;
  /** The same in every palette; text and icons on it use the `ink` token. */
  gradient: readonly [string, string];
}

const APPEARANCES: Record<Verdict | 'endedEarly', VerdictAppearance> = {
  win: { icon: 'trophy', tone: 'gold', gradient: darkPalette.goldGradient },
  tie: {
    icon: 'reorder-two',
    tone: 'accent',
    gradient: [artColors.orangePale, artColors.blueLight],
  },
  chase: { icon: 'footsteps', tone: 'rival', gradient: [artColors.blueLight, artColors.blueShade] },
  endedEarly: {
    icon: 'stopwatch',
    tone: 'neutral',
    gradient: [artColors.bluePale, artColors.equipment],
  },
};

export function getVerdictAppearance({ completed, verdict }: Workout): VerdictAppearance {
  return APPEARANCES[completed ? verdict : 'endedEarly'];
}
