import { StyleSheet, View } from 'react-native';
import type { AnchorCircle } from '../../../../domain/anchor/anchorWatch';
import type { TrackPoint } from '../../../../domain/anchor/swingTrack';
import { computeBearingDeg, computeDistanceM } from '../../../../domain/geodesy/greatCircle';
import type { Fix } from '../../../../domain/location/fix';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { MINUTE_MS } from '../../../../domain/time';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../styles/colors';
import { RadiusBadge } from './AlarmCircle';
import { createProjection } from './plotGeometry';
import { PlotGround } from './PlotGround';
import { VesselLayer } from './VesselLayer';

interface SwingPlotProps {
  /** The side of the square plot. */
  size: number;
  circle: AnchorCircle;
  fix: Fix | null;
  track?: TrackPoint[];
  /** With it, the track is labelled with its age. */
  nowMs?: number;
  tone: Tone;
  isStale?: boolean;
}

/** The alarm circle around the anchor, north up, with range rings, the vessel and its track. */
export function SwingPlot({ size, circle, fix, track, nowMs, tone, isStale }: SwingPlotProps) {
  const { lat, lon, radiusM } = circle;
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const distanceM = fix ? computeDistanceM(circle, fix) : 0;
  const projection = createProjection(size, radiusM, distanceM);

  const sentences: string[] = [t('plot', { radius: formatLength(radiusM) })];
  if (fix) {
    const bearing = formatBearing(computeBearingDeg(fix, circle));
    sentences.push(t('plot.vessel', { distance: formatLength(distanceM, radiusM), bearing }));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={sentences.join(' ')}
      style={[styles.plot, { width: size }]}
    >
      <PlotGround
        {...projection}
        radiusM={radiusM}
        tone={tone}
        lat={lat}
        lon={lon}
        track={track}
        nowMs={nowMs && Math.ceil(nowMs / MINUTE_MS) * MINUTE_MS}
      />
      <VesselLayer projection={projection} anchor={circle} fix={fix} isStale={isStale} />
      <RadiusBadge {...projection} radiusM={radiusM} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', alignItems: 'center' },
});
