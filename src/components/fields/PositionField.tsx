import { Platform } from 'react-native';
import type { Field, POSITION_FIELD } from '../../domain/forms/fields';
import { formatPosition } from '../../domain/geodesy/formatPosition';
import { containsArabic } from '../../domain/text/isolateLatinRuns';
import { useTranslation } from '../../i18n/useTranslation';
import { ValidatedField, type FieldProps } from './ValidatedField';

const EXAMPLE_TEXT = '26 34.5 N 56 15 E';
const ECHO_FRACTION_DIGIT_COUNT = 3;

/** An optional field reads an empty text as null. */
type PositionRule = Field<ReturnType<typeof POSITION_FIELD.parse> | { ok: true; value: null }>;

/** A latitude and longitude field that shows how it reads its text. */
export function PositionField(fieldProps: FieldProps<PositionRule>) {
  const { t } = useTranslation('fields');
  const result = fieldProps.field.parse(fieldProps.value);
  const position =
    result.ok && result.value && formatPosition(result.value, ECHO_FRACTION_DIGIT_COUNT);
  return (
    <ValidatedField
      autoCapitalize="characters"
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      placeholder={EXAMPLE_TEXT}
      textDirection={containsArabic(fieldProps.value) ? 'rtl' : 'ltr'}
      hint={position ? t('position.echo', { position }) : t('position.hint')}
      describeError={errorCode => t(`position.${errorCode}`, { example: EXAMPLE_TEXT })}
      {...fieldProps}
    />
  );
}
