import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Matchup } from '../../components/Matchup';
import { PressableScale } from '../../components/PressableScale';
import { ScoreText } from '../../components/ScoreText';
import { StartButton } from '../../components/StartButton';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { useAppData } from '../../context/AppDataContext';
import { useIsShortViewport } from '../../context/ViewportContext';
import { isTargetBeaten } from '../../domain/rival';
import { useBestWorkout } from '../../hooks/useBestWorkout';
import { useRival } from '../../hooks/useRival';
import { useTrainee } from '../../hooks/useTrainee';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { MovementRow } from './MovementRow';

function ScoreCaption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center" maxScale={1.5}>
      {text}
    </AppText>
  );
}

export function RaceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trainee = useTrainee();
  const rival = useRival();
  const rivalState = useAppData('rival');
  const bestWorkout = useBestWorkout();
  const hasBeatenTarget = isTargetBeaten(rivalState, bestWorkout);
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortViewport() || isLargeText;
  const startButton = <StartButton testID="home-start" />;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="accentText" role="heading" maxScale={1.5}>
          {t('home.todaysRace')}
        </AppText>
        {rivalState.beastBeaten ? (
          <PressableScale onPress={() => navigation.navigate('Target')} style={styles.targetButton}>
            <Chip icon="flag" label={t(hasBeatenTarget ? 'home.setNewTarget' : 'home.setTarget')} />
          </PressableScale>
        ) : (
          <Chip label={t('home.duration')} tone="neutral" />
        )}
      </View>
      <Matchup
        trainee={trainee}
        rivalMode={rival.mode}
        avatarSize={isCompact ? 60 : 92}
        traineeDetails={
          <>
            {bestWorkout ? (
              <ScoreText score={bestWorkout} />
            ) : (
              <AppText variant="display" size={46} color="textSecondary" aria-hidden>
                –
              </AppText>
            )}
            <ScoreCaption text={t(bestWorkout ? 'home.yourBest' : 'common.noBest')} />
          </>
        }
        rivalDetails={
          <>
            <ScoreText
              testID="home-rival-rounds"
              score={{ rounds: rival.rounds, partialReps: 0 }}
              color="rivalText"
            />
            <ScoreCaption text={t(hasBeatenTarget ? 'home.targetBeaten' : 'home.roundsToBeat')} />
          </>
        }
      />
      {isCompact ? startButton : <Divider />}
      <MovementRow />
      {!isCompact && startButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.hero },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  targetButton: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
});
