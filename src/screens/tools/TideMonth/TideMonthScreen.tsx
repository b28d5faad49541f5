import type { StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { portCatalog } from '../../../catalog/ports';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { createRange } from '../../../domain/arrays';
import { getShortPortName } from '../../../domain/tides/port';
import { getMonthTideDay, isDatePredictable } from '../../../domain/tides/tideDay';
import { getZoneDate } from '../../../domain/timeZones';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useHeightNotes } from '../shared/tides/useTideFormats';
import { useMinuteMs } from '../shared/useMinuteMs';
import { DayRow } from './DayRow';
import { ShareMonthButton } from './ShareMonthButton';

/** With its share of the header and the footer. */
const ROW_HEIGHT = 121;

function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

/** Lists the month from the route's `date` (YYYY-MM-DD), below a button for its earlier days. */
export function TideMonthScreen({ route }: StaticScreenProps<{ portId: string; date: string }>) {
  const port = portCatalog.getById(route.params.portId);
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const [firstDate, setFirstDate] = useState(route.params.date);
  const month = dayjs(firstDate).format('YYYY-MM');
  const firstDayIndex = dayjs(firstDate).date() - 1;
  const scrollRef = useRef<ScrollView>(null);
  const todayDate = getZoneDate(useMinuteMs(), port.timeZone);
  const getTideDay = (dayIndex: number) => getMonthTideDay(port, month, dayIndex);
  const dayIndexes = createRange(dayjs(month).daysInMonth());
  const notes = useHeightNotes(port);

  function showWholeMonth(targetMonth: string) {
    setFirstDate(`${targetMonth}-01`);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function renderStepButton(monthCount: -1 | 1) {
    const targetMonth = addMonths(month, monthCount);
    return (
      <IconButton
        icon={monthCount < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(monthCount < 0 ? 'month.previous' : 'month.next')}
        isRepeatable
        isDisabled={!isDatePredictable(targetMonth)}
        onPress={() => showWholeMonth(targetMonth)}
      />
    );
  }

  return (
    <Screen
      title={getShortPortName(port, language)}
      scrollRef={scrollRef}
      headerContent={
        <View style={layout.tightRow}>
          {renderStepButton(-1)}
          <View style={layout.fill}>
            <AppText role="heading" variant="subheading" isCentered isCompact>
              {formatDate(month, 'monthYear', language)}
            </AppText>
            <AppText variant="micro" color="muted" isCentered isCompact>
              {notes.join('\n')}
            </AppText>
          </View>
          {renderStepButton(1)}
        </View>
      }
      footer={
        <ShareMonthButton port={port} month={month} listDays={() => dayIndexes.map(getTideDay)} />
      }
    >
      <View style={layout.tightColumn}>
        {firstDayIndex > 0 && (
          <Button
            variant="text"
            icon="chevron-up"
            label={t('month.earlierDays')}
            onPress={() => showWholeMonth(month)}
          />
        )}
        <BlockList key={firstDate} blockHeight={ROW_HEIGHT}>
          {dayIndexes.slice(firstDayIndex).map(dayIndex => (
            <DayRow key={dayIndex} {...{ port, month, dayIndex, todayDate }} />
          ))}
        </BlockList>
      </View>
    </Screen>
  );
}
