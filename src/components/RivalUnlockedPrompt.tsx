import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../context/ThemeContext';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { useRival } from '../hooks/useRival';
import { radii, spacing } from '../theme/metrics';
import { RivalAvatar } from './Avatar';
import { Dialog } from './Dialog';
import { Icon } from './Icon';

function UnlockEmblem() {
  const styles = useStyles();
  const progress = useEntranceProgress({ delayMs: 100 });
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <Animated.View style={[styles.halo, entranceStyle]}>
      <RivalAvatar mode="best" size={96} />
      <View style={styles.lock}>
        <Icon name="lock-open" size={18} color="onGold" />
      </View>
    </Animated.View>
  );
}

/** Shown once the Beast is beaten. Render it inside a screen, since it navigates. */
export function RivalUnlockedPrompt({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rounds } = useRival();
  const openTarget = () => {
    onDismiss();
    navigation.navigate('Target');
  };
  return (
    <Dialog
      title={t('target.unlocked.title')}
      message={t('target.unlocked.message', { rounds: t('common.rounds', { count: rounds }) })}
      emblem={<UnlockEmblem />}
      confirmLabel={t('target.title')}
      onConfirm={openTarget}
      cancelLabel={t('target.unlocked.later')}
      onDismiss={onDismiss}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  halo: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: palette.rivalTint },
  lock: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.surface,
    backgroundColor: palette.gold,
  },
}));
