import { useState } from 'react';
import type { Field } from '../../domain/forms/fields';
import type { ParseResult } from '../../domain/parseResult';
import { useLanguage } from '../../i18n/useLanguage';
import { TextField, type TextFieldProps } from '../common/TextField';

/** `useForm`'s `getFieldProps` supplies all that this adds to `TextFieldProps`. */
export interface FieldProps<Rule extends Field> extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  field: Rule;
  value: string;
  onChangeText(text: string): void;
  /** Once the user tries to submit, an untouched field shows its error too. */
  isSubmitted: boolean;
}

interface ValidatedFieldProps<ErrorCode extends string> extends FieldProps<
  Field<ParseResult<unknown, ErrorCode>>
> {
  describeError(errorCode: ErrorCode): string;
  /** Whether more typing could remove the error, which is then withheld during editing. */
  isIncomplete?: boolean;
}

/** Decides when the error of `field` is shown. The caller's own `error` is always shown. */
export function ValidatedField<ErrorCode extends string>({
  field,
  describeError,
  isIncomplete = true,
  isSubmitted,
  error,
  style,
  ...inputProps
}: ValidatedFieldProps<ErrorCode>) {
  const { isRtl } = useLanguage();
  const [phase, setPhase] = useState<'untouched' | 'editing' | 'edited'>('untouched');
  const result = field.parse(inputProps.value);
  const isErrorWithheld =
    !isSubmitted &&
    ((phase === 'untouched' && inputProps.value === '') || (phase === 'editing' && isIncomplete));
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      textDirection="ltr"
      error={error ?? (result.ok || isErrorWithheld ? undefined : describeError(result.errorCode))}
      onFocus={() => setPhase('editing')}
      onBlur={() => setPhase('edited')}
      style={[isRtl && { textAlign: 'right' }, style]}
      {...inputProps}
    />
  );
}
