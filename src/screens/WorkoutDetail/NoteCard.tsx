import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard, rowCardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Workout } from '../../domain/schemas';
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
        style={rowCardStyle}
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
  text: { flex: 1 },
});
