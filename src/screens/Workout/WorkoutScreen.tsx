import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog } from '../../components/Dialog';
import { FontScaleContext, useFontScale } from '../../context/AccessibilityContext';
import { useAppActions } from '../../context/AppDataContext';
import { PaletteContext, usePalette } from '../../context/ThemeContext';
import { useViewport } from '../../context/ViewportContext';
import { isClutch } from '../../domain/session';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { clutchPalette } from '../../theme/palettes';
import { WorkoutContent } from './WorkoutContent';
import { useSession } from './useSession';
import { useSessionCues } from './useSessionCues';
import { useSessionTicker } from './useSessionTicker';
import { calculateWorkoutLayout, WorkoutLayoutContext } from './workoutLayout';

export function WorkoutScreen() {
  const { t } = useTranslation();
  const { endWorkoutEarly } = useAppActions();
  const themePalette = usePalette();
  const isClutchActive = useSession(isClutch);
  const viewport = useViewport();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const layout = useMemo(
    () => calculateWorkoutLayout(viewport, insets, fontScale),
    [viewport, insets, fontScale],
  );
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const openEndDialog = () => setIsEndDialogOpen(true);

  useSessionCues();
  useSessionTicker();
  useKeepAwake();
  useBackHandler(openEndDialog);

  return (
    <>
      {isClutchActive && <StatusBar style="dark" />}
      <PaletteContext value={isClutchActive ? clutchPalette : themePalette}>
        <WorkoutLayoutContext value={layout}>
          <FontScaleContext value={layout.textScale}>
            <WorkoutContent onEndEarly={openEndDialog} />
          </FontScaleContext>
        </WorkoutLayoutContext>
      </PaletteContext>
      {isEndDialogOpen && (
        <Dialog
          title={t('workout.endDialog.title')}
          message={t('workout.endDialog.message')}
          confirmLabel={t('workout.endDialog.confirm')}
          cancelLabel={t('workout.endDialog.cancel')}
          isDestructive
          onConfirm={endWorkoutEarly}
          onDismiss={() => setIsEndDialogOpen(false)}
        />
      )}
    </>
  );
}
