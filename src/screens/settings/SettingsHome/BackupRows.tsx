import { ActivityIndicator } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Backup } from '../../../store/backup/backupFile';
import { requestRestore } from '../../../store/backup/backupStatusSlice';
import { exportBackup } from '../../../store/backup/exportBackup';
import { pickBackup } from '../../../store/backup/pickBackup';
import { useTheme } from '../../../styles/theme';
import { BackupNotice } from './BackupNotice';

export function BackupRows() {
  const { t } = useTranslation('backup');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.backupStatus);
  const { item: backup, ...dialog } = useSheetItem<Backup>();
  const isBusy = status === 'exporting' || status === 'restoring';
  const spinner = <ActivityIndicator aria-label={t('working')} color={useTheme().colors.primary} />;

  async function chooseBackup() {
    const pickedBackup = await dispatch(pickBackup());
    if (pickedBackup) dialog.open(pickedBackup);
  }

  return (
    <>
      <BackupNotice status={status} />
      <ListGroup>
        <ListRow
          leading={<Badge icon="tray-arrow-up" />}
          title={t('export')}
          subtitle={t('exportSubtitle')}
          trailing={status === 'exporting' ? spinner : undefined}
          onPress={isBusy ? undefined : () => dispatch(exportBackup())}
        />
        <ListRow
          leading={<Badge icon="tray-arrow-down" />}
          title={t('restore')}
          subtitle={t('restoreSubtitle')}
          trailing={status === 'restoring' ? spinner : undefined}
          onPress={isBusy ? undefined : chooseBackup}
        />
      </ListGroup>
      {backup && (
        <ConfirmDialog
          isVisible={dialog.isVisible}
          isDestructive
          icon="tray-arrow-down"
          title={t('confirmTitle')}
          message={t('confirmMessage', {
            date: formatDate(backup.exportedAtMs, 'date', language),
            time: formatDate(backup.exportedAtMs, 'time', language),
          })}
          confirmLabel={t('confirm')}
          onConfirm={() => {
            dialog.close();
            dispatch(requestRestore(backup.entries));
          }}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
