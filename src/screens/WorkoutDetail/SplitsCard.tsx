import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { Legend, LegendItem } from '../../components/charts/Legend';
import type { Workout } from '../../domain/schemas';
import { getRivalPaceSec, getSplits } from '../../domain/splits';
import { formatDuration } from '../../locales/formatters';
import { spacing } from '../../theme/metrics';
import { RivalPaceMarker, SplitRow } from './SplitRow';

/** More than a real workout has, so that only an exceptional one is shown in parts. */
const SPLITS_PER_PAGE = 50;

export function SplitsCard({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(SPLITS_PER_PAGE);
  const splits = useMemo(() => getSplits(workout), [workout]);
  const rivalPaceSec = splits.length > 0 ? getRivalPaceSec(workout.rivalRounds) : null;
  const maxSec = Math.max(1, rivalPaceSec ?? 0, ...splits.map((split) => split.durationSec));
  const fastestSplit = splits.find((split) => split.isFastest);
  const untimedCount = workout.rounds - splits.length;
  return (
    <Card>
      <CardHeader
        title={t('detail.splits.title')}
        caption={
          rivalPaceSec === null
            ? undefined
            : t('detail.splits.againstPace', { time: formatDuration(rivalPaceSec) })
        }
      />
      {splits.slice(0, visibleCount).map((split) => (
        <SplitRow key={split.round} split={split} rivalPaceSec={rivalPaceSec} maxSec={maxSec} />
      ))}
      {splits.length > visibleCount && (
        <Button
          isCompact
          label={t('detail.splits.showMore')}
          onPress={() => setVisibleCount(visibleCount + SPLITS_PER_PAGE)}
        />
      )}
      {workout.rounds === 0 && <AppText color="textSecondary">{t('detail.splits.none')}</AppText>}
      {untimedCount > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.untimedRounds}>
          {t('detail.splits.untimed', {
            count: untimedCount,
            first: splits.length + 1,
            last: workout.rounds,
          })}
        </AppText>
      )}
      {(fastestSplit !== undefined || rivalPaceSec !== null) && (
        <Legend>
          {fastestSplit && (
            <LegendItem label={t('detail.splits.fastest')}>
              <Icon name="flash" size={13} color="goldText" />
            </LegendItem>
          )}
          {rivalPaceSec !== null && (
            <LegendItem label={t('detail.splits.rivalPace')}>
              <RivalPaceMarker />
            </LegendItem>
          )}
        </Legend>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ untimedRounds: { marginTop: spacing.sm } });
