import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../../catalog/ports';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { getItemAt } from '../../../domain/arrays';
import type { Port } from '../../../domain/tides/port';
import { predictTideDays } from '../../../domain/tides/tideDay';
import { countDaysBetween } from '../../../domain/time';
import { addDaysToDate, getZoneDate, getZoneTimeMs } from '../../../domain/timeZones';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { toggleFavouritePort } from '../../../store/tides/favouritePortsSlice';
import { useMinuteMs } from '../shared/useMinuteMs';
import { CycleBar } from './CycleBar';
import { CycleSection } from './CycleSection';
import { DateBar } from './DateBar';
import { SCENE_DAY_COUNTS } from './scene/sceneScale';
import { TideScene } from './scene/TideScene';
import { SourceSection } from './SourceSection';
import { TideDetails } from './TideDetails';
import { WeekStrip } from './WeekStrip';

const WEEK_DAY_COUNT = 7;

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

/** Predicts the week that contains `date`, and the scene's days around it. Weeks count from yesterday. */
function useTideWeek(port: Port, date: string, todayDate: string) {
  const weekIndex = Math.floor((countDaysBetween(todayDate, date) + 1) / WEEK_DAY_COUNT);
  const firstDate = addDaysToDate(todayDate, weekIndex * WEEK_DAY_COUNT - 1);
  return useMemo(() => {
    const { before, after } = SCENE_DAY_COUNTS;
    const sceneDays = predictTideDays(
      port,
      addDaysToDate(firstDate, -before),
      before + WEEK_DAY_COUNT + after,
    );
    return { sceneDays, weekDays: sceneDays.slice(before, -after) };
  }, [port, firstDate]);
}

function PortTide({ port, initialTimeMs }: { port: Port; initialTimeMs: number | undefined }) {
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const nowMs = useMinuteMs();
  // Undefined follows the present.
  const [selectedMs, setSelectedMs] = useState(initialTimeMs);
  const timeMs = selectedMs ?? nowMs;
  const date = getZoneDate(timeMs, port.timeZone);
  const todayDate = getZoneDate(nowMs, port.timeZone);
  const { sceneDays, weekDays } = useTideWeek(port, date, todayDate);
  const dayIndex = sceneDays.findIndex(sceneDay => sceneDay.date === date);
  const day = getItemAt(sceneDays, dayIndex);

  const selectDate = useCallback(
    (nextDate: string) => {
      setSelectedMs(
        nextDate === todayDate ? undefined : getZoneTimeMs(nextDate, '12:00', port.timeZone),
      );
    },
    [port, todayDate],
  );

  return (
    <InstrumentScreen
      title={getText(port, 'name')}
      onPressTitle={() => navigation.popTo('TidePorts')}
      actions={<FavouriteButton portId={port.id} />}
      restingFraction={0.36}
      renderPicture={area => (
        <TideScene
          {...{ area, port, dayIndex, timeMs, nowMs }}
          days={sceneDays}
          onSelectTime={setSelectedMs}
        />
      )}
    >
      <DateBar
        port={port}
        timeMs={timeMs}
        onSelectDate={selectDate}
        onShowPresent={timeMs === nowMs ? undefined : () => setSelectedMs(undefined)}
      />
      <WeekStrip days={weekDays} date={date} todayDate={todayDate} onSelect={selectDate} />
      <CycleBar port={port} cycle={day.cycle} />
      <TideDetails port={port} day={day} timeMs={timeMs} onSelectTime={setSelectedMs} />
      <CycleSection port={port} day={day} />
      <SourceSection port={port} />
    </InstrumentScreen>
  );
}

/** Opens at the route's `timeMs`, or else at the present. */
export function TideScreen({ route }: StaticScreenProps<{ portId: string; timeMs?: number }>) {
  const { portId, timeMs } = route.params;
  return (
    <PortTide
      key={`${portId} ${timeMs}`}
      port={portCatalog.getById(portId)}
      initialTimeMs={timeMs}
    />
  );
}
