import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { TextField } from '../../../../components/common/TextField';
import { MAX_SET_NAME_LENGTH, type QuestionSet } from '../../../../domain/challenge/questionSet';
import { useDraftText } from '../../../../hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { saveQuestionSet } from '../../../../store/challenge/questionSetsSlice';

export function SaveSetForm({ set, onSaved }: { set: QuestionSet; onSaved(): void }) {
  const { t } = useTranslation('challenge');
  const { direction } = useLanguage();
  const dispatch = useAppDispatch();
  const [text, setText] = useDraftText('questionSetName');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();
  const isReplacing = useAppSelector(state =>
    state.questionSets.savedSets.some(savedSet => savedSet.name === name),
  );

  function saveSet() {
    if (name === '') return setIsSubmitted(true);
    dispatch(saveQuestionSet({ ...set, name }));
    setIsSubmitted(false);
    setText('');
    onSaved();
  }

  if (set.questionIds.length === 0) return null;
  return (
    <>
      <TextField
        label={t('setName')}
        value={text}
        error={isSubmitted && name === '' ? t('setNameError') : undefined}
        maxLength={MAX_SET_NAME_LENGTH}
        textDirection={direction}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveSet}
      />
      <Button label={t(isReplacing ? 'replaceSet' : 'saveSet')} onPress={saveSet} />
    </>
  );
}
