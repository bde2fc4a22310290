import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createStylesHook } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';

const METRICS = ['rounds', 'calories'] as const;
export type Metric = (typeof METRICS)[number];

interface MetricSwitchProps {
  value: Metric;
  onChange: (metric: Metric) => void;
}

/** Chooses what the bars show. */
export function MetricSwitch({ value, onChange }: MetricSwitchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('stats.metricLabel')} style={styles.group}>
      {METRICS.map((metric) => (
        <PressableScale
          key={metric}
          role="radio"
          aria-checked={metric === value}
          onPress={() => onChange(metric)}
          style={styles.option}
        >
          <View style={[styles.pill, metric === value && styles.selectedPill]}>
            <AppText
              variant="label"
              size={12}
              maxScale={1.5}
              color={metric === value ? 'accentText' : 'textSecondary'}
            >
              {t(`stats.metric.${metric}`)}
            </AppText>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  option: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: { paddingVertical: 6, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  selectedPill: { backgroundColor: palette.accentTint },
}));
