import type { Language } from '../../domain/language';

/** The platform's date or time picker. It is open while mounted: a dialog, or inline on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, by `mode`. It has no zone; the caller decides which one it is in. */
  value: string;
  label: string;
  language: Language;
  isDark: boolean;
  onChange(value: string): void;
  /** Called when a dialog closes itself. The caller then unmounts the picker. */
  onClose(): void;
}
