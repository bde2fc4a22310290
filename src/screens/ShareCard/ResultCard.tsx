import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/art/Logo';
import { getVerdictAppearance } from '../../components/verdictAppearance';
import { FontScaleContext } from '../../context/AccessibilityContext';
import { useFormatters } from '../../context/LanguageContext';
import { PaletteContext } from '../../context/ThemeContext';
import { MOVEMENTS } from '../../domain/constants';
import type { Workout } from '../../domain/schemas';
import type { Trainee } from '../../hooks/useTrainee';
import { darkPalette } from '../../theme/palettes';
import { CardMatchup } from './CardMatchup';
import { CardText } from './CardText';
import { RivalBackdrop } from './RivalBackdrop';
import { CARD_HEIGHT, CARD_WIDTH, CardUnitContext, useCardUnit } from './cardLayout';

function VerdictBanner({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const unit = useCardUnit();
  const { icon, gradient } = getVerdictAppearance(workout);
  return (
    <View style={[styles.row, { height: 86 * unit, paddingHorizontal: 18 * unit, gap: 8 * unit }]}>
      <GradientFill colors={gradient} />
      <Icon name={icon} size={30 * unit} color="ink" />
      <CardText variant="display" size={40} color="ink" style={styles.verdict}>
        {t(`common.verdict.${workout.verdict}`)}
      </CardText>
      <View style={[styles.trailing, { gap: 2 * unit }]}>
        {workout.completed ? (
          <CardText variant="label" size={12.5} color="ink" align="right">
            {t('share.format')}
          </CardText>
        ) : (
          <View
            style={[
              styles.tag,
              { paddingVertical: 3 * unit, paddingHorizontal: 10 * unit, borderRadius: 12 * unit },
            ]}
          >
            <CardText variant="label" size={12.5} color="onInk">
              {t('common.endedEarly')}
            </CardText>
          </View>
        )}
        <CardText size={12.5} color="ink" align="right">
          {formatDate(workout.startedAt, 'dayMonthYear')}
        </CardText>
      </View>
    </View>
  );
}

function CaloriesLine({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const unit = useCardUnit();
  return (
    <View accessible style={[styles.row, styles.calories, { gap: 5 * unit }]}>
      <Icon name="flame" size={15 * unit} color="accentText" />
      <CardText variant="label" size={14}>
        {t('share.calories', { calories: Math.round(workout.calories) })}
      </CardText>
      <CardText size={13} color="textSecondary">
        {t(workout.usedDefaultWeight ? 'share.estimatedWithDefaultWeight' : 'share.estimated')}
      </CardText>
    </View>
  );
}

function BrandFooter() {
  const { t } = useTranslation();
  const unit = useCardUnit();
  const footerStyle = {
    height: 52 * unit,
    paddingHorizontal: 18 * unit,
    gap: 6 * unit,
    borderTopWidth: unit,
    borderTopColor: darkPalette.divider,
  };
  return (
    <View style={[styles.row, footerStyle]}>
      <Logo size={26 * unit} />
      <CardText variant="cardTitle" size={15}>
        {t('common.appName')}
      </CardText>
      <CardText size={10.5} color="textSecondary" align="right" style={styles.trailing}>
        {MOVEMENTS.map(({ id }) => t(`common.movementReps.${id}`)).join(' · ')}
      </CardText>
    </View>
  );
}

interface ResultCardProps {
  workout: Workout;
  trainee: Trainee;
  hasCalories: boolean;
  width: number;
  onPhotoSettled?: () => void;
  testID?: string;
  ref?: Ref<View>;
}

/** Opaque, with square corners, and the same in every theme and at every system text size. */
export function ResultCard({
  workout,
  trainee,
  hasCalories,
  width,
  onPhotoSettled,
  testID,
  ref,
}: ResultCardProps) {
  const unit = width / CARD_WIDTH;
  return (
    <PaletteContext value={darkPalette}>
      <FontScaleContext value={1}>
        <CardUnitContext value={unit}>
          <View
            ref={ref}
            testID={testID}
            collapsable={false}
            style={[styles.card, { width, height: CARD_HEIGHT * unit }]}
          >
            <RivalBackdrop mode={workout.rivalMode} />
            <VerdictBanner workout={workout} />
            <View style={[styles.body, { gap: 12 * unit, paddingHorizontal: 14 * unit }]}>
              <CardMatchup workout={workout} trainee={trainee} onPhotoSettled={onPhotoSettled} />
              {hasCalories && <CaloriesLine workout={workout} />}
            </View>
            <BrandFooter />
          </View>
        </CardUnitContext>
      </FontScaleContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: darkPalette.pageGradient[1] },
  row: { flexDirection: 'row', alignItems: 'center' },
  verdict: { textTransform: 'uppercase' },
  trailing: { flex: 1 },
  tag: { alignSelf: 'flex-end', backgroundColor: darkPalette.ink },
  body: { flex: 1, justifyContent: 'center' },
  calories: { justifyContent: 'center' },
});
