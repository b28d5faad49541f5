import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { setBackupStatus } from '../../../store/backup/backupStatusSlice';
import { resetProgress } from '../../../store/rootReducer';
import { BackupRows } from './BackupRows';

export function DataSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [resetStatus, setResetStatus] = useState<'idle' | 'confirming' | 'done'>('idle');
  const isBackupIdle = useAppSelector(state => state.backupStatus === 'idle');
  return (
    <Section title={t('data')}>
      <BackupRows />
      <ListGroup>
        <ListRow
          leading={<Badge icon="restart" tone="danger" />}
          title={t('reset')}
          subtitle={t('resetSubtitle')}
          onPress={() => setResetStatus('confirming')}
        />
      </ListGroup>
      {resetStatus === 'done' && isBackupIdle && <Notice tone="success" title={t('resetDone')} />}
      <ConfirmDialog
        isVisible={resetStatus === 'confirming'}
        isDestructive
        icon="restart"
        title={t('resetTitle')}
        message={t('resetMessage')}
        confirmLabel={t('resetConfirm')}
        onConfirm={() => {
          dispatch(resetProgress());
          dispatch(setBackupStatus('idle'));
          setResetStatus('done');
        }}
        onCancel={() => setResetStatus('idle')}
      />
    </Section>
  );
}
