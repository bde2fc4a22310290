import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../components/screenLayout';
import { useIsLargeText } from '../../context/AccessibilityContext';
import { SHORT_VIEWPORT_HEIGHT, useViewport } from '../../context/ViewportContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRival } from '../../hooks/useRival';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { Briefing } from './Briefing';
import { CountdownRing } from './CountdownRing';
import { VersusIntro } from './VersusIntro';
import { useCountdown } from './useCountdown';

const MIN_RING_SIZE = 120;
const MAX_RING_SIZE = 400;

function calculateCountdownLayout(width: number, height: number, isLargeText: boolean) {
  if (width > height) {
    return {
      avatarSize: clamp(height - 310, 44, 96),
      ringSize: Math.min(height - 64, width * 0.4),
    };
  }
  const isCompact = height < SHORT_VIEWPORT_HEIGHT;
  // The height of everything but the ring.
  const reservedHeight = (isCompact ? 370 : 500) + (isLargeText ? 80 : 0);
  return {
    avatarSize: isCompact ? 56 : 84,
    ringSize: clamp(Math.min(height - reservedHeight, width * 0.76), MIN_RING_SIZE, MAX_RING_SIZE),
  };
}

export function CountdownScreen() {
  const { t } = useTranslation();
  const { width, height } = useViewport();
  const { avatarSize, ringSize } = calculateCountdownLayout(width, height, useIsLargeText());
  const bottomPadding = useBottomPadding();
  const rival = useRival();
  const { remainingSec, cancelCountdown } = useCountdown();
  useKeepAwake();

  const intro = <VersusIntro rival={rival} avatarSize={avatarSize} />;
  const ring = <CountdownRing remainingSec={remainingSec} size={ringSize} />;
  const briefing = <Briefing rivalRounds={rival.rounds} />;
  const cancelButton = (
    <Button label={t('common.cancel')} icon="close" maxScale={1.5} onPress={cancelCountdown} />
  );

  if (width > height) {
    return (
      <Screen isScrollable={false}>
        <View style={[styles.landscape, { paddingBottom: bottomPadding }]}>
          {ring}
          <View style={styles.details}>
            <ScrollView contentContainerStyle={styles.stack}>
              {intro}
              {briefing}
            </ScrollView>
            {cancelButton}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen footer={cancelButton}>
      <View style={styles.stack}>
        {intro}
        {ring}
        {briefing}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  landscape: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  details: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm },
});
