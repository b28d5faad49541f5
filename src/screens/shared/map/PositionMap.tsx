import { useMemo } from 'react';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition } from '../../../domain/map/mercator';
import { MarkerLayer } from '../../../map/MarkerLayer';
import { AppMap, type AppMapProps } from './AppMap';
import { useChartedPosition } from './useChartedPosition';

interface PositionMapProps extends AppMapProps {
  /** The tapped position. */
  selection: Position | null;
}

/** The map with markers at the ship and at `selection`. */
export function PositionMap({ selection, markerPoints, children, ...mapProps }: PositionMapProps) {
  const ownPosition = useChartedPosition();
  const allMarkerPoints = useMemo(() => {
    const positions = [ownPosition, selection].filter(position => position !== null);
    return [...(markerPoints ?? []), ...positions.map(projectPosition)];
  }, [markerPoints, ownPosition, selection]);
  return (
    <AppMap markerPoints={allMarkerPoints} {...mapProps}>
      {children}
      {ownPosition && <MarkerLayer kind="ownPosition" position={ownPosition} />}
      {selection && <MarkerLayer kind="selection" position={selection} />}
    </AppMap>
  );
}
