import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import { AppText } from './AppText';

export const VERSUS_BADGE_SIZE = 42;

export function VersusBadge() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().badge}>
      <AppText variant="cardTitle" maxScale={1} color="onGold">
        {t('common.versus')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    width: VERSUS_BADGE_SIZE,
    height: VERSUS_BADGE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gold,
    transform: [{ rotate: '-8deg' }],
  },
}));
