import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Workout } from '../../domain/schemas';
import { radii, spacing } from '../../theme/metrics';
import { NoteSheet } from './NoteSheet';

export function NoteCard({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { note = '' } = workout;
  const hasNote = note !== '';
  return (
    <>
      <PressableCard
        aria-label={hasNote ? t('detail.note.edit', { note }) : t('detail.note.add')}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <Icon name="document-text-outline" color="accentText" />
        <View style={styles.text}>
          <AppText color={hasNote ? 'text' : 'textSecondary'}>
            {hasNote ? note : t('detail.note.add')}
          </AppText>
        </View>
        <Icon name={hasNote ? 'pencil' : 'add'} size={18} color="textSecondary" />
      </PressableCard>
      {isEditing && <NoteSheet workout={workout} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.smallCard,
  },
  text: { flex: 1 },
});
