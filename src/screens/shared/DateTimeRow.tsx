import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { LeftToRight } from '../../components/common/LeftToRight';
import { ListRow } from '../../components/common/ListRow';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import type { DateTimePickerProps } from '../../services/dateTimePicker/DateTimePickerProps';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'label' | 'onChange'
> {
  /** Shown after the value, such as "UTC+4". */
  zoneLabel?: string;
}

/** A row of a `ListGroup` that shows a date or a time and opens the platform's picker. */
export function DateTimeRow({ zoneLabel, ...pickerProps }: DateTimeRowProps) {
  const { mode, value, label } = pickerProps;
  const { DateTimePicker } = useServices();
  const { language } = useLanguage();
  const isDark = useTheme().name !== 'light';
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDate(value, 'date', language) : value;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        aria-expanded={isOpen}
        leading={<Badge icon={mode === 'date' ? 'calendar' : 'clock-outline'} />}
        title={label}
        subtitle={zoneLabel ? `${valueText} ${zoneLabel}` : valueText}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={togglePicker}
      />
      {isOpen && (
        <LeftToRight style={layout.centered}>
          <DateTimePicker
            {...pickerProps}
            language={language}
            isDark={isDark}
            onClose={() => setIsOpen(false)}
          />
        </LeftToRight>
      )}
    </View>
  );
}
