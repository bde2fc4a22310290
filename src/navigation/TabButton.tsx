import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { createStylesHook } from '../context/ThemeContext';
import { useViewport } from '../context/ViewportContext';
import type { TabParamList } from '../screens/routes';
import { radii } from '../theme/metrics';

/** How far the Home button extends above the bar. */
export const HOME_BUTTON_RISE = 24;
const HOME_BUTTON_SIZE = 64;
const NARROW_VIEWPORT_WIDTH = 375;

const ICONS = {
  History: 'time',
  Stats: 'stats-chart',
  Home: 'flame',
  Achievements: 'trophy',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelSize = useViewport().width < NARROW_VIEWPORT_WIDTH ? 9.5 : 11;
  const label = t(`common.tabs.${name}`);
  const iconName = isSelected ? ICONS[name] : (`${ICONS[name]}-outline` as const);
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <PressableScale
      testID={`tab-${name.toLowerCase()}`}
      // iOS has no trait for a tab, and VoiceOver would not announce it as a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      // The labels cannot grow with the system text size; iOS shows them enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      {name === 'Home' ? (
        <View style={[styles.homeButton, isSelected && styles.selectedHomeButton]}>
          <Icon name={iconName} size={28} color={isSelected ? 'onAccent' : 'accentText'} />
        </View>
      ) : (
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon name={iconName} size={22} color={color} />
        </View>
      )}
      <AppText
        variant="label"
        size={labelSize}
        maxScale={1}
        color={color}
        align="center"
        numberOfLines={1}
        style={name === 'Achievements' && styles.wideLabel}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook((palette) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 48,
    height: 32,
    marginTop: 8,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: palette.accentTint },
  homeButton: {
    width: HOME_BUTTON_SIZE,
    height: HOME_BUTTON_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: palette.border,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
  selectedHomeButton: { backgroundColor: palette.accent },
  // The longest label is wider than its tab and extends into its neighbours' margins.
  wideLabel: { width: 96, maxWidth: 96, pointerEvents: 'none' },
}));
