import { useMemo } from 'react';
import { ROUTE_PALETTES } from '../../styles/routeColors';
import { useTheme } from '../../styles/theme';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import { createOwnShipScene, drawOwnShipScene, type OwnShip } from './ownShipScene';

export function OwnShipLayer({ lat, lon, cogDeg, accuracyM, isUncertain }: OwnShip) {
  const { skia } = useMapContext();
  const palette = ROUTE_PALETTES[useTheme().name];
  const scene = useMemo(
    () => createOwnShipScene(skia, { lat, lon, cogDeg, accuracyM, isUncertain }, palette),
    [accuracyM, cogDeg, isUncertain, lat, lon, palette, skia],
  );
  useMapLayer('ship', scene, drawOwnShipScene);
  return null;
}
