import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { getZoneTimeMs } from '../../../domain/timeZones';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { useTideFormats } from '../shared/tides/useTideFormats';
import { ExtremeGrid } from './ExtremeGrid';
import { WindowFinder } from './WindowFinder';
import { WorkingPanel } from './WorkingPanel';

interface TideDetailsProps {
  port: Port;
  day: TideDay;
  timeMs: number;
  onSelectTime(timeMs: number): void;
}

/** The selected time's working, and the selected day's table and windows. */
export function TideDetails({ port, day, timeMs, onSelectTime }: TideDetailsProps) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const { formatOffset, formatTime } = useTideFormats(port);
  const month = dayjs(day.date).format('YYYY-MM');
  return (
    <>
      <ListGroup>
        <Disclosure
          leading={<Badge icon="sigma" />}
          title={t('working.title')}
          subtitle={t('working.subtitle')}
        >
          <WorkingPanel port={port} timeMs={timeMs} />
        </Disclosure>
      </ListGroup>
      <ExtremeGrid port={port} extremes={day.extremes} onSelect={onSelectTime} />
      <ListGroup>
        <ListRow
          leading={<Badge icon="calendar-month-outline" />}
          title={t('month.title')}
          subtitle={formatDate(month, 'monthYear', language)}
          onPress={() => navigation.navigate('TideMonth', { portId: port.id, month })}
        />
        <DateTimeRow
          mode="time"
          label={t('chosenTime')}
          value={formatTime(timeMs)}
          zoneLabel={formatOffset(timeMs)}
          onChange={time => onSelectTime(getZoneTimeMs(day.date, time, port.timeZone))}
        />
        <WindowFinder port={port} day={day} />
      </ListGroup>
    </>
  );
}
