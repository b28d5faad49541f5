import { Platform } from 'react-native';
import type { NumberField } from '../../domain/forms/fields';
import { useTranslation } from '../../i18n/useTranslation';
import { ValidatedField, type FieldProps } from './ValidatedField';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const NUMBER_PREFIX_PATTERN = /^[+−-]?[.,٫]?$/;

/** A number field, whose keypad, unit and errors follow from `field`. */
export function QuantityField(fieldProps: FieldProps<NumberField>) {
  const { t } = useTranslation(['fields', 'units']);
  const { field, value } = fieldProps;
  const { min = -Infinity, max = Infinity, isInteger, unit } = field;
  const result = field.parse(value);
  const isBelowMin = !result.ok && result.errorCode === 'below_min';
  const unsignedKeyboardType = isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <ValidatedField
      keyboardType={min >= 0 ? unsignedKeyboardType : SIGNED_KEYBOARD_TYPE}
      unit={unit && t(`units:symbol.${unit}`)}
      describeError={errorCode => {
        const isOutOfRange = errorCode === 'below_min' || errorCode === 'above_max';
        const messageKey = isOutOfRange && Number.isFinite(max - min) ? 'range' : errorCode;
        return t(`quantity.${messageKey}`, { min, max });
      }}
      isIncomplete={(isBelowMin && min > 0) || NUMBER_PREFIX_PATTERN.test(value)}
      {...fieldProps}
    />
  );
}
