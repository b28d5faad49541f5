import { Notice } from '../../../components/common/Notice';
import { useTranslation } from '../../../i18n/useTranslation';
import type { BackupStatus } from '../../../store/backup/backupStatusSlice';
import { MAX_BACKUP_MEGABYTES } from '../../../store/backup/pickBackup';

/** The outcome of the last export or restore. */
export function BackupNotice({ status }: { status: BackupStatus }) {
  const { t } = useTranslation('backup');
  switch (status) {
    case 'idle':
    case 'exporting':
    case 'restoring':
    case 'progress_reset':
      return null;
    case 'restored':
      return <Notice tone="success" title={t('restored')} />;
    default:
      return (
        <Notice
          tone="danger"
          title={t(status.startsWith('export_') ? 'notExported' : 'notRestored')}
          message={t(`error.${status}`, { megabytes: MAX_BACKUP_MEGABYTES })}
        />
      );
  }
}
