import { getPose, type ShipPose, type ShipTrack } from '../../domain/rules/ruleScene';
import type { Point } from '../diagrams/polarGeometry';

const WAKE_STEP_COUNT = 8;

/** Translucent layers of increasing length, which together fade away astern. */
export const WAKE_LAYERS = [
  { frameCount: 44, halfWidth: 22, opacity: 0.06 },
  { frameCount: 36, halfWidth: 15, opacity: 0.1 },
  { frameCount: 28, halfWidth: 9, opacity: 0.16 },
  { frameCount: 21, halfWidth: 5, opacity: 0.3 },
];

export type WakeLayer = (typeof WAKE_LAYERS)[number];

export function formatPoseTransform({ x, y, headingDeg }: ShipPose): string {
  return `translate(${x} ${y}) rotate(${headingDeg})`;
}

/** Returns a band along the track that precedes `frame`, so it bends in a turn and shortens with speed. */
function buildWakePath(track: ShipTrack, frame: number, layer: WakeLayer): string {
  'worklet';
  const points: string[] = [];
  for (let step = 0; step <= WAKE_STEP_COUNT; step++) {
    const fraction = step / WAKE_STEP_COUNT;
    const { x, y, headingDeg } = getPose(track, frame - fraction * layer.frameCount);
    const halfWidth = layer.halfWidth * Math.sin(Math.PI * (0.1 + 0.85 * fraction ** 1.6));
    const offsetX = halfWidth * Math.cos((headingDeg * Math.PI) / 180);
    const offsetY = halfWidth * Math.sin((headingDeg * Math.PI) / 180);
    points.push(`${(x + offsetX).toFixed(1)} ${(y + offsetY).toFixed(1)}`);
    points.unshift(`${(x - offsetX).toFixed(1)} ${(y - offsetY).toFixed(1)}`);
  }
  return `M${points.join('L')}Z`;
}

/** Returns one layer of every ship's wake. */
export function buildWakeLayerPath(
  tracks: readonly ShipTrack[],
  frame: number,
  layer: WakeLayer,
): string {
  'worklet';
  return tracks.map(track => buildWakePath(track, frame, layer)).join('');
}

/** Converts a `labelOffset` to points. A label keeps its size, so its offset follows `scale` only in part. */
export function scaleLabelOffset({ x, y } = { x: 0, y: 0 }, scale: number): Point {
  const factor = (1 + scale) / 2;
  return { x: x * factor, y: y * factor };
}
