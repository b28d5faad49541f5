import {
  collectValues,
  parseFields,
  type Fields,
  type FieldTexts,
  type FieldValues,
} from '../domain/forms/fields';
import type { Draft } from '../store/drafts/draftsSlice';
import { useDraft } from './useDraft';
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

  function setText(name: FieldName, text: string) {
    const unit = fields[name]?.unit;
    draft.setTexts(unit ? { [name]: text, [getUnitKey(name)]: unit } : { [name]: text });
  }

  /** For a `TextField`. */
  function getTextProps(name: FieldName) {
    return { value: texts[name], onChangeText: (text: string) => setText(name, text) };
  }

  return {
    texts,
    results,
    /** Null while any field is invalid. */
    values,
    isSubmitted,
    submitCount,
    setText,
    getTextProps,
    /** For a control of components/fields. */
    getFieldProps<Name extends FieldName>(name: Name) {
      return { ...getTextProps(name), field: fields[name], isSubmitted };
    },
    /** For `Segments`, `ChoiceRow` and the like. `name` must be a field that is never invalid. */
    getChoiceProps<Name extends FieldName>(name: Name) {
      const { value } = results[name] as { value: FieldValues<FormFields>[Name] };
      return { value, onChange: (text: string) => setText(name, text) };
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
