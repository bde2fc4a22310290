import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { getWinningPaceSec } from '../../domain/rival';
import { formatDuration } from '../../locales/formatters';
import { radii, spacing } from '../../theme/metrics';

/** The pace that wins and the safety reminder. */
export function Briefing({ rivalRounds }: { rivalRounds: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText variant="header" role="heading" align="center" maxScale={1.3}>
        {t('countdown.title')}
      </AppText>
      <View style={styles.pace}>
        <Icon name="speedometer" size={18} color="accentText" />
        <AppText variant="cardTitle" color="accentText" maxScale={1.4} style={styles.paceText}>
          {t('countdown.winningPace', { pace: formatDuration(getWinningPaceSec(rivalRounds)) })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" align="center" maxScale={1.5}>
        {t('countdown.safety')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { alignItems: 'center', gap: spacing.sm },
  pace: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.accentTint,
  },
  paceText: { flexShrink: 1 },
}));
