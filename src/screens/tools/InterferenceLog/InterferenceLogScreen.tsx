import { useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { getEvidenceKey } from '../../../domain/interference/evidence';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { clearEndedEntries } from '../../../store/position/interferenceLogSlice';
import { InterferenceCard } from './InterferenceCard';
import { useLogText } from './useLogText';

const INITIAL_ENTRY_COUNT = 6;
const BATCH_ENTRY_COUNT = 3;
/** In viewport heights. */
const LIST_WINDOW_SIZE = 5;

export function InterferenceLogScreen() {
  const { t } = useTranslation('interference');
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const log = useActiveSelector(state => state.interferenceLog);
  const formatLog = useLogText();
  const { hasFailed, runAction } = useFallibleAction('interferenceLog.share');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEntries = log.length > 0;

  function clearLog() {
    setIsConfirming(false);
    dispatch(clearEndedEntries());
  }

  return (
    <Screen
      title={t('log.title')}
      isScrollable={!hasEntries}
      actions={
        hasEntries && (
          <RoundButton
            variant="header"
            icon="delete-outline"
            label={t('log.clear')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      footer={
        hasEntries && (
          <>
            {hasFailed && (
              <AppText aria-live="polite" variant="caption" color="danger">
                {t('log.shareFailed')}
              </AppText>
            )}
            <Button
              icon="share-variant"
              label={t('log.share')}
              onPress={() => void runAction(() => files.shareText(formatLog(log)))}
            />
          </>
        )
      }
    >
      {hasEntries ? (
        <ScreenList
          data={log}
          initialNumToRender={INITIAL_ENTRY_COUNT}
          maxToRenderPerBatch={BATCH_ENTRY_COUNT}
          windowSize={LIST_WINDOW_SIZE}
          keyExtractor={entry => `${getEvidenceKey(entry.evidence)}:${entry.startMs}`}
          renderItem={({ item }) => <InterferenceCard {...item} />}
        />
      ) : (
        <EmptyState icon="shield-check-outline" title={t('log.none')} message={t('log.hint')} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={t('log.clearTitle')}
        message={t('log.clearMessage')}
        confirmLabel={t('log.clearConfirm')}
        onConfirm={clearLog}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
