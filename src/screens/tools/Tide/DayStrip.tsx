import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Notice } from '../../../components/common/Notice';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { createRange } from '../../../domain/arrays';
import { isDatePredictable, TIDE_YEAR_LIMITS } from '../../../domain/tides/tideDay';
import { countDaysBetween } from '../../../domain/time';
import { addDaysToDate } from '../../../domain/timeZones';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';

const NARROW_SCREEN_WIDTH = 360;

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  onSelect(date: string): void;
}

function DayButton({ date, isSelected, onSelect }: DayButtonProps) {
  const styles = useStyles();
  const { language } = useLanguage();
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'weekdayDate', language)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[layout.fill, layout.centered, styles.button, isSelected && styles.selected]}
    >
      <AppText
        variant="micro"
        color={isSelected ? 'onPrimary' : 'muted'}
        numberOfLines={1}
        isCompact
      >
        {formatDate(date, 'weekday', language)}
      </AppText>
      <AppText variant="subheading" color={isSelected ? 'onPrimary' : 'text'} isCompact>
        {dayjs(date).format('D')}
      </AppText>
    </Touchable>
  );
}

interface DayStripProps {
  date: string;
  todayDate: string;
  onChange(date: string): void;
}

/** Consecutive dates, from today or around a more distant `date`, and the calendar. */
export function DayStrip({ date, todayDate, onChange }: DayStripProps) {
  const styles = useStyles();
  const { t } = useTranslation('tides');
  const { DateTimePicker } = useServices();
  const { language } = useLanguage();
  const isDark = useTheme().name !== 'light';
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const dayCount = useIsTextLarge() || isNarrow ? 4 : 5;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isDateRefused, setIsDateRefused] = useState(false);
  const dayIndex = countDaysBetween(todayDate, date);
  const firstDate = dayIndex >= 0 && dayIndex < dayCount ? todayDate : addDaysToDate(date, -2);
  const dates = createRange(dayCount).map(index => addDaysToDate(firstDate, index));

  function selectDate(nextDate: string) {
    const isPredictable = isDatePredictable(nextDate);
    setIsDateRefused(!isPredictable);
    if (isPredictable) onChange(nextDate);
  }

  return (
    <>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('day')} style={[layout.fill, styles.row]}>
          {dates.map(option => (
            <DayButton
              key={option}
              date={option}
              isSelected={option === date}
              onSelect={selectDate}
            />
          ))}
        </View>
        <Touchable
          aria-label={t('chooseDate')}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={[layout.centered, styles.button]}
        >
          <Icon name={isPickerOpen ? 'chevron-up' : 'calendar'} />
        </Touchable>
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

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
}));
