import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { PrimaryButton } from '../../components/PrimaryButton';
import { useFontScale } from '../../context/AccessibilityContext';
import { useViewport } from '../../context/ViewportContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { spacing } from '../../theme/metrics';

/** The viewport widths, at the default text size, that the row needs without and with Home's icon. */
const MIN_ROW_WIDTH = 320;
const MIN_ICON_WIDTH = 360;

interface ResultActionsProps {
  disabled: boolean;
  onHome: () => void;
  onShare: () => void;
}

export function ResultActions({ disabled, onHome, onShare }: ResultActionsProps) {
  const { t } = useTranslation();
  const relativeWidth = useViewport().width / useFontScale();
  const isRow = relativeWidth >= MIN_ROW_WIDTH;
  const progress = useEntranceProgress({ delayMs: 900, durationMs: 300 });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: spacing.lg * (1 - progress.get()) }],
  }));
  return (
    <Animated.View style={[styles.actions, isRow && styles.row, entranceStyle]}>
      <Button
        testID="result-home"
        label={t('common.tabs.Home')}
        icon={isRow && relativeWidth < MIN_ICON_WIDTH ? undefined : 'home'}
        maxScale={1.5}
        disabled={disabled}
        onPress={onHome}
        style={isRow && styles.homeInRow}
      />
      <PrimaryButton
        label={t('share.title')}
        icon="share-social"
        disabled={disabled}
        onPress={onShare}
        style={isRow && styles.shareInRow}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  homeInRow: { flex: 1, paddingHorizontal: spacing.sm },
  shareInRow: { width: '64%', minWidth: 204 },
});
