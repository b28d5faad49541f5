import { Badge } from '../../../components/common/Badge';
import { BlockList } from '../../../components/common/BlockList';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { useHasSidePanel } from '../../../components/frame/pane';
import type { Port } from '../../../domain/tides/port';
import { getZoneTimeMs } from '../../../domain/timeZones';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { useTideFormats } from '../shared/tides/useTideFormats';
import { CycleBar } from './CycleBar';
import { CycleSection } from './CycleSection';
import { DateBar } from './DateBar';
import { ExtremeGrid } from './ExtremeGrid';
import { SourceSection } from './SourceSection';
import { useSelectedDay, useSelectedTime } from './TideSelection';
import { WeekStrip } from './WeekStrip';
import { WindowFinder } from './WindowFinder';
import { WorkingPanel } from './WorkingPanel';

/** In a sheet, a section's height includes its share of the picture above it. */
const SECTION_HEIGHTS = { sheet: 212, sidePanel: 100 };

function TimeRow({ port }: { port: Port }) {
  const { t } = useTranslation('tides');
  const { day, selectTime } = useSelectedDay();
  const { timeMs } = useSelectedTime();
  const { formatOffset, formatTime } = useTideFormats(port);
  return (
    <DateTimeRow
      mode="time"
      label={t('chosenTime')}
      value={formatTime(timeMs)}
      zoneLabel={formatOffset(timeMs)}
      onChange={time => selectTime(getZoneTimeMs(day.date, time, port.timeZone))}
    />
  );
}

/** The sheet: the week, the selected time's working, and the selected day's table and windows. */
export function TideDetails({ port }: { port: Port }) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const hasSidePanel = useHasSidePanel();
  const { day, todayDate, weekDays, selectTime } = useSelectedDay();

  function selectDate(date: string) {
    selectTime(date === todayDate ? undefined : getZoneTimeMs(date, '12:00', port.timeZone));
  }

  return (
    <BlockList blockHeight={hasSidePanel ? SECTION_HEIGHTS.sidePanel : SECTION_HEIGHTS.sheet}>
      <DateBar port={port} onSelectDate={selectDate} onShowPresent={() => selectTime(undefined)} />
      <WeekStrip days={weekDays} date={day.date} todayDate={todayDate} onSelect={selectDate} />
      <CycleBar port={port} cycle={day.cycle} />
      <ListGroup>
        <Disclosure
          leading={<Badge icon="sigma" />}
          title={t('working.title')}
          subtitle={t('working.subtitle')}
        >
          <WorkingPanel port={port} />
        </Disclosure>
      </ListGroup>
      <ExtremeGrid port={port} extremes={day.extremes} onSelect={selectTime} />
      <ListGroup>
        <ListRow
          leading={<Badge icon="calendar-month-outline" />}
          title={t('month.title')}
          subtitle={formatDate(day.date, 'monthYear', language)}
          onPress={() => navigation.navigate('TideMonth', { portId: port.id, date: day.date })}
        />
        <TimeRow port={port} />
        <Disclosure leading={<Badge icon="waves-arrow-up" />} title={t('windows.title')}>
          <WindowFinder port={port} day={day} />
        </Disclosure>
      </ListGroup>
      <CycleSection port={port} day={day} />
      <SourceSection port={port} />
    </BlockList>
  );
}
