import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PrimaryButton } from '../../components/PrimaryButton';
import { createStylesHook } from '../../context/ThemeContext';
import { MOVEMENTS } from '../../domain/constants';
import { radii, spacing } from '../../theme/metrics';

const BUTTON_SIZE = 62;

interface GuideFooterProps {
  pageIndex: number;
  isFirstLaunch: boolean;
  onPageChange: (pageIndex: number) => void;
  onFinish: () => void;
}

export function GuideFooter({
  pageIndex,
  isFirstLaunch,
  onPageChange,
  onFinish,
}: GuideFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const previousButton = pageIndex > 0 && (
    <IconButton
      icon="arrow-back"
      label={t('guide.previous')}
      onPress={() => onPageChange(pageIndex - 1)}
      style={styles.previousButton}
    />
  );

  if (pageIndex === MOVEMENTS.length - 1) {
    return (
      <>
        <View accessible style={styles.notice}>
          <View style={styles.noticeTitle}>
            <Icon name="medkit" size={15} color="goldText" />
            <AppText variant="label" color="goldText" maxScale={1.4}>
              {t('common.safety.title')}
            </AppText>
          </View>
          <AppText variant="caption" size={12} maxScale={1.4}>
            {t('common.safety.notice')}
          </AppText>
        </View>
        <View style={styles.row}>
          {previousButton}
          <PrimaryButton
            testID="guide-start"
            label={t(isFirstLaunch ? 'common.start' : 'guide.done')}
            icon={isFirstLaunch ? 'arrow-forward' : 'checkmark'}
            onPress={onFinish}
            style={styles.finishButton}
          />
        </View>
      </>
    );
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.dots}>
        {MOVEMENTS.map(({ id }, index) => (
          <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      {previousButton}
      <IconButton
        testID="guide-next"
        icon="arrow-forward"
        label={t('guide.next')}
        color="onAccent"
        onPress={() => onPageChange(pageIndex + 1)}
        style={styles.nextButton}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dots: { flex: 1, flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: palette.accentSoft },
  currentDot: { width: 20, backgroundColor: palette.accent },
  previousButton: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: palette.accentTint,
  },
  nextButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
    boxShadow: palette.buttonShadow,
  },
  finishButton: { flex: 1 },
  notice: {
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.smallCard,
    backgroundColor: palette.goldTint,
  },
  noticeTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
