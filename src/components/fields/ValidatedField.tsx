import { useState } from 'react';
import { TextField, type TextFieldProps } from '../common/TextField';

export interface FieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  /** Set it once the user tries to submit, so that an untouched field shows its error too. */
  isSubmitted?: boolean;
}

interface ValidatedFieldProps extends FieldProps {
  parseError: string | undefined;
  /** Whether more typing could remove `parseError`, which is then withheld during editing. */
  isIncomplete: boolean;
}

/** Decides when a parse error is shown. The caller's own `error` is always shown. */
export function ValidatedField({
  parseError,
  isIncomplete,
  isSubmitted,
  error,
  ...fieldProps
}: ValidatedFieldProps) {
  const [phase, setPhase] = useState<'untouched' | 'editing' | 'edited'>('untouched');
  const isErrorWithheld =
    (phase === 'untouched' && fieldProps.value === '') || (phase === 'editing' && isIncomplete);
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      textDirection="ltr"
      error={error ?? (isErrorWithheld && !isSubmitted ? undefined : parseError)}
      onFocus={() => setPhase('editing')}
      onBlur={() => setPhase('edited')}
      {...fieldProps}
    />
  );
}
