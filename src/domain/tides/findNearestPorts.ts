import { computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import type { Port } from './port';

/** Returns at most `maxCount` ports, nearest first, by great-circle distance. */
export function findNearestPorts(ports: readonly Port[], position: Position, maxCount: number) {
  return ports
    .map(port => ({ port, distanceNm: computeDistanceNm(position, port) }))
    .sort((left, right) => left.distanceNm - right.distanceNm)
    .slice(0, maxCount);
}
