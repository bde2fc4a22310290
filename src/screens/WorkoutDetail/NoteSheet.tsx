import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAppActions } from '../../context/AppDataContext';
import { MAX_NOTE_LENGTH } from '../../domain/constants';
import { NoteSchema, type Workout } from '../../domain/schemas';
import { countCodePoints, normalizeText } from '../../domain/text';

export function NoteSheet({ workout, onDismiss }: { workout: Workout; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { setNote } = useAppActions();
  const { note: savedNote = '' } = workout;
  const [initialText, setInitialText] = useState(savedNote);
  const [draft, setDraft] = useState(savedNote);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const result = v.safeParse(NoteSchema, draft);
  const normalizedDraft = normalizeText(draft);
  const counts = { length: countCodePoints(normalizedDraft), limit: MAX_NOTE_LENGTH };

  const saveNote = () => {
    if (!result.success) return;
    setNote(workout.id, result.output);
    onDismiss();
  };
  const requestDismissal = () => {
    if (normalizedDraft === savedNote) onDismiss();
    else setIsDiscardDialogOpen(true);
  };
  const resumeEditing = () => {
    setInitialText(draft);
    setIsDiscardDialogOpen(false);
  };

  // The dialog replaces the sheet, since screen readers support one modal view at a time.
  if (isDiscardDialogOpen) {
    return <DiscardChangesDialog onDiscard={onDismiss} onDismiss={resumeEditing} />;
  }
  return (
    <Sheet
      title={t('detail.note.title')}
      onDismiss={requestDismissal}
      footer={
        <Button
          variant="filled"
          label={t('common.save')}
          disabled={!result.success}
          onPress={saveNote}
        />
      }
    >
      {/* Uncontrolled: a sheet renders one pass late, and a stale `value` would rewrite the text. */}
      <TextField
        label={t('detail.note.label')}
        placeholder={t('detail.note.placeholder')}
        hint={t('detail.note.counter', counts)}
        error={result.success ? undefined : t('detail.note.tooLong', counts)}
        defaultValue={initialText}
        onChangeText={setDraft}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
