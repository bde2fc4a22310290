import { StyleSheet, View } from 'react-native';
import type { Score } from '../domain/score';
import { useScoreLabel } from '../hooks/useScoreLabel';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';

interface ScoreTextProps {
  score: Score;
  size?: number;
  color?: ColorName;
  testID?: string;
}

/** Large rounds with the partial reps beside them. */
export function ScoreText({ score, size = 46, color = 'accentText', testID }: ScoreTextProps) {
  const getScoreLabel = useScoreLabel();
  return (
    <View accessible aria-label={getScoreLabel(score)} testID={testID} style={styles.row}>
      <AppText variant="display" size={size} color={color}>
        {score.rounds}
      </AppText>
      {score.partialReps > 0 && (
        <AppText variant="display" size={size * 0.42} color="textSecondary">
          {`+${score.partialReps}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'baseline', gap: 3 } });
