import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import type { Position } from '../../../domain/geodesy/position';
import { getPreloadBounds } from '../../../domain/map/viewport';
import { createWindField } from '../../../domain/wind/windField';
import { createWindRaster } from '../../../domain/wind/windRaster';
import type { WindGrids } from '../../../hooks/feeds/useWindGrids';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import { SpeedLayer } from '../../../map/wind/SpeedLayer';
import { WIND_MAP_PALETTES } from '../../../styles/windColors';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { LocatedMap } from '../../shared/map/LocatedMap';
import { SourceRow } from '../../shared/map/SourceRow';
import { useLocatedCamera } from '../../shared/map/useLocatedCamera';
import { TimelineControl } from './TimelineControl';
import { useWindTimeline } from './useWindTimeline';
import { WindLegend } from './WindLegend';
import { WindReadout } from './WindReadout';

const INITIAL_RADIUS_DEG = 4.5;

export function WindMap({ title, data }: { title: string; data: WindGrids }) {
  const { t } = useTranslation('wind');
  const isActive = useIsScreenActive();
  const isMotionReduced = useIsMotionReduced();
  const [prefersBarbs, setPrefersBarbs] = useState(false);
  const [selection, setSelection] = useState<Position | null>(null);
  const { own, camera } = useLocatedCamera(INITIAL_RADIUS_DEG);
  const { coarseViewport } = camera;
  const timeline = useWindTimeline(data.grids);
  const { timeMs } = timeline;

  const field = useMemo(() => createWindField(data.grids, timeMs), [data.grids, timeMs]);
  const raster = useMemo(
    () => coarseViewport && createWindRaster(field, getPreloadBounds(coarseViewport)),
    [coarseViewport, field],
  );
  const hasBarbs = isMotionReduced || prefersBarbs;

  return (
    <LocatedMap
      title={title}
      own={own}
      camera={camera}
      description={t(hasBarbs ? 'description.barbs' : 'description.particles')}
      palettes={WIND_MAP_PALETTES}
      selection={selection}
      onSelect={setSelection}
      underlay={raster && <SpeedLayer raster={raster} />}
      buttons={
        !isMotionReduced && (
          <RoundButton
            icon={hasBarbs ? 'weather-windy' : 'windsock'}
            label={t(hasBarbs ? 'showParticles' : 'showBarbs')}
            onPress={() => setPrefersBarbs(!prefersBarbs)}
          />
        )
      }
      panel={
        <>
          <WindReadout field={field} position={selection ?? own.position} />
          <TimelineControl timeline={timeline} />
          <WindLegend hasBarbs={hasBarbs} />
          <SourceRow attribution={data.attribution}>
            <DataAgeLabel data={data} />
          </SourceRow>
        </>
      }
    >
      {raster && hasBarbs && <BarbLayer raster={raster} />}
      {raster && !hasBarbs && <ParticleLayer raster={raster} isRunning={isActive} />}
    </LocatedMap>
  );
}
