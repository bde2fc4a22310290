import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppActions } from '../context/AppDataContext';
import { createStylesHook } from '../context/ThemeContext';
import { MAX_ADJUSTED_ROUNDS, REPS_PER_ROUND } from '../domain/constants';
import type { Workout } from '../domain/schemas';
import { calculateVerdict } from '../domain/score';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { RivalAvatar } from './Avatar';
import { Divider } from './Divider';
import { PrimaryButton } from './PrimaryButton';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';
import { VerdictChip } from './VerdictChip';

function VerdictPreview({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const verdict = calculateVerdict(workout);
  const rivalName = t(`common.rivalName.${workout.rivalMode}`);
  const details = workout.completed
    ? t('common.rounds', { count: workout.rivalRounds })
    : t('adjust.endedEarly');
  return (
    <View
      accessible
      aria-label={[t(`common.verdict.${verdict}`), rivalName, details].join(', ')}
      testID="adjust-verdict"
      style={styles.preview}
    >
      <RivalAvatar mode={workout.rivalMode} size={44} />
      <View style={styles.rival}>
        <AppText variant="label" maxScale={1.5}>
          {rivalName}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxScale={1.5}>
          {details}
        </AppText>
      </View>
      <VerdictChip verdict={verdict} />
    </View>
  );
}

interface AdjustScoreSheetProps {
  workout: Workout;
  /** Also called after saving. */
  onDismiss: () => void;
}

export function AdjustScoreSheet({ workout, onDismiss }: AdjustScoreSheetProps) {
  const { t } = useTranslation();
  const { adjustScore } = useAppActions();
  const [rounds, setRounds] = useState(Math.min(workout.rounds, MAX_ADJUSTED_ROUNDS));
  const [partialReps, setPartialReps] = useState(workout.partialReps);
  const isUnchanged = rounds === workout.rounds && partialReps === workout.partialReps;
  const saveScore = () => {
    if (!isUnchanged) adjustScore(workout.id, { rounds, partialReps });
    onDismiss();
  };
  return (
    <Sheet
      title={t('adjust.title')}
      onDismiss={onDismiss}
      footer={<PrimaryButton label={t('common.save')} icon="checkmark" onPress={saveScore} />}
    >
      <VerdictPreview workout={{ ...workout, rounds }} />
      <Stepper
        label={t('adjust.rounds')}
        value={rounds}
        min={0}
        max={MAX_ADJUSTED_ROUNDS}
        valueColor="accentText"
        onChange={setRounds}
      />
      <Divider />
      <Stepper
        label={t('adjust.partialReps')}
        value={partialReps}
        min={0}
        max={REPS_PER_ROUND - 1}
        onChange={setPartialReps}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('adjust.hint')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.smallCard,
    borderWidth: 1,
    borderColor: palette.border,
  },
  rival: { flex: 1 },
}));
