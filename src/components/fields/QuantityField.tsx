import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseBoundedQuantity, type QuantityLimits } from '../../domain/text/parseBoundedQuantity';
import { useLanguage } from '../../i18n/useLanguage';
import { ValidatedField, type FieldProps } from './ValidatedField';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const NUMBER_PREFIX_PATTERN = /^[+−-]?[.,٫]?$/;

/** A number field. Read its value with `parseBoundedQuantity` and the same limits. */
export function QuantityField({
  min = -Infinity,
  max = Infinity,
  style,
  ...fieldProps
}: FieldProps & QuantityLimits) {
  const { t } = useTranslation('fields');
  const { isRtl } = useLanguage();
  const result = parseBoundedQuantity(fieldProps.value, { min, max });
  const errorCode = result.ok ? undefined : result.errorCode;
  const isOutOfRange = errorCode === 'below_min' || errorCode === 'above_max';
  const messageKey = isOutOfRange && Number.isFinite(max - min) ? 'range' : errorCode;
  return (
    <ValidatedField
      keyboardType={min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE}
      parseError={messageKey && t(`quantity.${messageKey}`, { min, max })}
      isIncomplete={
        (errorCode === 'below_min' && min > 0) || NUMBER_PREFIX_PATTERN.test(fieldProps.value)
      }
      style={[isRtl && { textAlign: 'right' }, style]}
      {...fieldProps}
    />
  );
}
