import { projectLights, type LitVessel } from '../../domain/lights/getVisibleLights';
import { isLightOn, LIGHT_COLORS, type LightColor } from '../../domain/lights/light';
import { createProjector } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';
import { buildCirclePath } from '../diagrams/polarGeometry';
import {
  createScaleMatrix,
  ORIGIN,
  UNIT_CIRCLE_PATH,
  type Gradient,
  type PathShape,
} from '../diagrams/vectorShape';
import { LAMP_RADIUS } from './sceneFrame';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** Marks a flashing light, also in a still picture. In lamp radii. */
const RAYS_PATH = 'M1.2 1.2l1 1M-1.2 1.2l-1 1M1.2 -1.2l1 -1M-1.2 -1.2l-1 -1M1.7 0h1.4M-1.7 0h-1.4';
/** Glints on the water below a light, relative to the waterline. In lamp radii. */
const REFLECTION_PATH =
  'm-0.8 1h1.6m-2 0.9h2m-1.3 0.9h2.1m-2.9 1h2.2m-1.4 1.1h2.3m-3 1.2h1.8m-0.7 1.3h1.5m-2 1.4h1';
/** In lamp radii. */
const HALO_RADIUS = 4.6;
const HALO_PATH = buildCirclePath(ORIGIN, HALO_RADIUS);

function createHaloGradient(id: LightColor): Gradient {
  const color = NAVIGATION_LIGHT_COLORS[id];
  const stops = [
    { color, opacity: 0.75 },
    { color, opacity: 0.22, offset: 0.4 },
    { color, opacity: 0 },
  ];
  return { id, stops, radius: HALO_RADIUS };
}

const HALO_GRADIENTS = new Map(LIGHT_COLORS.map(color => [color, createHaloGradient(color)]));

/** Beams of length 1 along the x axis. */
const BEAM_PATHS = { searchlight: 'M0 0L1 -0.1V0.1Z', deckLights: 'M0 0L1 -0.9V0.9Z' };
const BEAM_GRADIENT: Gradient = {
  id: 'beam',
  start: ORIGIN,
  end: { x: 1, y: 0 },
  stops: [0.6, 0.04].map(opacity => ({ color: NAVIGATION_LIGHT_COLORS.white, opacity })),
};

export interface LightsView {
  vessel: LitVessel;
  bearingDeg: number;
  placement: VesselPlacement;
  isMakingWay?: boolean;
  lampRadius?: number;
}

/** All flashing lights of a vessel have one period, and change only at each half of it. */
export function findFlashPeriodMs({ lights }: LitVessel): number | undefined {
  return lights.find(light => light.flash)?.flash?.periodMs;
}

/**
 * Returns the lights visible from `bearingDeg`. `phaseMs` is the time within the period of the
 * flashing lights. Without it, all are lit.
 */
export function listLampShapes(view: LightsView, phaseMs?: number): PathShape[] {
  const { vessel, bearingDeg, placement, isMakingWay, lampRadius = LAMP_RADIUS } = view;
  // A picture without area. The paths below would divide by 0.
  if (lampRadius === 0) return [];
  const reflectionPathsByColor: Record<string, string> = {};
  const halos: PathShape[] = [];
  const lamps: PathShape[] = [];
  for (const point of projectLights(vessel, bearingDeg, isMakingWay)) {
    const { light } = point;
    if (phaseMs !== undefined && !isLightOn(light, phaseMs)) continue;
    const color = NAVIGATION_LIGHT_COLORS[light.color];
    const center = getCanvasPoint(point, placement);
    const transform = createScaleMatrix(lampRadius, center);
    const reflectionPath = `M${(center.x / lampRadius).toFixed(2)} 0${REFLECTION_PATH}`;
    reflectionPathsByColor[color] = (reflectionPathsByColor[color] ?? '') + reflectionPath;
    halos.push({ d: HALO_PATH, transform, fill: HALO_GRADIENTS.get(light.color) });
    if (light.flash)
      halos.push({
        d: RAYS_PATH,
        transform,
        stroke: color,
        strokeWidth: 0.3,
        strokeLinecap: 'round',
      });
    lamps.push({ d: UNIT_CIRCLE_PATH, transform, fill: color, testID: `lamp-${light.kind}` });
  }
  const reflections = Object.entries(reflectionPathsByColor).map(([stroke, d]): PathShape => ({
    d,
    transform: createScaleMatrix(lampRadius, { x: 0, y: placement.y }),
    stroke,
    strokeOpacity: 0.22,
    strokeWidth: 0.28,
    strokeLinecap: 'round',
  }));
  // The lamps are above every halo, because a red halo would tint an adjacent white lamp.
  return reflections.concat(halos, lamps);
}

export interface IlluminationView {
  illumination: NonNullable<Vessel['illumination']>;
  bearingDeg: number;
  placement: VesselPlacement;
}

/** Returns the beams of deck lights or a searchlight. */
export function listBeamShapes({ illumination, bearingDeg, placement }: IlluminationView) {
  const projectPoint = createProjector(bearingDeg);
  return illumination.beams.map((beam): PathShape => {
    const source = getCanvasPoint(projectPoint(beam.source), placement);
    const target = getCanvasPoint(projectPoint(beam.target), placement);
    const deltaX = target.x - source.x;
    const deltaY = target.y - source.y;
    return {
      d: BEAM_PATHS[illumination.kind],
      fill: BEAM_GRADIENT,
      transform: [deltaX, deltaY, -deltaY, deltaX, source.x, source.y],
    };
  });
}
