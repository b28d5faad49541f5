import NativeDateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './DateTimePickerProps';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Arabic keeps Western digits and the Gregorian calendar, like the rest of the app. */
const IOS_LOCALES = { en: 'en_GB', ar: 'ar@numbers=latn;calendar=gregorian' };

const IS_INLINE = Platform.OS === 'ios';

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, label, language, isDark } = props;

  // The Android dialog resets to `value` whenever the identity of a callback changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      if (!IS_INLINE) latestProps.current.onClose();
      latestProps.current.onChange(dayjs(date).format(VALUE_FORMATS[mode]));
    },
    [mode],
  );

  return (
    <NativeDateTimePicker
      mode={mode}
      value={dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate()}
      display={IS_INLINE ? 'spinner' : 'default'}
      is24Hour
      locale={IOS_LOCALES[language]}
      themeVariant={isDark ? 'dark' : 'light'}
      aria-label={label}
      onDismiss={handleDismiss}
      onValueChange={handleValueChange}
    />
  );
}
