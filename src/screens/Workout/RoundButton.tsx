import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useAppActions } from '../../context/AppDataContext';
import { createStylesHook, usePalette } from '../../context/ThemeContext';
import type { Score } from '../../domain/score';
import { summarizeTaps } from '../../domain/session';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { radii, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Numeral } from './Numeral';
import { useSession } from './useSession';
import { PRESS_RETENTION_OFFSET } from './workoutLayout';

const INITIAL_SCORE_SIZE = 96;

interface LiveScoreProps {
  score: Score;
  size: number;
  color: ColorName;
}

function LiveScore({ score, size, color }: LiveScoreProps) {
  const styles = useStyles();
  const roundsSize = score.rounds < 100 ? size : size * 0.75;
  return (
    <View testID="workout-rounds" style={styles.score}>
      <Numeral size={roundsSize} color={color}>
        {score.rounds}
      </Numeral>
      {score.partialReps > 0 && (
        <Numeral size={size * 0.36} color={color}>
          {`+${score.partialReps}`}
        </Numeral>
      )}
    </View>
  );
}

const Fill = memo(function Fill() {
  return <GradientFill colors={usePalette().accentGradient} borderRadius={radii.hero} />;
});

const Caption = memo(function Caption({ size }: { size: number }) {
  const { t } = useTranslation();
  return (
    <AppText variant="title" size={size} maxScale={1} color="onAccent">
      {t('workout.addRound')}
    </AppText>
  );
});

/** Covers the disabled button, so that the pause shows from a distance and the score stays legible. */
function PausedPanel({ score, size }: Omit<LiveScoreProps, 'color'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.face, styles.pausedPanel]}>
      <View style={styles.pausedTitle}>
        <Icon name="pause" size={size * 0.42} color="rivalText" />
        <AppText variant="title" size={size * 0.34} maxScale={1} color="rivalText">
          {t('workout.paused')}
        </AppText>
      </View>
      <LiveScore score={score} size={size * 0.65} color="text" />
    </View>
  );
}

export function RoundButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logTap } = useAppActions();
  const getScoreLabel = useScoreLabel();
  const score = summarizeTaps(useSession((session) => session.taps));
  const isPaused = useSession((session) => session.isPaused);
  const [scoreSize, setScoreSize] = useState(INITIAL_SCORE_SIZE);
  const fitScore = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScoreSize(Math.round(Math.min(layout.height * 0.56, layout.width * 0.42)));

  return (
    <View style={styles.container} onLayout={fitScore}>
      <PressableScale
        testID="workout-add-round"
        aria-label={t('workout.addRoundLabel', { score: getScoreLabel(score) })}
        disabled={isPaused}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={() => logTap('round')}
        style={[StyleSheet.absoluteFill, styles.face]}
      >
        {!isPaused && (
          <>
            <Fill />
            <LiveScore score={score} size={scoreSize} color="onAccent" />
            <Caption size={Math.max(16, scoreSize * 0.22)} />
          </>
        )}
      </PressableScale>
      {isPaused && <PausedPanel score={score} size={scoreSize} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1 },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.hero,
  },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  pausedPanel: {
    borderWidth: 3,
    borderColor: palette.rivalText,
    backgroundColor: palette.rivalTint,
  },
  pausedTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
