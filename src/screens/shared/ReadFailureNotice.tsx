import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useStore';
import {
  dismissReadFailures,
  isLockingFailure,
  requestErasure,
  type ReadFailure,
} from '../../store/persistence/storageStatusSlice';
import { layout } from '../../styles/layout';

interface ReadFailureNoticeProps {
  cause: ReadFailure['cause'];
  failures: ReadFailure[];
}

export function ReadFailureNotice({ cause, failures }: ReadFailureNoticeProps) {
  const { t } = useTranslation(['shell', 'common']);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const dataNames = new Set(failures.map(failure => t(`dataKind.${failure.dataKind}`)));
  const data = [...dataNames].join(t('common:listSeparator'));

  return (
    <>
      <Notice
        tone="warning"
        title={t('readFailure.title', { data })}
        message={t(`readFailure.${cause}`)}
      >
        <View style={layout.wrappedRow}>
          <Pill label={t('common:dismiss')} onPress={() => dispatch(dismissReadFailures(cause))} />
          {isLockingFailure({ cause }) && (
            <Pill label={t('readFailure.erase')} onPress={() => setIsConfirming(true)} />
          )}
        </View>
      </Notice>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="restart"
        title={t('readFailure.eraseTitle')}
        message={t('readFailure.eraseMessage', { data })}
        confirmLabel={t('readFailure.eraseConfirm')}
        onConfirm={() => {
          setIsConfirming(false);
          dispatch(requestErasure(failures.map(failure => failure.key)));
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
