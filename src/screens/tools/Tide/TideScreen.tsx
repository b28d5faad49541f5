import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { portCatalog } from '../../../catalog/ports';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { getItemAt } from '../../../domain/arrays';
import { predictTideWeek } from '../../../domain/tides/tideDay';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { getZoneDate } from '../../../domain/timeZones';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { toggleFavouritePort } from '../../../store/tides/favouritePortsSlice';
import { CycleSection } from './CycleSection';
import { DayStrip } from './DayStrip';
import { SourceSection } from './SourceSection';
import { TideDayPanel } from './TideDayPanel';
import { useTideFormats } from './useTideFormats';
import { WeekSection } from './WeekSection';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

function FavouriteButton({ portId }: { portId: string }) {
  const { t } = useTranslation('tides');
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => state.favouritePorts.includes(portId));
  return (
    <RoundButton
      icon={isFavourite ? 'star' : 'star-outline'}
      variant="header"
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => dispatch(toggleFavouritePort(portId))}
    />
  );
}

export function TideScreen({ route }: StaticScreenProps<{ portId: string }>) {
  const port = portCatalog.getById(route.params.portId);
  const { t } = useTranslation('tides');
  const { getText } = useLanguage();
  const { formatDayOffsets } = useTideFormats(port);
  const scrollRef = useRef<ScrollView>(null);
  const nowMs = Math.floor(useNowMs(REFRESH_INTERVAL_MS) / MINUTE_MS) * MINUTE_MS;
  const todayDate = getZoneDate(nowMs, port.timeZone);
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? todayDate;
  const days = useMemo(() => predictTideWeek(port, date), [port, date]);
  const day = getItemAt(days, 0);

  function showDate(nextDate: string) {
    setSelectedDate(nextDate);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={getText(port, 'name')}
      subtitle={t('portTime', { offset: formatDayOffsets(day) })}
      actions={<FavouriteButton portId={port.id} />}
      scrollRef={scrollRef}
    >
      <DayStrip date={date} todayDate={todayDate} onChange={setSelectedDate} />
      <TideDayPanel
        port={port}
        day={day}
        nowMs={nowMs}
        onShowToday={() => setSelectedDate(undefined)}
      />
      <CycleSection port={port} day={day} />
      <WeekSection port={port} days={days} onSelect={showDate} />
      <SourceSection port={port} />
    </Screen>
  );
}
