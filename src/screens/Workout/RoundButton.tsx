import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useAppActions } from '../../context/AppDataContext';
import { createStylesHook, usePalette } from '../../context/ThemeContext';
import { summarizeTaps } from '../../domain/session';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { radii, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Numeral } from './Numeral';
import { useSession } from './useSession';
import { PRESS_RETENTION_OFFSET } from './workoutLayout';

const INITIAL_SCORE_SIZE = 96;

interface LiveScoreProps {
  size: number;
  color: ColorName;
}

/** Selects the score itself, so that a tap does not render the button around it. */
function LiveScore({ size, color }: LiveScoreProps) {
  const styles = useStyles();
  const getScoreLabel = useScoreLabel();
  const score = summarizeTaps(useSession((session) => session.taps));
  const roundsSize = score.rounds < 100 ? size : size * 0.75;
  return (
    <View testID="workout-rounds" aria-label={getScoreLabel(score)} style={styles.score}>
      <Numeral size={roundsSize} color={color}>
        {String(score.rounds)}
      </Numeral>
      {score.partialReps > 0 && (
        <Numeral size={size * 0.36} color={color}>
          {`+${score.partialReps}`}
        </Numeral>
      )}
    </View>
  );
}

/** Covers the disabled button, so that the pause shows from a distance and the score stays legible. */
function PausedPanel({ size }: { size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[StyleSheet.absoluteFill, styles.content, styles.pausedPanel]}>
      <View style={styles.pausedTitle}>
        <Icon name="pause" size={size * 0.36} color="rivalText" />
        <AppText variant="title" size={Math.max(20, size * 0.28)} maxScale={1} color="rivalText">
          {t('workout.paused')}
        </AppText>
      </View>
      <LiveScore size={size * 0.65} color="text" />
    </View>
  );
}

/** Screen readers name the button from its content: the score, then the caption. */
export function RoundButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { logTap } = useAppActions();
  const isPaused = useSession((session) => session.isPaused);
  const [scoreSize, setScoreSize] = useState(INITIAL_SCORE_SIZE);
  const fitScore = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScoreSize(Math.round(Math.min((layout.height - spacing.xl) * 0.62, layout.width * 0.42)));

  return (
    <View style={styles.container} onLayout={fitScore}>
      <PressableScale
        testID="workout-add-round"
        disabled={isPaused}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={() => logTap('round')}
        style={[StyleSheet.absoluteFill, styles.content]}
      >
        {!isPaused && (
          <>
            <GradientFill colors={palette.accentGradient} borderRadius={radii.hero} />
            <LiveScore size={scoreSize} color="onAccent" />
          </>
        )}
        <AppText
          variant="title"
          size={Math.max(16, scoreSize * 0.22)}
          maxScale={1}
          color="onAccent"
        >
          {t('workout.addRound')}
        </AppText>
      </PressableScale>
      {isPaused && <PausedPanel size={scoreSize} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1 },
  content: {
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
