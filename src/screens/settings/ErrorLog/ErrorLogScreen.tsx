import { useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/common/Button';
import { useExpandedRows } from '../../../components/common/Disclosure';
import { EmptyState } from '../../../components/common/EmptyState';
import { Grid } from '../../../components/common/Grid';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { APP_VERSION } from '../../../config/appVersion';
import { formatErrorLog } from '../../../domain/errorLog/formatErrorLog';
import { getErrorKey } from '../../../domain/errorLog/logEntry';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { LogEntryCard } from './LogEntryCard';

const FILE_NAME = 'rubban-error-log.txt';

const skipSubscription = () => () => {};

export function ErrorLogScreen() {
  const { t } = useTranslation('errorLog');
  const { files, logger } = useServices();
  const subscribe = useIsScreenActive() ? logger.subscribe : skipSubscription;
  const entries = useSyncExternalStore(subscribe, logger.getEntries);
  const { hasFailed, runAction } = useFallibleAction('log.share');
  const [isConfirming, setIsConfirming] = useState(false);
  const getExpansionProps = useExpandedRows();

  function shareLog() {
    const heading = `Rubban ${APP_VERSION}, ${Platform.OS} ${Platform.Version}`;
    const text = formatErrorLog(heading, entries);
    return files.shareTextFile({ name: FILE_NAME, text }, 'text/plain');
  }

  function clearLog() {
    logger.clearEntries();
    setIsConfirming(false);
  }

  const footer = entries.length > 0 && (
    <>
      {hasFailed && <Notice tone="danger" title={t('shareFailed')} />}
      <Grid>
        <Button
          variant="outline"
          icon="delete-outline"
          label={t('clear')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          icon="share-variant-outline"
          label={t('share')}
          onPress={() => runAction(shareLog)}
        />
      </Grid>
    </>
  );

  return (
    <Screen title={t('title')} isScrollable={false} footer={footer}>
      <ScreenList
        data={entries}
        keyExtractor={getErrorKey}
        renderItem={({ item }) => (
          <LogEntryCard entry={item} {...getExpansionProps(getErrorKey(item))} />
        )}
        ListHeaderComponent={
          entries.length > 0 ? (
            <Notice
              icon="shield-lock-outline"
              title={t('privacyTitle')}
              message={t('privacyMessage')}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={t('clearTitle')}
        message={t('clearMessage')}
        confirmLabel={t('clearConfirm')}
        onConfirm={clearLog}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
