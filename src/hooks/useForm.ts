import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import {
  collectValues,
  parseFields,
  type Fields,
  type FieldTexts,
  type FieldValues,
} from '../domain/forms/fields';
import type { AppDispatch } from '../store/createAppStore';
import { updateDraft, type Draft } from '../store/drafts/draftsSlice';
import { useDraft } from './useDraft';
import { useAppDispatch } from './useStore';
import { useSubmission } from './useSubmission';

function getUnitKey(fieldName: string): string {
  return `${fieldName}.unit`;
}

/** A text keeps the unit in which it was typed, or a change in Settings would change its meaning. */
function restoreUnits<FormFields extends Fields>(fields: FormFields, draft: Draft): FormFields {
  const entries = Object.entries(fields).map(([name, field]) => {
    const typedUnit = draft[name] && draft[getUnitKey(name)];
    return [name, typedUnit && field.changeUnit ? field.changeUnit(typedUnit) : field];
  });
  return Object.fromEntries(entries) as FormFields;
}

/** A field's handler keeps its identity, so that a keystroke renders no other field's input. */
function createTextHandlers(dispatch: AppDispatch, draftId: string) {
  return weakMapMemoize((name: string, unit: string | undefined) => (text: string) => {
    const texts = unit ? { [name]: text, [getUnitKey(name)]: unit } : { [name]: text };
    dispatch(updateDraft({ draftId, texts }));
  });
}

/**
 * Parses a form's texts by `declaredFields`, and keeps them as the draft `draftId`. A field shows
 * its entry of `initialTexts` until the user changes it.
 */
export function useForm<FormFields extends Fields>(
  draftId: string,
  declaredFields: FormFields,
  initialTexts: Partial<FieldTexts<NoInfer<FormFields>>> = {},
) {
  type FieldName = keyof FormFields & string;
  const draft = useDraft(draftId);
  const dispatch = useAppDispatch();
  const getTextHandler = useMemo(() => createTextHandlers(dispatch, draftId), [dispatch, draftId]);
  const { isSubmitted, submitCount, recordSubmission, resetSubmissions } = useSubmission(draftId);
  const fields = restoreUnits(declaredFields, draft.texts);
  const texts = Object.fromEntries(
    Object.keys(fields).map((name: FieldName) => [
      name,
      draft.texts[name] ?? initialTexts[name] ?? '',
    ]),
  ) as FieldTexts<FormFields>;
  const results = parseFields(fields, texts);
  const values = collectValues<FormFields>(results);

  /** For a `TextField`. */
  function getTextProps(name: FieldName) {
    return { value: texts[name], onChangeText: getTextHandler(name, fields[name]?.unit) };
  }

  return {
    texts,
    results,
    /** Null while any field is invalid. */
    values,
    isSubmitted,
    submitCount,
    setText: (name: FieldName, text: string) => getTextProps(name).onChangeText(text),
    getTextProps,
    /** For a control of components/fields. */
    getFieldProps<Name extends FieldName>(name: Name) {
      return { ...getTextProps(name), field: fields[name], isSubmitted };
    },
    /** For `Segments`, `ChoiceRow` and the like. `name` must be a field that is never invalid. */
    getChoiceProps<Name extends FieldName>(name: Name) {
      const { value } = results[name] as { value: FieldValues<FormFields>[Name] };
      return { value, onChange: getTextProps(name).onChangeText };
    },
    /** Shows every field's error, and returns `values`. */
    submitForm() {
      recordSubmission();
      return values;
    },
    /** Discards the draft and hides the errors. Call it once the values are kept elsewhere. */
    resetForm() {
      draft.discardTexts();
      resetSubmissions();
    },
  };
}
