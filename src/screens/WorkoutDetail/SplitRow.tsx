import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFontScale, useIsLargeText } from '../../context/AccessibilityContext';
import { createStylesHook } from '../../context/ThemeContext';
import type { Split } from '../../domain/splits';
import { formatDuration } from '../../locales/formatters';
import { radii, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';

/** Column widths at the default text size. */
const ROUND_WIDTH = 26;
const TIME_WIDTH = 38;
const GAIN_WIDTH = 84;

interface SplitRowProps {
  split: Split;
  rivalPaceSec: number | null;
  /** The duration that fills the bar's track. */
  maxSec: number;
}

export function RivalPaceMarker({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().paceMarker, style]} />;
}

function useGainText(gainSec: number | null): { text: string; color: ColorName } | null {
  const { t } = useTranslation();
  if (gainSec === null) return null;
  if (gainSec === 0) return { text: t('detail.splits.onPace'), color: 'textSecondary' };
  return gainSec > 0
    ? { text: t('detail.splits.faster', { seconds: gainSec }), color: 'successText' }
    : { text: t('detail.splits.slower', { seconds: -gainSec }), color: 'dangerText' };
}

export const SplitRow = memo(function SplitRow({ split, rivalPaceSec, maxSec }: SplitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), 2);
  const isLargeText = useIsLargeText();
  const gain = useGainText(split.gainSec);
  const time = formatDuration(split.durationSec);
  const toPercent = (seconds: number): DimensionValue => `${(100 * seconds) / maxSec}%`;
  const label = [
    t('detail.splits.round', { round: split.round }),
    time,
    ...(gain ? [gain.text] : []),
    ...(split.isFastest ? [t('detail.splits.fastest')] : []),
  ];
  const bar = (
    <View style={[styles.track, !isLargeText && styles.inlineTrack]}>
      <View
        style={[
          styles.bar,
          split.isFastest && styles.fastestBar,
          { width: toPercent(split.durationSec) },
        ]}
      />
      {rivalPaceSec !== null && (
        <RivalPaceMarker style={[styles.markerOnTrack, { left: toPercent(rivalPaceSec) }]} />
      )}
    </View>
  );

  return (
    <View accessible aria-label={label.join(', ')} style={styles.row}>
      <View style={styles.columns}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={{ minWidth: ROUND_WIDTH * fontScale }}
        >
          {split.round}
        </AppText>
        {!isLargeText && bar}
        <View style={styles.fastestMark}>
          {split.isFastest && <Icon name="flash" size={14} color="goldText" />}
        </View>
        <AppText variant="label" style={{ minWidth: TIME_WIDTH * fontScale }}>
          {time}
        </AppText>
        {gain && (
          <AppText
            variant="caption"
            size={12}
            color={gain.color}
            align="right"
            style={isLargeText ? styles.flexibleGain : { width: GAIN_WIDTH * fontScale }}
          >
            {gain.text}
          </AppText>
        )}
      </View>
      {isLargeText && bar}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: { gap: spacing.xs, paddingVertical: 10, borderTopWidth: 1, borderColor: palette.divider },
  columns: { flexDirection: 'row', alignItems: 'center' },
  track: { height: 16, justifyContent: 'center' },
  inlineTrack: { flex: 1, marginRight: 6 },
  bar: { height: 9, minWidth: 4, borderRadius: radii.pill, backgroundColor: palette.accent },
  fastestBar: { backgroundColor: palette.gold },
  paceMarker: { width: 2, height: 16, borderRadius: 1, backgroundColor: palette.rivalText },
  markerOnTrack: { position: 'absolute', top: 0, marginLeft: -1 },
  fastestMark: { width: 17 },
  flexibleGain: { flex: 1 },
}));
