import type { StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { portCatalog } from '../../../catalog/ports';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { createRange } from '../../../domain/arrays';
import { getShortPortName, isModelEstimate } from '../../../domain/tides/port';
import { getMonthTideDay, isDatePredictable } from '../../../domain/tides/tideDay';
import { DAYS_PER_WEEK } from '../../../domain/time';
import { getZoneDate } from '../../../domain/timeZones';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useMinuteMs } from '../shared/useMinuteMs';
import { DayRow } from './DayRow';
import { ShareMonthButton } from './ShareMonthButton';

function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

/** The route's `month` is YYYY-MM. */
export function TideMonthScreen({ route }: StaticScreenProps<{ portId: string; month: string }>) {
  const port = portCatalog.getById(route.params.portId);
  const { t } = useTranslation(['tides', 'ports']);
  const { language } = useLanguage();
  const [month, setMonth] = useState(route.params.month);
  const todayDate = getZoneDate(useMinuteMs(), port.timeZone);
  const getTideDay = (dayIndex: number) => getMonthTideDay(port, month, dayIndex);
  const dayIndexes = createRange(dayjs(month).daysInMonth());
  const notes = [
    t(port.isDatumComputed ? 'heightsAboveComputedDatum' : 'heightsAboveDatum', {
      datum: port.datum,
    }),
    isModelEstimate(port) && t('ports:modelEstimate'),
  ];

  function renderStepButton(monthCount: -1 | 1) {
    const targetMonth = addMonths(month, monthCount);
    return (
      <IconButton
        icon={monthCount < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(monthCount < 0 ? 'month.previous' : 'month.next')}
        isRepeatable
        isDisabled={!isDatePredictable(targetMonth)}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  return (
    <Screen
      title={getShortPortName(port, language)}
      isScrollable={false}
      headerContent={
        <View style={layout.tightRow}>
          {renderStepButton(-1)}
          <View style={layout.fill}>
            <AppText role="heading" variant="subheading" isCentered isCompact>
              {formatDate(month, 'monthYear', language)}
            </AppText>
            <AppText variant="micro" color="muted" isCentered isCompact>
              {notes.filter(Boolean).join('\n')}
            </AppText>
          </View>
          {renderStepButton(1)}
        </View>
      }
      footer={
        <ShareMonthButton port={port} month={month} listDays={() => dayIndexes.map(getTideDay)} />
      }
    >
      <ScreenList
        data={dayIndexes}
        initialNumToRender={DAYS_PER_WEEK}
        maxToRenderPerBatch={1}
        windowSize={3}
        filterKey={month}
        keyExtractor={String}
        renderItem={({ item: dayIndex }) => (
          <DayRow port={port} day={getTideDay(dayIndex)} todayDate={todayDate} />
        )}
      />
    </Screen>
  );
}
