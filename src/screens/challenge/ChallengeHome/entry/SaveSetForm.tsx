import { Button } from '../../../../components/common/Button';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import {
  MAX_SET_NAME_LENGTH,
  parseSetName,
  type QuestionSet,
} from '../../../../domain/challenge/questionSet';
import { useForm } from '../../../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { saveQuestionSet } from '../../../../store/challenge/questionSetsSlice';

const SET_FIELDS = { name: { parse: parseSetName } };

export function SaveSetForm({ set, onSaved }: { set: QuestionSet; onSaved(): void }) {
  const { t } = useTranslation('challenge');
  const { direction } = useLanguage();
  const dispatch = useAppDispatch();
  const form = useForm('questionSet', SET_FIELDS);
  const isReplacing = useAppSelector(state =>
    state.questionSets.savedSets.some(savedSet => savedSet.name === form.values?.name),
  );

  function saveSet() {
    const values = form.submitForm();
    if (!values) return;
    dispatch(saveQuestionSet({ ...set, ...values }));
    form.resetForm();
    onSaved();
  }

  if (set.questionIds.length === 0) return null;
  return (
    <>
      <ValidatedField
        label={t('setName')}
        describeError={() => t('setNameError')}
        {...form.getFieldProps('name')}
        maxLength={MAX_SET_NAME_LENGTH}
        textDirection={direction}
        enterKeyHint="done"
        onSubmitEditing={saveSet}
      />
      <Button label={t(isReplacing ? 'replaceSet' : 'saveSet')} onPress={saveSet} />
    </>
  );
}
