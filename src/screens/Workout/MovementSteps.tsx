import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useAppActions } from '../../context/AppDataContext';
import { createStylesHook } from '../../context/ThemeContext';
import { type Movement, MOVEMENTS } from '../../domain/constants';
import { summarizeTaps } from '../../domain/session';
import { radii } from '../../theme/metrics';
import { useSession } from './useSession';
import { PRESS_RETENTION_OFFSET, useWorkoutLayout } from './workoutLayout';

const CELL_WIDTH_PERCENT = 100 / MOVEMENTS.length;

interface StepProps {
  movement: Movement;
  status: 'done' | 'next' | 'upcoming';
}

function StepContent({ movement, status }: StepProps) {
  const { t } = useTranslation();
  const { isCompact, zoom } = useWorkoutLayout();
  const color = status === 'next' ? 'text' : 'textSecondary';
  const repsSize = (isCompact ? 17 : 20) * zoom;
  return (
    <>
      {status === 'done' ? (
        <Icon name="checkmark" size={repsSize * 1.2} color="successText" />
      ) : (
        <AppText variant="display" size={repsSize} maxScale={1} color={color}>
          {`+${movement.reps}`}
        </AppText>
      )}
      <AppText variant="label" size={isCompact ? 12 : 13} color={color} numberOfLines={1}>
        {t(`common.movement.${movement.id}`)}
      </AppText>
    </>
  );
}

/** Decorative: the score and the next step say the same. */
const InactiveStep = memo(function InactiveStep(stepProps: StepProps) {
  return (
    <View aria-hidden style={useStyles().step}>
      <StepContent {...stepProps} />
    </View>
  );
});

function useNextMovementIndex(): number {
  return useSession((session) => summarizeTaps(session.taps).movementIndex);
}

function NextStepContent() {
  const movement = MOVEMENTS[useNextMovementIndex()];
  return movement && <StepContent movement={movement} status="next" />;
}

/** One button serves every movement, so a tap moves it over the next cell and renders only its content. */
const NextStep = memo(function NextStep() {
  const styles = useStyles();
  const { logTap } = useAppActions();
  const isPaused = useSession((session) => session.isPaused);
  return (
    <PressableScale
      testID="workout-add-movement"
      disabled={isPaused}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={() => logTap('movement')}
      style={[styles.step, styles.nextStep]}
    >
      <NextStepContent />
    </PressableScale>
  );
});

export function MovementSteps() {
  const styles = useStyles();
  const { gap, isCompact, zoom } = useWorkoutLayout();
  const nextIndex = useNextMovementIndex();
  const cellPadding = gap * 0.35;
  const cellStyle = [styles.cell, { paddingHorizontal: cellPadding }];
  return (
    <View
      style={[
        styles.row,
        { marginHorizontal: -cellPadding, minHeight: (isCompact ? 50 : 62) * zoom },
      ]}
    >
      {MOVEMENTS.map((movement, index) => (
        <View key={movement.id} style={[cellStyle, index === nextIndex && styles.coveredCell]}>
          <InactiveStep movement={movement} status={index < nextIndex ? 'done' : 'upcoming'} />
        </View>
      ))}
      <View style={[cellStyle, styles.nextCell, { left: `${nextIndex * CELL_WIDTH_PERCENT}%` }]}>
        <NextStep />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, flexDirection: 'row' },
  coveredCell: { opacity: 0 },
  nextCell: { position: 'absolute', top: 0, bottom: 0 },
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: palette.border,
  },
  nextStep: { borderColor: palette.accentText, backgroundColor: palette.accentTint },
}));
