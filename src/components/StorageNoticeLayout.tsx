import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppActions, useAppState } from '../context/AppDataContext';
import { createStylesHook } from '../context/ThemeContext';
import { spacing } from '../theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { contentColumnStyle } from './screenLayout';

/** Shows a storage failure above `children`, which move down so that it covers no control. */
export function StorageNoticeLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useAppActions();
  const hasReadError = useAppState((state) => state.hasReadError && !state.isReadErrorDismissed);
  const hasWriteError = useAppState((state) => state.hasWriteError);
  const hasNotice = hasReadError || hasWriteError;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasNotice ? { ...insets, top: 0 } : insets),
    [hasNotice, insets],
  );
  const retryStorageOperation = () =>
    void (hasWriteError ? actions.saveState() : actions.loadState());

  return (
    <View style={styles.container}>
      {hasNotice && (
        <View
          style={[
            contentColumnStyle,
            styles.notice,
            { paddingTop: Math.max(insets.top, spacing.sm) },
          ]}
        >
          <Notice
            message={t(hasWriteError ? 'common.storage.writeError' : 'common.storage.readError')}
          >
            <Button
              label={t('common.retry')}
              variant="danger"
              isCompact
              maxScale={1.2}
              onPress={retryStorageOperation}
            />
            {!hasWriteError && (
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={actions.dismissReadError}
                style={styles.close}
              />
            )}
          </Notice>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, backgroundColor: palette.pageGradient[0] },
  notice: { paddingBottom: spacing.sm },
  close: { marginHorizontal: -spacing.sm },
}));
