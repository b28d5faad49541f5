import { useState } from 'react';
import { useHeaderInset } from '../../../components/frame/pane';
import type { Position } from '../../../domain/geodesy/position';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useMapCamera } from '../../../map/useMapCamera';

export type LocatedCamera = ReturnType<typeof useLocatedCamera>;

/** Returns the ship's position, and a camera that opens on `radiusDeg` around its first value. */
export function useLocatedCamera(radiusDeg: number) {
  const own = useOwnPosition();
  const [initialArea, setInitialArea] = useState<Position[]>([]);
  if (own.position && initialArea.length === 0) {
    const { lat, lon } = own.position;
    setInitialArea([
      { lat, lon: lon - radiusDeg },
      { lat, lon: lon + radiusDeg },
    ]);
  }
  return { own, camera: useMapCamera(initialArea, useHeaderInset()) };
}
