import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, rowCardStyle } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { AverageRoundTile, CaloriesTile, StatTile, StatTileRow } from '../../components/StatTiles';
import { useAppData } from '../../context/AppDataContext';
import { useFormatters } from '../../context/LanguageContext';
import { compareWithBest, getGainOnPrevious } from '../../domain/progress';
import type { Workout } from '../../domain/schemas';

export function ProgressSummary({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const workouts = useAppData('workouts');
  const { kind, reps } = useMemo(() => compareWithBest(workout, workouts), [workout, workouts]);
  const gainedReps = kind === 'belowBest' ? getGainOnPrevious(workout, workouts) : 0;
  return (
    <>
      <StatTileRow>
        <CaloriesTile workout={workout} testID="result-calories" />
        <AverageRoundTile workout={workout} />
        <StatTile
          testID="result-progress"
          value={`${kind === 'newBest' ? '+' : ''}${formatNumber(reps)}`}
          label={t(`result.progress.${kind}`, { count: reps })}
        />
      </StatTileRow>
      {gainedReps > 0 && (
        <Card style={rowCardStyle}>
          <IconTile icon="arrow-up" tone="success" />
          <AppText variant="label" size={14} style={styles.gainText}>
            {t('result.gain', { count: gainedReps })}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gainText: { flex: 1 },
});
