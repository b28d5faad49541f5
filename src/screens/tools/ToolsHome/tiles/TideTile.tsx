import { createRange } from '../../../../domain/arrays';
import type { LocalOutlook } from '../../../../domain/tides/localOutlook';
import { getShortPortName, isModelEstimate } from '../../../../domain/tides/port';
import { predictPresentTide } from '../../../../domain/tides/tideCurve';
import { getZoneDate } from '../../../../domain/timeZones';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TideSparkline } from '../../shared/tides/TideSparkline';
import { LiveTile } from './LiveTile';
import { useEventReading } from './useEventReading';

/** Decorates the tile while no port is near. */
const IDLE_CURVE = {
  startMs: 0,
  stepMs: 1,
  heightsM: createRange(60).map(index => Math.sin(index / 5)),
};

export function TideTile({ outlook, nowMs }: { outlook: LocalOutlook | null; nowMs: number }) {
  const { t } = useTranslation('tools');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const depthUnits = useUnits('depth');
  const formatEventReading = useEventReading(nowMs);
  const { port, highWater } = outlook ?? {};
  const tide = port && predictPresentTide(port, nowMs);

  /** A high water on a later date opens on that date. */
  function openTide() {
    if (!port || !highWater) return navigation.navigate('TidePorts');
    const isToday =
      getZoneDate(highWater.timeMs, port.timeZone) === getZoneDate(nowMs, port.timeZone);
    navigation.navigate('Tide', {
      portId: port.id,
      timeMs: isToday ? undefined : highWater.timeMs,
    });
  }

  return (
    <LiveTile
      title={t('tool.Tide')}
      subject={port && getShortPortName(port, language)}
      reading={
        port &&
        highWater &&
        formatEventReading(highWater.timeMs, port.timeZone, [
          t('highWater', { height: depthUnits.formatText(highWater.heightM, 2) }),
          isModelEstimate(port) && t('estimate'),
        ])
      }
      purpose={t(outlook ? 'noPortNearby' : 'purpose.Tide')}
      renderStrip={size => (
        <TideSparkline curve={tide?.curve ?? IDLE_CURVE} marker={tide?.present} {...size} />
      )}
      onPress={openTide}
    />
  );
}
