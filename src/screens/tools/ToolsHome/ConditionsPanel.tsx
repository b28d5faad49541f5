import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../../catalog/ports';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Touchable } from '../../../components/common/Touchable';
import { formatClockOffsets, formatClockTime } from '../../../domain/clockZone';
import type { Position } from '../../../domain/geodesy/position';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { computeLocalOutlook, type LocalOutlook } from '../../../domain/tides/localOutlook';
import { isModelEstimate } from '../../../domain/tides/port';
import { MINUTE_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useCachedWindKn } from './useCachedWindKn';

/** Returns undefined in the first frame, which therefore loads neither ports nor astronomy. */
function useLocalOutlook(position: Position): LocalOutlook | undefined {
  const isPastFirstFrame = useDeferredValue(true, false);
  const nowMs = useNowMs(MINUTE_MS);
  // Rounding to 0.01° avoids a new calculation for each fix.
  const lat = Number(position.lat.toFixed(2));
  const lon = Number(position.lon.toFixed(2));
  return useMemo(
    () =>
      isPastFirstFrame
        ? computeLocalOutlook(portCatalog.listAll(), { lat, lon }, nowMs)
        : undefined,
    [isPastFirstFrame, lat, lon, nowMs],
  );
}

/** The header's readings for `position`. Pressing it opens the tide. */
export function ConditionsPanel({ position }: { position: Position }) {
  const styles = useStyles();
  const { t } = useTranslation(['tools', 'ports', 'seaState']);
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const outlook = useLocalOutlook(position);
  const windKn = useCachedWindKn(position);
  const windFigure = {
    label: t('seaState:forecastWind'),
    ...useUnits('speed').formatParts(windKn, 0),
  };

  function formatTime(timeMs: number | undefined): string {
    if (!outlook || timeMs === undefined) return UNKNOWN_VALUE;
    return formatClockTime(timeMs, outlook.zone);
  }

  function describeSource({ port, highWaterMs, sunsetMs, zone }: LocalOutlook): string {
    const timesMs = [highWaterMs, sunsetMs].filter(timeMs => timeMs !== undefined);
    const portText = port ? getText(port, 'name') : t('noPortNearby');
    const estimateText = port && isModelEstimate(port) && t('ports:modelEstimate');
    return [portText, estimateText, formatClockOffsets(timesMs, zone)].filter(Boolean).join(' · ');
  }

  function openTide() {
    if (outlook?.port) navigation.navigate('Tide', { portId: outlook.port.id });
    else navigation.navigate('TidePorts');
  }

  return (
    <Touchable onPress={openTide} style={styles.panel}>
      <FigureRow
        surface="headerPanel"
        figures={[
          { label: t('nextHighWater'), value: formatTime(outlook?.highWaterMs) },
          { label: t('sunset'), value: formatTime(outlook?.sunsetMs) },
          ...(windKn === null ? [] : [windFigure]),
        ]}
      />
      <AppText variant="micro" color="onHeaderMuted" isCentered isCompact style={styles.source}>
        {outlook ? describeSource(outlook) : t('calculating')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { borderRadius: RADIUS.md, backgroundColor: colors.headerPanel },
  source: { margin: SPACING.sm, marginTop: -SPACING.sm },
}));
