import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatTile, StatTileRow } from '../../components/StatTiles';
import { useAppActions, useAppData } from '../../context/AppDataContext';
import { useFormatters } from '../../context/LanguageContext';
import { getTargetRange, getWinningPaceSec } from '../../domain/rival';
import { getTotalReps } from '../../domain/score';
import { getSuggestedTarget } from '../../domain/targetSuggestion';
import { useRival } from '../../hooks/useRival';
import { formatDuration } from '../../locales/formatters';
import type { RootScreenProps } from '../routes';
import { TargetCard } from './TargetCard';

export function TargetScreen({ navigation }: RootScreenProps<'Target'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { selectPersonalRival } = useAppActions();
  const workouts = useAppData('workouts');
  const rivalState = useAppData('rival');
  const rival = useRival();
  const range = useMemo(() => getTargetRange(workouts), [workouts]);
  const [targetRounds, setTargetRounds] = useState(() => getSuggestedTarget(rivalState, range));
  const winningRounds = targetRounds + 1;
  const saveRival = (rounds: number | null) => {
    selectPersonalRival(rounds);
    navigation.goBack();
  };

  return (
    <Screen
      header={<ScreenHeader title={t('target.title')} />}
      footer={
        <>
          <PrimaryButton
            label={t('common.save')}
            icon="checkmark"
            onPress={() => saveRival(targetRounds)}
          />
          <Button
            label={t('target.raceBest')}
            icon="ribbon"
            maxScale={1.5}
            onPress={() => saveRival(null)}
          />
        </>
      }
    >
      <TargetCard range={range} targetRounds={targetRounds} onChange={setTargetRounds} />
      <StatTileRow>
        <StatTile
          value={formatDuration(getWinningPaceSec(targetRounds))}
          label={t('target.pace')}
        />
        <StatTile value={formatNumber(winningRounds)} label={t('target.roundsToWin')} />
        <StatTile
          value={formatNumber(getTotalReps({ rounds: winningRounds, partialReps: 0 }))}
          label={t('target.repsToWin')}
        />
      </StatTileRow>
      <AppText variant="caption" color="textSecondary" align="center">
        {`${t('target.hint')}\n${t('target.currentRival', {
          name: t(`common.rivalName.${rival.mode}`),
          rounds: t('common.rounds', { count: rival.rounds }),
        })}`}
      </AppText>
    </Screen>
  );
}
