import { useCallback, useMemo, useState } from 'react';
import type { View } from 'react-native';
import type { Rect } from '../domain/map/viewport';

/** Records where each `MapObstacle` covers the map, in the map's own coordinates. */
export function useMapObstacles() {
  const [mapView, attachMap] = useState<View | null>(null);
  const [rectsById, setRectsById] = useState<Record<string, Rect | undefined>>({});

  const setRect = useCallback((id: string, rect: Rect | undefined) => {
    setRectsById(previous =>
      JSON.stringify(previous[id]) === JSON.stringify(rect)
        ? previous
        : { ...previous, [id]: rect },
    );
  }, []);

  const rects = useMemo(
    () => Object.values(rectsById).filter(rect => rect !== undefined),
    [rectsById],
  );
  return { mapView, attachMap, rects, setRect };
}
