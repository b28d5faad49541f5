import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import {
  dismissReadFailures,
  isLockingFailure,
  requestErasure,
  type ReadFailure,
} from '../../store/persistence/storageStatusSlice';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';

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
        <View style={[layout.wrappedRow, styles.actions]}>
          {isLockingFailure({ cause }) && (
            <Button
              variant="text"
              label={t('readFailure.erase')}
              onPress={() => setIsConfirming(true)}
            />
          )}
          <Button
            variant="text"
            label={t('common:dismiss')}
            onPress={() => dispatch(dismissReadFailures(cause))}
          />
        </View>
      </Notice>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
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

const styles = StyleSheet.create({
  // A text button has its own padding.
  actions: { justifyContent: 'flex-end', gap: 0, margin: -SPACING.md },
});
