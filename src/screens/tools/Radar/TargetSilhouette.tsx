import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getShipType, type ShipType } from '../../../domain/nmea/aisCodes';
import { isBeacon, type TrackedTarget } from '../../../domain/radar/target';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import { STALE_OPACITY, type TargetColorName } from './targetStyles';

const CANVAS = { width: 44, height: 28 };

const SILHOUETTE_PATHS = {
  cargo:
    'M1 18h35l7-2-5 9H3zM4 17V9h2V5h2v4h2v8zM12 17v-6h6v6zM19 17V9h6v8zM26 17v-6h6v6zM35 16v-6h1v6z',
  tanker: 'M1 19h35l7-2-4 8H3zM4 18V9h2V5h2v4h3v9zM13 18v-2h9v-6h1v6h11v2zM37 17v-6h1v6z',
  passenger: 'M1 19h34l8-2-6 8H3zM4 18v-3h29l2 3zM7 14v-3h21l3 3zM12 10l1-5h4l1 5zM23 10V6h1v4z',
  workboat: 'M4 19h19l3-2 15-2-5 10H7zM21 17v-6h2V8h3V2h1v6h4l2 7zM14 18v-7h3v7z',
  boat: 'M6 18h24l9-3-6 10H9zM11 17v-6h8l2 6zM25 17V4h1v13z',
  sailing: 'M9 21h27l-5 4H12zM21 2v18H11zM23 4l10 16H23z',
  unknown: 'M4 18h29l8-2-6 9H7zM13 17v-5h12l3 5z',
  aid: 'M14 22h16l-2 4H16zM18 21l3-11h2l3 11zM22 1l4 4-4 4-4-4z',
  beacon:
    'M10 14a12 12 0 1 0 24 0a12 12 0 1 0-24 0M12 14a10 10 0 1 0 20 0a10 10 0 1 0-20 0' +
    'M22 12.5l6-6 1.5 1.5-6 6 6 6-1.5 1.5-6-6-6 6-1.5-1.5 6-6-6-6 1.5-1.5z',
};

export type SilhouetteName = keyof typeof SILHOUETTE_PATHS;

const SILHOUETTES_BY_SHIP_TYPE: Partial<Record<ShipType, SilhouetteName>> = {
  cargo: 'cargo',
  tanker: 'tanker',
  passenger: 'passenger',
  highSpeed: 'passenger',
  fishing: 'boat',
  pleasure: 'boat',
  sailing: 'sailing',
};

export function getSilhouetteName(target: TrackedTarget): SilhouetteName {
  if (isBeacon(target)) return 'beacon';
  if (target.risk === 'aid') return 'aid';
  const shipType = getShipType(target.report);
  return shipType ? (SILHOUETTES_BY_SHIP_TYPE[shipType] ?? 'workboat') : 'unknown';
}

interface TargetSilhouetteProps {
  name: SilhouetteName;
  colorName: TargetColorName;
  width?: number;
  isStale?: boolean;
}

export const TargetSilhouette = memo(function TargetSilhouette({
  name,
  colorName,
  width = CANVAS.width,
  isStale,
}: TargetSilhouetteProps) {
  const color = RADAR_COLORS[useTheme().name][colorName];
  const height = (width * CANVAS.height) / CANVAS.width;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
      <Path
        d={SILHOUETTE_PATHS[name]}
        fill={color}
        fillOpacity={isStale ? STALE_OPACITY : 1}
        fillRule="evenodd"
      />
    </Svg>
  );
});
