import chunk from 'lodash/chunk';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPastFirstFrame } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useFontScale } from '../../context/AccessibilityContext';
import { useAppData } from '../../context/AppDataContext';
import { useViewport } from '../../context/ViewportContext';
import type { AchievementId } from '../../domain/achievementDefinitions';
import { getAchievementStatuses } from '../../domain/achievementStatus';
import { spacing } from '../../theme/metrics';
import { AchievementSheet } from './AchievementSheet';
import { AchievementTile } from './AchievementTile';
import { SummaryCard } from './SummaryCard';

/** The viewport width, at the default text size, that three columns need. */
const MIN_THREE_COLUMN_WIDTH = 340;
/** About one screen of tiles. */
const INITIAL_ROW_COUNT = 4;

export function AchievementsScreen() {
  const { t } = useTranslation();
  const workouts = useAppData('workouts');
  const unlocks = useAppData('achievements');
  const statuses = useMemo(() => getAchievementStatuses(workouts, unlocks), [workouts, unlocks]);
  const [selectedId, setSelectedId] = useState<AchievementId | null>(null);
  const selectedStatus = statuses.find(({ definition }) => definition.id === selectedId);
  const columnCount = useViewport().width / useFontScale() >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const rows = chunk(statuses, columnCount).slice(
    0,
    useIsPastFirstFrame() ? undefined : INITIAL_ROW_COUNT,
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Achievements')} />}>
      <SummaryCard statuses={statuses} />
      <View style={styles.grid}>
        {rows.map((rowStatuses, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowStatuses.map((status) => (
              <View key={status.definition.id} style={styles.cell}>
                <AchievementTile status={status} onSelect={setSelectedId} />
              </View>
            ))}
            {rowStatuses.length < columnCount && <View style={styles.cell} />}
          </View>
        ))}
      </View>
      {selectedStatus && (
        <AchievementSheet status={selectedStatus} onDismiss={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minWidth: 0 },
});
