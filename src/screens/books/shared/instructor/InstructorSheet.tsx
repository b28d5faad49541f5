import { Keyboard } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { Notice } from '../../../../components/common/Notice';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import type { Chapter } from '../../../../domain/books/book';
import type { ExcerptRef } from '../../../../domain/retrieval/excerpt';
import { useOpenStudyItem } from '../../../../hooks/useOpenStudyItem';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { ExchangeView } from './ExchangeView';
import { FailureNotice } from './FailureNotice';
import { QuestionField } from './QuestionField';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useInstructor } from './useInstructor';

interface InstructorSheetProps {
  chapter: Chapter;
  isVisible: boolean;
  onClose(): void;
}

/** Keeps the last answer while it is closed. */
export function InstructorSheet({ chapter, isVisible, onClose }: InstructorSheetProps) {
  const { t } = useTranslation('instructor');
  const dispatch = useAppDispatch();
  const openStudyItem = useOpenStudyItem();
  const hasSeenNotice = useAppSelector(state => state.preferences.reader.hasSeenInstructorNotice);
  const { exchange, knownFailure, askQuestion, stopAnswer, clearExchange } = useInstructor(chapter);

  function sendQuestion(question: string) {
    Keyboard.dismiss();
    // The notice stays until a question has really left the device.
    if (!knownFailure) dispatch(updatePreferences({ reader: { hasSeenInstructorNotice: true } }));
    askQuestion(question);
  }

  function closeSheet() {
    stopAnswer();
    onClose();
  }

  function openExcerpt(ref: ExcerptRef) {
    closeSheet();
    openStudyItem(ref, ref.anchor);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      isFullHeight={exchange !== null}
      onClose={closeSheet}
      actions={
        exchange && (
          <IconButton
            icon="message-plus-outline"
            label={t('newQuestion')}
            onPress={clearExchange}
          />
        )
      }
      footer={
        <QuestionField
          chapterId={chapter.id}
          isAnswering={exchange?.status === 'streaming'}
          onSend={sendQuestion}
          onStop={stopAnswer}
        />
      }
    >
      {!knownFailure && !hasSeenNotice && (
        <Notice
          icon="cloud-upload-outline"
          title={t('privacyTitle')}
          message={t('privacyMessage')}
        />
      )}
      {knownFailure && !exchange && <FailureNotice failure={knownFailure} />}
      {exchange ? (
        <ExchangeView
          chapter={chapter}
          exchange={exchange}
          onRetry={() => sendQuestion(exchange.question)}
          onOpenExcerpt={openExcerpt}
        />
      ) : (
        <SuggestedQuestions chapterId={chapter.id} onSelect={sendQuestion} />
      )}
    </BottomSheet>
  );
}
