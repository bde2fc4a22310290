import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { RivalAvatar, TraineeAvatar } from '../../components/Avatar';
import { VERSUS_BADGE_SIZE, VersusBadge } from '../../components/VersusBadge';
import type { Rival } from '../../domain/rival';
import { useBestWorkout } from '../../hooks/useBestWorkout';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useTrainee } from '../../hooks/useTrainee';
import { formatScore } from '../../locales/formatters';
import { spacing } from '../../theme/metrics';

const SLIDE_DISTANCE = 120;

interface CompetitorProps {
  name: string;
  caption: string;
  /** The horizontal offset from which it slides in. */
  startOffset: number;
}

function Competitor({ name, caption, startOffset, children }: PropsWithChildren<CompetitorProps>) {
  const progress = useEntranceProgress({ delayMs: 150, durationMs: 450 });
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startOffset * (1 - progress.get()) }],
  }));
  return (
    <Animated.View accessible style={[styles.competitor, slideStyle]}>
      {children}
      <AppText
        variant="cardTitle"
        align="center"
        maxScale={1.3}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" maxScale={1.5}>
        {caption}
      </AppText>
    </Animated.View>
  );
}

export function VersusIntro({ rival, avatarSize }: { rival: Rival; avatarSize: number }) {
  const { t } = useTranslation();
  const trainee = useTrainee();
  const bestWorkout = useBestWorkout();
  const badgeProgress = useEntranceProgress({ delayMs: 500 });
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: badgeProgress.get() }] }));
  return (
    <View style={styles.row}>
      <Competitor
        name={trainee.nickname}
        caption={
          bestWorkout
            ? t('countdown.best', { score: formatScore(bestWorkout) })
            : t('common.noBest')
        }
        startOffset={-SLIDE_DISTANCE}
      >
        <TraineeAvatar {...trainee} size={avatarSize} />
      </Competitor>
      <Animated.View style={[{ marginTop: (avatarSize - VERSUS_BADGE_SIZE) / 2 }, badgeStyle]}>
        <VersusBadge />
      </Animated.View>
      <Competitor
        name={t(`common.rivalName.${rival.mode}`)}
        caption={t('common.rounds', { count: rival.rounds })}
        startOffset={SLIDE_DISTANCE}
      >
        <RivalAvatar mode={rival.mode} size={avatarSize} />
      </Competitor>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  competitor: { flex: 1, minWidth: 0, alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
});
