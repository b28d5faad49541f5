import type { DateTimePickerProps } from '../../src/services/dateTimePicker/DateTimePickerProps';

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  isDark,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{ padding: 12, fontSize: 16, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
