import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { hostChallenge } from '../../../../store/challenge/playChallenge';
import { layout } from '../../../../styles/layout';
import { QuestionSetSheet } from './QuestionSetSheet';
import type { QuestionSetProps } from './useQuestionSet';

export function HostActions({ set, onChange }: QuestionSetProps) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const dispatch = useAppDispatch();
  const isEntering = useAppSelector(state => state.liveChallenge.isEntering);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const questionCount = set.questionIds.length;
  return (
    <>
      <View style={layout.tightRow}>
        <AppText
          aria-live="polite"
          variant="label"
          color={questionCount > 0 ? 'text' : 'warning'}
          isCompact
          style={layout.fill}
        >
          {questionCount > 0
            ? t('quiz:questionCount', { count: questionCount })
            : t('noMatchingQuestions')}
        </AppText>
        <Button
          variant="text"
          icon="playlist-edit"
          label={t('previewQuestions')}
          onPress={() => setIsPreviewing(true)}
        />
      </View>
      <Button
        label={t('create')}
        isBusy={isEntering}
        isDisabled={questionCount === 0}
        onPress={() => dispatch(hostChallenge(set))}
      />
      <QuestionSetSheet
        set={set}
        onChange={onChange}
        isVisible={isPreviewing}
        onClose={() => setIsPreviewing(false)}
      />
    </>
  );
}
