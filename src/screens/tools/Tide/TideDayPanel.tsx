import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { Pill } from '../../../components/common/Pill';
import { isModelEstimate, type Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { computeTideWorking } from '../../../domain/tides/tideWorking';
import { MINUTE_MS } from '../../../domain/time';
import { containsTime, getZoneTimeMs } from '../../../domain/timeZones';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { ExtremeGrid } from './ExtremeGrid';
import { TideChart } from './TideChart';
import { TideReading } from './TideReading';
import { useTideFormats } from './useTideFormats';
import { WindowFinder } from './WindowFinder';
import { WorkingPanel } from './WorkingPanel';

interface TideDayPanelProps {
  port: Port;
  day: TideDay;
  /** A whole minute. */
  nowMs: number;
  onShowToday(): void;
}

/** Everything that follows the cursor. It starts at the present, or at noon on another date. */
export function TideDayPanel({ port, day, nowMs, onShowToday }: TideDayPanelProps) {
  const { t } = useTranslation(['tides', 'ports']);
  const { formatOffset, formatTime } = useTideFormats(port);
  const [cursorMs, setCursorMs] = useState<number>();
  const timeMs =
    [cursorMs ?? nowMs, nowMs].find(candidateMs => containsTime(day, candidateMs)) ??
    getZoneTimeMs(day.date, '12:00', port.timeZone);
  const working = useMemo(() => computeTideWorking(port, timeMs), [port, timeMs]);
  // The list of terms renders at a lower priority, so that it does not slow a drag.
  const deferredWorking = useDeferredValue(working);

  const moveCursor = useCallback(
    (targetMs: number) => {
      const roundedMs = Math.round(targetMs / MINUTE_MS) * MINUTE_MS;
      setCursorMs(Math.min(Math.max(roundedMs, day.startMs), day.endMs - MINUTE_MS));
    },
    [day],
  );

  function showPresent() {
    setCursorMs(undefined);
    onShowToday();
  }

  return (
    <>
      <TideReading port={port} date={day.date} timeMs={timeMs} working={working} />
      <TideChart
        port={port}
        day={day}
        cursor={{ timeMs, heightM: working.heightM }}
        onMoveCursor={moveCursor}
      />
      <View style={[layout.tightRow, styles.statusRow]}>
        <View style={[layout.fill, layout.wrappedRow]}>
          {isModelEstimate(port) && <Pill tone="warning" label={t('ports:modelEstimate')} />}
          <Pill tone="neutral" label={t(`stage.${day.cycle.stage}`)} />
        </View>
        {timeMs === nowMs ? (
          <Pill tone="success" icon="clock-outline" label={t('now')} />
        ) : (
          <Pill icon="restore" label={t('showNow')} onPress={showPresent} />
        )}
      </View>
      <ExtremeGrid port={port} extremes={day.extremes} onSelect={moveCursor} />
      <ListGroup>
        <DateTimeRow
          mode="time"
          label={t('chosenTime')}
          value={formatTime(timeMs)}
          zoneLabel={formatOffset(timeMs)}
          onChange={time => moveCursor(getZoneTimeMs(day.date, time, port.timeZone))}
        />
        <Disclosure
          leading={<Badge icon="sigma" />}
          title={t('working.title')}
          subtitle={t('working.subtitle')}
        >
          <WorkingPanel port={port} working={deferredWorking} />
        </Disclosure>
        <WindowFinder port={port} day={day} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a pressable pill, so that the layout does not jump when a drag starts.
  statusRow: { minHeight: 40, marginVertical: -SPACING.xs },
});
