import { createContext, use, useState, type ReactNode } from 'react';
import { getItemAt } from '../../../domain/arrays';
import type { Port } from '../../../domain/tides/port';
import { getTideDays, type TideDay } from '../../../domain/tides/tideDay';
import { countDaysBetween, DAYS_PER_WEEK } from '../../../domain/time';
import { addDaysToDate, getZoneDate } from '../../../domain/timeZones';
import { useMinuteMs } from '../shared/useMinuteMs';
import { SCENE_DAY_COUNTS } from './scene/sceneScale';

interface SelectedDay {
  day: TideDay;
  todayDate: string;
  /** The week that contains `day`. */
  weekDays: TideDay[];
  /** `weekDays`, with `SCENE_DAY_COUNTS` around them. */
  sceneDays: TideDay[];
  /** Undefined follows the present. */
  selectTime(timeMs: number | undefined): void;
}

const DayContext = createContext<SelectedDay | null>(null);
const TimeContext = createContext({ timeMs: 0, nowMs: 0 });

/** Weeks count from yesterday. */
function useTideWeek(port: Port, date: string, todayDate: string) {
  const weekIndex = Math.floor((countDaysBetween(todayDate, date) + 1) / DAYS_PER_WEEK);
  const firstDate = addDaysToDate(todayDate, weekIndex * DAYS_PER_WEEK - 1);
  const { before, after } = SCENE_DAY_COUNTS;
  const dayCount = before + DAYS_PER_WEEK + after;
  const sceneDays = getTideDays(port, addDaysToDate(firstDate, -before), dayCount);
  return { sceneDays, weekDays: sceneDays.slice(before, -after) };
}

interface TideSelectionProps {
  port: Port;
  initialTimeMs: number | undefined;
  children: ReactNode;
}

/** Holds the selected time. A change within a day renders only the callers of `useSelectedTime`. */
export function TideSelection({ port, initialTimeMs, children }: TideSelectionProps) {
  const nowMs = useMinuteMs();
  const [timeMs = nowMs, selectTime] = useState(initialTimeMs);
  const date = getZoneDate(timeMs, port.timeZone);
  const todayDate = getZoneDate(nowMs, port.timeZone);
  const week = useTideWeek(port, date, todayDate);
  const dayIndex = week.weekDays.findIndex(day => day.date === date);
  const selectedDay = { ...week, day: getItemAt(week.weekDays, dayIndex), todayDate, selectTime };
  return (
    <DayContext value={selectedDay}>
      <TimeContext value={{ timeMs, nowMs }}>{children}</TimeContext>
    </DayContext>
  );
}

export function useSelectedDay(): SelectedDay {
  const selectedDay = use(DayContext);
  if (!selectedDay) throw new Error('useSelectedDay must be called inside a TideSelection');
  return selectedDay;
}

export function useSelectedTime() {
  return use(TimeContext);
}
