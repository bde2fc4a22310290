import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TraineeAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { createStylesHook, usePalette } from '../../context/ThemeContext';
import { useIsShortViewport } from '../../context/ViewportContext';
import { radii, spacing } from '../../theme/metrics';
import type { PhotoDraft } from './usePhotoDraft';

export function PhotoEditor({ nickname, photo }: { nickname: string; photo: PhotoDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const avatarSize = useIsShortViewport() ? 84 : 132;
  return (
    <View style={styles.editor}>
      <View style={styles.avatar}>
        <TraineeAvatar nickname={nickname} photoUri={photo.uri} size={avatarSize} />
        {photo.isLoading && (
          <ActivityIndicator
            aria-label={t('profile.photo.loading')}
            color={palette.onInk}
            style={[StyleSheet.absoluteFill, styles.progress]}
          />
        )}
        {photo.uri !== null && !photo.isLoading && (
          <IconButton
            icon="trash-outline"
            label={t('profile.photo.remove')}
            color="dangerText"
            onPress={photo.removePhoto}
            style={styles.removeButton}
          />
        )}
      </View>
      <View style={styles.sources}>
        {(['gallery', 'camera'] as const).map((source) => (
          <Button
            key={source}
            label={t(`profile.photo.${source}`)}
            icon={source === 'gallery' ? 'images' : 'camera'}
            isCompact
            disabled={photo.isLoading}
            onPress={() => photo.pickPhoto(source)}
          />
        ))}
      </View>
      {photo.error && <Notice message={t(`profile.photo.${photo.error}`)} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  editor: { gap: spacing.md, paddingVertical: spacing.xs },
  avatar: { alignSelf: 'center', paddingHorizontal: spacing.lg },
  progress: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.backdrop,
  },
  removeButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
