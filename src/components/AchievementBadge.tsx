import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';
import type { AchievementId } from '../domain/achievementDefinitions';
import type { AchievementStatus } from '../domain/achievementStatus';
import { radii } from '../theme/metrics';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

export const ACHIEVEMENT_ICONS = {
  firstWorkout: 'footsteps',
  firstBeastWin: 'paw',
  rounds10: 'barbell',
  rounds15: 'flame',
  rounds20: 'rocket',
  rounds25: 'diamond',
  workouts5: 'repeat',
  workouts25: 'medal',
  workouts100: 'trophy',
  clutchRound: 'flash',
  firstBestWin: 'ribbon',
  firstTargetWin: 'flag',
  streak7Days: 'calendar',
  streak4Weeks: 'infinite',
  totalRounds1000: 'planet',
  oneRoundWin: 'camera',
  firstTie: 'reorder-two',
  lateWorkout: 'moon',
  earlyWorkout: 'sunny',
  comebackWin: 'trending-up',
} as const satisfies Record<AchievementId, IconName>;

const RING_RATIO = 0.06;
const ICON_RATIO = 0.46;

export function UnlockedBadge({ id, size }: { id: AchievementId; size: number }) {
  const palette = usePalette();
  const ringStyle = {
    width: size,
    height: size,
    padding: size * RING_RATIO,
    borderRadius: radii.pill,
    backgroundColor: palette.goldTint,
  };
  return (
    <View style={ringStyle}>
      <View style={[styles.centered, styles.disc]}>
        <GradientFill colors={palette.goldGradient} borderRadius={radii.pill} />
        <Icon name={ACHIEVEMENT_ICONS[id]} size={size * ICON_RATIO} color="onGold" />
      </View>
    </View>
  );
}

function ProgressRing({ icon, ratio, size }: { icon: IconName; ratio: number; size: number }) {
  const palette = usePalette();
  const center = size / 2;
  const strokeWidth = size * RING_RATIO;
  const radius = center - strokeWidth;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...circleProps} stroke={palette.surfaceMuted} />
        {ratio > 0 && (
          <Circle
            {...circleProps}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * ratio, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Icon name={icon} size={size * ICON_RATIO} color="textSecondary" />
    </View>
  );
}

/** Decorative: the text beside it states the name and the status. */
export function AchievementBadge({ status, size }: { status: AchievementStatus; size: number }) {
  const { id, threshold } = status.definition;
  switch (status.kind) {
    case 'unlocked':
      return <UnlockedBadge id={id} size={size} />;
    case 'locked':
      return (
        <ProgressRing
          icon={`${ACHIEVEMENT_ICONS[id]}-outline`}
          ratio={status.progress / threshold}
          size={size}
        />
      );
    case 'hidden':
      return <ProgressRing icon="help" ratio={0} size={size} />;
  }
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { flex: 1 },
});
