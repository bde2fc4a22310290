import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import type { DataExport } from './useDataExport';

/** Shows why `dataExport` failed or needs confirmation, and nothing otherwise. */
export function ExportDialog({ dataExport }: { dataExport: DataExport }) {
  const { t } = useTranslation();
  const { failure, incompleteExport } = dataExport;
  if (failure) {
    return (
      <Dialog
        title={t(`settings.${failure.kind}.failedTitle`)}
        message={failure.message}
        onDismiss={dataExport.dismissFailure}
      />
    );
  }
  if (!incompleteExport) return null;
  return (
    <Dialog
      title={t('settings.incompleteExport.title')}
      message={t('settings.incompleteExport.message')}
      confirmLabel={t('settings.incompleteExport.confirm')}
      onConfirm={() => dataExport.confirmIncompleteExport(incompleteExport)}
      onDismiss={dataExport.dismissIncompleteExport}
    />
  );
}
