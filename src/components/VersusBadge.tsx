import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import { AppText } from './AppText';

export const VERSUS_BADGE_SIZE = 42;

export function VersusBadge({ size = VERSUS_BADGE_SIZE }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View style={[useStyles().badge, { width: size, height: size }]}>
      <AppText variant="cardTitle" size={size * 0.36} maxScale={1} color="onGold">
        {t('common.versus')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gold,
    transform: [{ rotate: '-8deg' }],
  },
}));
