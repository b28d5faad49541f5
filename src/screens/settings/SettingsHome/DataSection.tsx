import { useState } from 'react';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { setBackupStatus } from '../../../store/backup/backupStatusSlice';
import { resetProgress } from '../../../store/rootReducer';
import { BackupRows } from './BackupRows';

export function DataSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const isReset = useAppSelector(state => state.backupStatus === 'progress_reset');
  return (
    <Section title={t('data')}>
      <BackupRows />
      <ListGroup>
        <ListRow
          leading={<Badge icon="restart" tone="danger" />}
          title={t('reset')}
          subtitle={t('resetSubtitle')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isReset && <Notice tone="success" title={t('resetDone')} />}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="restart"
        title={t('resetTitle')}
        message={t('resetMessage')}
        confirmLabel={t('resetConfirm')}
        onConfirm={() => {
          dispatch(resetProgress());
          dispatch(setBackupStatus('progress_reset'));
          setIsConfirming(false);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
