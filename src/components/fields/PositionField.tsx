import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatPosition } from '../../domain/geodesy/formatPosition';
import { parsePosition } from '../../domain/geodesy/parsePosition';
import { containsArabic } from '../../domain/text/isolateLatinRuns';
import { ValidatedField, type FieldProps } from './ValidatedField';

const EXAMPLE_TEXT = '26 34.5 N 56 15 E';
const ECHO_FRACTION_DIGIT_COUNT = 3;

/** A latitude and longitude field that shows how it reads its text. Read it with `parsePosition`. */
export function PositionField(fieldProps: FieldProps) {
  const { t } = useTranslation('fields');
  const result = parsePosition(fieldProps.value);
  const position = result.ok && formatPosition(result.value, ECHO_FRACTION_DIGIT_COUNT);
  return (
    <ValidatedField
      autoCapitalize="characters"
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      placeholder={EXAMPLE_TEXT}
      textDirection={containsArabic(fieldProps.value) ? 'rtl' : 'ltr'}
      hint={position ? t('position.echo', { position }) : t('position.hint')}
      parseError={
        result.ok ? undefined : t(`position.${result.errorCode}`, { example: EXAMPLE_TEXT })
      }
      isIncomplete
      {...fieldProps}
    />
  );
}
