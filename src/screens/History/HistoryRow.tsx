import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { createStylesHook } from '../../context/ThemeContext';
import type { Workout } from '../../domain/schemas';
import { radii, spacing } from '../../theme/metrics';
import { WorkoutCard } from './WorkoutCard';

interface HistoryRowProps {
  workout: Workout;
  onOpen: (workout: Workout) => void;
  onDelete: (workout: Workout) => void;
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

/** A workout that opens on a tap and reveals Delete on a swipe to the left. */
export const HistoryRow = memo(function HistoryRow({
  workout,
  onOpen,
  onDelete,
  onSwipeStart,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A touch that swipes the row, or closes it again, must not also open the workout.
  const shouldIgnorePressRef = useRef(false);
  // The button is mounted only while revealed: rows stay cheap, and it cannot be focused unseen.
  const [isRevealed, setIsRevealed] = useState(false);

  const handleSwipeStart = () => {
    shouldIgnorePressRef.current = true;
    setIsRevealed(true);
    onSwipeStart(swipeableRef.current);
  };
  const handleTouchStart = () => {
    shouldIgnorePressRef.current = isRevealed;
    return false;
  };
  const handlePress = () => {
    if (!shouldIgnorePressRef.current) onOpen(workout);
    shouldIgnorePressRef.current = false;
  };
  const renderDeleteAction = () => (
    <View style={styles.actions}>
      {isRevealed && (
        <PressableScale onPress={() => onDelete(workout)} style={styles.deleteButton}>
          <Icon name="trash" color="onDanger" />
          <AppText variant="label" size={12} maxScale={1.4} color="onDanger">
            {t('common.delete')}
          </AppText>
        </PressableScale>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      <WorkoutCard
        workout={workout}
        onStartShouldSetResponderCapture={handleTouchStart}
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete(workout);
        }}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook((palette) => ({
  container: { overflow: 'visible', marginBottom: 10 },
  actions: { width: 88, paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.smallCard,
    backgroundColor: palette.danger,
  },
}));
