import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { contentColumnStyle, useContentWidth } from '../../components/screenLayout';
import { useViewport } from '../../context/ViewportContext';
import type { Movement } from '../../domain/constants';
import { spacing } from '../../theme/metrics';
import { MovementDemo } from './MovementDemo';
import { MuscleMap } from './MuscleMap';
import { TARGET_AREAS } from './targetAreas';

/** The approximate height of everything on the screen but the two pictures. */
const FIXED_CONTENT_HEIGHT = 440;
const SAFETY_NOTICE_HEIGHT = 100;

interface MovementPageProps {
  movement: Movement;
  isPlaying: boolean;
  /** Makes the pictures smaller, to leave room for the notice in the footer. */
  hasSafetyNotice: boolean;
}

export function MovementPage({ movement, isPlaying, hasSafetyNotice }: MovementPageProps) {
  const { t } = useTranslation();
  const { height } = useViewport();
  const { id, reps } = movement;
  const cardWidth = useContentWidth();
  const picturesHeight =
    height - FIXED_CONTENT_HEIGHT - (hasSafetyNotice ? SAFETY_NOTICE_HEIGHT : 0);
  return (
    <View style={[contentColumnStyle, styles.page]}>
      <View
        accessible
        role="heading"
        aria-label={t(`common.movementReps.${id}`)}
        style={styles.title}
      >
        <AppText variant="display" size={60} color="accentText" maxScale={1}>
          {reps}
        </AppText>
        <AppText variant="title" size={32} maxScale={1.2}>
          {t(`common.movement.${id}`)}
        </AppText>
      </View>
      <Card style={styles.demoCard}>
        <MovementDemo
          movement={id}
          height={clamp(picturesHeight * 0.56, 120, 300)}
          maxWidth={cardWidth - 2 * spacing.md}
          isPlaying={isPlaying}
        />
      </Card>
      <Card style={styles.muscleCard}>
        <MuscleMap movement={id} height={clamp(picturesHeight * 0.42, 110, cardWidth / 2)} />
        <View accessible style={styles.areas}>
          <AppText variant="overline" color="accentText" maxScale={1.4}>
            {t('guide.worksYour')}
          </AppText>
          {TARGET_AREAS[id].map((area) => (
            <Chip key={area} label={t(`guide.area.${area}`)} />
          ))}
        </View>
      </Card>
      <View style={styles.tip}>
        <IconTile icon="checkmark" />
        <AppText style={styles.tipText}>{t(`guide.standard.${id}`)}</AppText>
      </View>
      <View style={styles.tip}>
        <IconTile icon="leaf" />
        <AppText size={13} color="textSecondary" style={styles.tipText}>
          {t(`guide.easier.${id}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    marginBottom: -spacing.sm,
  },
  demoCard: { padding: spacing.sm },
  muscleCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  areas: { flexShrink: 1, alignItems: 'flex-start', gap: 6 },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
