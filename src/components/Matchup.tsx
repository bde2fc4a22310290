import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RivalMode } from '../domain/schemas';
import type { Trainee } from '../hooks/useTrainee';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { RivalAvatar, TraineeAvatar } from './Avatar';
import { VERSUS_BADGE_SIZE, VersusBadge } from './VersusBadge';

interface MatchupProps {
  trainee: Trainee;
  rivalMode: RivalMode;
  avatarSize: number;
  /** Shown under the trainee's name, usually a score and a caption. */
  traineeDetails: ReactNode;
  rivalDetails: ReactNode;
  onPhotoSettled?: () => void;
}

/** The trainee against the rival. Each line is a row, so the scores stay level under a long name. */
export function Matchup({
  trainee,
  rivalMode,
  avatarSize,
  traineeDetails,
  rivalDetails,
  onPhotoSettled,
}: MatchupProps) {
  const { t } = useTranslation();
  const renderName = (name: string) => (
    <AppText variant="cardTitle" align="center" maxScale={1.4} style={styles.name}>
      {name}
    </AppText>
  );
  return (
    <View>
      <View style={styles.avatarRow}>
        <View style={styles.column}>
          <TraineeAvatar {...trainee} size={avatarSize} onPhotoSettled={onPhotoSettled} />
        </View>
        <VersusBadge />
        <View style={styles.column}>
          <RivalAvatar mode={rivalMode} size={avatarSize} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>{renderName(trainee.nickname)}</View>
        <View style={styles.column}>{renderName(t(`common.rivalName.${rivalMode}`))}</View>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>{traineeDetails}</View>
        <View style={styles.column}>{rivalDetails}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatarRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: VERSUS_BADGE_SIZE },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  name: { alignSelf: 'stretch' },
});
