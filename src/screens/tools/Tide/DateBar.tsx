import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Notice } from '../../../components/common/Notice';
import { Pill } from '../../../components/common/Pill';
import type { Port } from '../../../domain/tides/port';
import { isDatePredictable, TIDE_YEAR_LIMITS } from '../../../domain/tides/tideDay';
import { getZoneDate } from '../../../domain/timeZones';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { useTideFormats } from '../shared/tides/useTideFormats';
import { useSelectedTime } from './TideSelection';

interface DateBarProps {
  port: Port;
  onSelectDate(date: string): void;
  onShowPresent(): void;
}

/** The selected date and time in the port's zone, with the calendar. */
export function DateBar({ port, onSelectDate, onShowPresent }: DateBarProps) {
  const { t } = useTranslation('tides');
  const { timeMs, nowMs } = useSelectedTime();
  const { DateTimePicker } = useServices();
  const { language } = useLanguage();
  const { formatOffset, formatTime } = useTideFormats(port);
  const isDark = useTheme().name !== 'light';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isDateRefused, setIsDateRefused] = useState(false);
  const date = getZoneDate(timeMs, port.timeZone);

  function selectDate(nextDate: string) {
    const isPredictable = isDatePredictable(nextDate);
    setIsDateRefused(!isPredictable);
    if (isPredictable) onSelectDate(nextDate);
  }

  return (
    <>
      <View style={[layout.tightRow, styles.row]}>
        <AppText variant="label" isCompact style={layout.fill}>
          {`${formatDate(date, 'date', language)} · ${formatTime(timeMs)} ${formatOffset(timeMs)}`}
        </AppText>
        {timeMs !== nowMs && <Pill icon="restore" label={t('now')} onPress={onShowPresent} />}
        <IconButton
          icon={isPickerOpen ? 'chevron-up' : 'calendar'}
          label={t('chooseDate')}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </View>
      {isPickerOpen && (
        <LeftToRight style={layout.centered}>
          <DateTimePicker
            mode="date"
            value={date}
            label={t('date')}
            language={language}
            isDark={isDark}
            onChange={selectDate}
            onClose={() => setIsPickerOpen(false)}
          />
        </LeftToRight>
      )}
      {isDateRefused && <Notice tone="warning" title={t('dateOutOfRange', TIDE_YEAR_LIMITS)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.sm, marginEnd: -SPACING.sm },
});
