import { memo, useDeferredValue, useMemo } from 'react';
import { portCatalog } from '../../../catalog/ports';
import { Grid } from '../../../components/common/Grid';
import type { Position } from '../../../domain/geodesy/position';
import { computeLocalOutlook } from '../../../domain/tides/localOutlook';
import { AnchorTile } from './tiles/AnchorTile';
import { PassageTile } from './tiles/PassageTile';
import { RadarTile } from './tiles/RadarTile';
import { SunTile } from './tiles/SunTile';
import { TideTile } from './tiles/TideTile';
import { WindTile } from './tiles/WindTile';
import type { LocalWeather } from './useLocalWeather';

interface TileGridProps {
  position: Position | null;
  weather: LocalWeather | null;
  nowMs: number;
}

/** Memoized, because the screen renders on each fix. */
export const TileGrid = memo(function TileGrid({ position, weather, nowMs }: TileGridProps) {
  // The first frame loads no ports, astronomy or coastline.
  const isPastFirstFrame = useDeferredValue(true, false);
  const outlook = useMemo(
    () =>
      isPastFirstFrame && position
        ? computeLocalOutlook(portCatalog.listAll(), position, nowMs)
        : null,
    [isPastFirstFrame, position, nowMs],
  );
  return (
    <Grid>
      <TideTile outlook={outlook} nowMs={nowMs} />
      <SunTile outlook={outlook} position={position} nowMs={nowMs} />
      <RadarTile />
      <AnchorTile />
      <PassageTile nowMs={nowMs} />
      <WindTile position={isPastFirstFrame ? position : null} weather={weather} />
    </Grid>
  );
});
