import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../context/AccessibilityContext';
import type { Workout } from '../domain/schemas';
import { getAverageRoundSec } from '../domain/score';
import { formatDuration } from '../locales/formatters';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

export function StatTileRow({ children }: PropsWithChildren) {
  return <View style={[styles.tiles, !useIsLargeText() && styles.row]}>{children}</View>;
}

export function StatTile({
  value,
  label,
  testID,
}: {
  value: string;
  label: string;
  testID?: string;
}) {
  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      testID={testID}
      style={[styles.tile, !useIsLargeText() && styles.tileInRow]}
    >
      <AppText variant="header" size={22}>
        {value}
      </AppText>
      <AppText variant="caption" size={12} color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

export function CaloriesTile({ workout, testID }: { workout: Workout; testID?: string }) {
  const { t } = useTranslation();
  const label = t(
    workout.usedDefaultWeight ? 'common.calories.defaultWeight' : 'common.calories.estimated',
  );
  return <StatTile value={String(Math.round(workout.calories))} label={label} testID={testID} />;
}

export function AverageRoundTile({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const averageSec = getAverageRoundSec(workout.roundTimes);
  return (
    <StatTile
      value={averageSec === null ? '–' : formatDuration(averageSec)}
      label={t('common.averageRound')}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { gap: 2, padding: spacing.md, borderRadius: radii.smallCard },
  tileInRow: { flex: 1 },
});
