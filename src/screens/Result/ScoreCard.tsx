import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Matchup } from '../../components/Matchup';
import { ScoreText } from '../../components/ScoreText';
import type { Workout } from '../../domain/schemas';
import { useTrainee } from '../../hooks/useTrainee';
import { spacing } from '../../theme/metrics';
import { CountUpScore } from './CountUpScore';

interface ScoreCardProps {
  workout: Workout;
  disabled: boolean;
  onAdjust: () => void;
}

export function ScoreCard({ workout, disabled, onAdjust }: ScoreCardProps) {
  const { t } = useTranslation();
  const trainee = useTrainee();
  return (
    <Card style={styles.card}>
      <Matchup
        trainee={trainee}
        rivalMode={workout.rivalMode}
        avatarSize={58}
        traineeDetails={<CountUpScore score={workout} isAnimated={workout.verdict === 'win'} />}
        rivalDetails={
          <ScoreText score={{ rounds: workout.rivalRounds, partialReps: 0 }} color="rivalText" />
        }
      />
      <Button
        label={t('adjust.title')}
        icon="create-outline"
        variant="plain"
        isCompact
        disabled={disabled}
        onPress={onAdjust}
        style={styles.adjustButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 0 },
  adjustButton: { alignSelf: 'center', marginTop: -spacing.xs },
});
