import { useMemo, useState } from 'react';
import { useHeaderInset } from '../../../components/frame/pane';
import type { Position } from '../../../domain/geodesy/position';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useCameraFit, useMapCamera } from '../../../map/useMapCamera';

/** Returns a camera that opens on `radiusDeg` around the ship's first position, and the ends of that area. */
export function useLocatedCamera(radiusDeg: number) {
  const [initialPosition, setInitialPosition] = useState<Position | null>(null);
  const position = useOwnPositionSelector(own => initialPosition ?? own.position);
  if (position && !initialPosition) setInitialPosition(position);
  const area = useMemo(
    () =>
      position
        ? [-radiusDeg, radiusDeg].map(offsetDeg => ({
            lat: position.lat,
            lon: position.lon + offsetDeg,
          }))
        : [],
    [position, radiusDeg],
  );
  const camera = useMapCamera();
  useCameraFit(camera, area, useHeaderInset());
  return { camera, initialArea: area };
}
