import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { PageBackground } from '../../components/PageBackground';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useContentWidth } from '../../components/screenLayout';
import { createStylesHook } from '../../context/ThemeContext';
import type { Workout } from '../../domain/schemas';
import { useTrainee } from '../../hooks/useTrainee';
import { useWorkout } from '../../hooks/useWorkout';
import { radii, spacing } from '../../theme/metrics';
import type { RootScreenProps } from '../routes';
import { ResultCard } from './ResultCard';
import { IMAGE_WIDTH_PX } from './cardLayout';
import { useCardSharing } from './useCardSharing';

const PREVIEW_BORDER_WIDTH = 1;

function ShareCardContent({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nickname, photoUri } = useTrainee();
  const { cardRef, isSharing, failure, shareCard } = useCardSharing(workout);
  const [isPhotoShown, setIsPhotoShown] = useState(true);
  const [isPhotoSettled, setIsPhotoSettled] = useState(false);
  const [hasCalories, setHasCalories] = useState(true);
  const previewWidth = useContentWidth() - 2 * PREVIEW_BORDER_WIDTH;

  const trainee = { nickname, photoUri: isPhotoShown ? photoUri : null };
  const cardProps = { workout, trainee, hasCalories };
  const isPhotoLoading = trainee.photoUri !== null && !isPhotoSettled;
  const togglePhoto = (isShown: boolean) => {
    setIsPhotoShown(isShown);
    setIsPhotoSettled(false);
  };

  // Android stretches the captured view's own pixels, so a second card is laid out off screen at
  // exactly the image's size. Its key discards the avatar's load state when the photo is toggled.
  const exportCard = (
    <View aria-hidden style={styles.exportClip}>
      <View style={styles.offscreen}>
        <ResultCard
          {...cardProps}
          key={trainee.photoUri}
          ref={cardRef}
          testID="share-card-export"
          width={IMAGE_WIDTH_PX / PixelRatio.get()}
          onPhotoSettled={() => setIsPhotoSettled(true)}
        />
      </View>
    </View>
  );

  return (
    <Screen
      background={
        <>
          {exportCard}
          <PageBackground />
        </>
      }
      header={<ScreenHeader title={t('share.title')} />}
      footer={
        <>
          {failure === 'unavailable' && <Notice message={t('common.sharingUnavailable')} />}
          {failure === 'failed' && <Notice message={t('share.failed')} />}
          <PrimaryButton
            label={t('share.action')}
            icon="share-social"
            isBusy={isSharing || isPhotoLoading}
            onPress={shareCard}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <ResultCard {...cardProps} testID="share-card" width={previewWidth} />
      </View>
      <Card style={styles.options}>
        <SwitchRow
          icon="person"
          label={t('share.showPhoto')}
          description={photoUri === null ? t('share.noPhoto') : undefined}
          isOn={trainee.photoUri !== null}
          disabled={photoUri === null || isSharing}
          onChange={togglePhoto}
        />
        <Divider />
        <SwitchRow
          icon="flame"
          label={t('share.showCalories')}
          description={t('share.caloriesHint')}
          isOn={hasCalories}
          disabled={isSharing}
          onChange={setHasCalories}
        />
      </Card>
    </Screen>
  );
}

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>) {
  const workout = useWorkout(route.params.workoutId);
  return workout ? <ShareCardContent workout={workout} /> : <Screen />;
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: PREVIEW_BORDER_WIDTH,
    borderColor: palette.border,
  },
  options: { paddingVertical: spacing.xs },
  exportClip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  offscreen: { position: 'absolute', top: 0, left: '100%' },
}));
