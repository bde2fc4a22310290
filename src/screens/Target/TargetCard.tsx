import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RivalAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Stepper } from '../../components/Stepper';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { useIsShortViewport } from '../../context/ViewportContext';
import { useBestWorkout } from '../../hooks/useBestWorkout';
import { radii, spacing } from '../../theme/metrics';

interface TargetCardProps {
  range: { min: number; max: number };
  targetRounds: number;
  onChange: (targetRounds: number) => void;
}

export function TargetCard({ range, targetRounds, onChange }: TargetCardProps) {
  const { t } = useTranslation();
  const hasBest = useBestWorkout() !== undefined;
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortViewport() || isLargeText;
  const extraRounds = targetRounds - range.min;
  const comparison =
    extraRounds === 0 ? t('target.equalToBest') : t('target.aboveBest', { count: extraRounds });
  return (
    <Card style={[styles.card, !isCompact && styles.tallCard]}>
      {!isCompact && (
        <View style={styles.centered}>
          <RivalAvatar mode="target" size={104} />
        </View>
      )}
      <Stepper
        {...range}
        label={t('target.rounds')}
        value={targetRounds}
        valueSize={isCompact ? 56 : 72}
        valueColor="rivalText"
        onChange={onChange}
      />
      {hasBest && (
        <View style={styles.centered}>
          <Chip label={comparison} tone="rival" />
        </View>
      )}
      <View aria-hidden style={styles.range}>
        <ProgressBar ratio={extraRounds / (range.max - range.min)} color="rival" />
        <View style={styles.rangeLabels}>
          <AppText variant="caption" color="textSecondary">
            {hasBest ? t('target.rangeStart', { rounds: range.min }) : range.min}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {range.max}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.hero },
  tallCard: { gap: spacing.lg, paddingTop: spacing.xl },
  centered: { alignItems: 'center' },
  range: { gap: 6 },
  rangeLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
