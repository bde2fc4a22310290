import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdjustScoreSheet } from '../../components/AdjustScoreSheet';
import { Button } from '../../components/Button';
import { DeleteWorkoutDialog } from '../../components/DeleteWorkoutDialog';
import { RivalUnlockedPrompt } from '../../components/RivalUnlockedPrompt';
import { useAppState } from '../../context/AppDataContext';
import { isFirstBeastWin } from '../../domain/achievements';
import type { Workout } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';

type OverlayName = 'adjustScore' | 'delete';

export function DetailActions({ workout, onDeleted }: { workout: Workout; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlay(null);
  const hasUnlockedRival = useAppState((state) =>
    isFirstBeastWin(state.data.achievements, workout.id),
  );
  const [hadUnlockedRival, setHadUnlockedRival] = useState(hasUnlockedRival);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  if (hasUnlockedRival !== hadUnlockedRival) {
    setHadUnlockedRival(hasUnlockedRival);
    setIsPromptOpen(hasUnlockedRival);
  }

  return (
    <View style={styles.actions}>
      <Button
        icon="create-outline"
        label={t('adjust.title')}
        onPress={() => setOverlay('adjustScore')}
      />
      <Button
        testID="detail-delete"
        variant="dangerTinted"
        icon="trash-outline"
        label={t('detail.delete')}
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'adjustScore' && <AdjustScoreSheet workout={workout} onDismiss={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteWorkoutDialog workout={workout} onDismiss={closeOverlay} onDeleted={onDeleted} />
      )}
      {isPromptOpen && <RivalUnlockedPrompt onDismiss={() => setIsPromptOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.xs } });
