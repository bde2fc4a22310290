import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useContentWidth } from '../../components/screenLayout';
import { getVerdictAppearance } from '../../components/verdictAppearance';
import { useIsShortViewport } from '../../context/ViewportContext';
import type { Workout } from '../../domain/schemas';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { spacing } from '../../theme/metrics';
import { TONES } from '../../theme/palettes';
import { Confetti } from './Confetti';
import { VerdictEmblem } from './VerdictEmblem';
import { useVerdictSummary } from './useVerdictSummary';

export function VerdictHero({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const summary = useVerdictSummary(workout);
  const progress = useEntranceProgress({ delayMs: 180, durationMs: 420 });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 14 * (1 - progress.get()) }],
  }));
  const isCompact = useIsShortViewport();
  const emblemSize = isCompact ? 88 : 132;
  const verdictSize = isCompact ? 44 : 60;
  return (
    <View style={styles.hero}>
      {workout.verdict === 'win' && (
        <Confetti width={contentWidth} height={emblemSize + verdictSize} originY={emblemSize / 2} />
      )}
      <VerdictEmblem workout={workout} size={emblemSize} />
      <Animated.View style={[styles.texts, entranceStyle]}>
        <AppText
          testID="result-verdict"
          variant="display"
          role="heading"
          size={verdictSize}
          maxScale={1}
          color={TONES[getVerdictAppearance(workout).tone].text}
          style={styles.verdict}
        >
          {t(`common.verdict.${workout.verdict}`)}
        </AppText>
        {!workout.completed && <Chip label={t('common.endedEarly')} tone="neutral" icon="stop" />}
        <AppText size={15} maxScale={1.6} align="center">
          {summary}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  texts: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  verdict: { textTransform: 'uppercase' },
});
