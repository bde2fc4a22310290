import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardChangesDialog({ onDiscard, onDismiss }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
