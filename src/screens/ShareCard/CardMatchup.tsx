import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RivalAvatar, TraineeAvatar } from '../../components/Avatar';
import { ScoreText } from '../../components/ScoreText';
import { VERSUS_BADGE_SIZE, VersusBadge } from '../../components/VersusBadge';
import type { Workout } from '../../domain/schemas';
import { countCodePoints } from '../../domain/text';
import type { Trainee } from '../../hooks/useTrainee';
import { CardText } from './CardText';
import { useCardUnit } from './cardLayout';

const AVATAR_SIZE = 92;
const SCORE_SIZE = 60;
const MAX_ONE_LINE_NICKNAME_LENGTH = 9;

interface CardMatchupProps {
  workout: Workout;
  trainee: Trainee;
  onPhotoSettled?: () => void;
}

/** Matchup in the card's design units. Each line is a row, so the scores stay level. */
export function CardMatchup({ workout, trainee, onPhotoSettled }: CardMatchupProps) {
  const { t } = useTranslation();
  const unit = useCardUnit();
  const isLongNickname = countCodePoints(trainee.nickname) > MAX_ONE_LINE_NICKNAME_LENGTH;
  const rowStyle = [styles.row, { gap: VERSUS_BADGE_SIZE * unit }];
  const renderName = (name: string, size: number) => (
    <CardText variant="cardTitle" size={size} align="center" style={styles.name}>
      {name}
    </CardText>
  );
  const renderScore = (rounds: number, partialReps: number, color: 'accentText' | 'rivalText') => (
    <View style={styles.column}>
      <ScoreText score={{ rounds, partialReps }} size={SCORE_SIZE * unit} color={color} />
      <CardText size={13} color="textSecondary" aria-hidden style={{ marginTop: -6 * unit }}>
        {t('common.roundsUnit', { count: rounds })}
      </CardText>
    </View>
  );
  return (
    <View style={{ gap: 4 * unit }}>
      <View style={[styles.row, { marginBottom: 4 * unit }]}>
        <View style={styles.column}>
          <TraineeAvatar {...trainee} size={AVATAR_SIZE * unit} onPhotoSettled={onPhotoSettled} />
        </View>
        <VersusBadge size={VERSUS_BADGE_SIZE * unit} />
        <View style={styles.column}>
          <RivalAvatar mode={workout.rivalMode} size={AVATAR_SIZE * unit} />
        </View>
      </View>
      <View style={rowStyle}>
        {renderName(trainee.nickname, isLongNickname ? 13.5 : 15)}
        {renderName(t(`common.rivalName.${workout.rivalMode}`), 15)}
      </View>
      <View style={rowStyle}>
        {renderScore(workout.rounds, workout.partialReps, 'accentText')}
        {renderScore(workout.rivalRounds, 0, 'rivalText')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
});
