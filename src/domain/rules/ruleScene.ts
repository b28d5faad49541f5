import { z } from 'zod';
import { getItemAt } from '../arrays';
import { toRadians } from '../geodesy/angles';
import { defineBilingualFields } from '../languageSchema';

/** Positions are in the units of this canvas, with y down. Hulls are not to scale. */
export const RULE_SCENE_SIZE = { width: 360, height: 340 };
export const LAST_FRAME = 100;

const frameSchema = z.int().min(0).max(LAST_FRAME);
const pointSchema = z.strictObject({ x: z.number(), y: z.number() });

/** A change that is spread evenly over its frames. */
const orderSchema = z.strictObject({
  startFrame: frameSchema,
  endFrame: frameSchema,
  turnDeg: z.number().optional(),
  speedChange: z.number().optional(),
});

const shipSchema = pointSchema.extend({
  role: z.enum([
    'own',
    'ownGiveWay',
    'ownStandOn',
    'ownAlter',
    'other',
    'giveWay',
    'standOn',
    'alter',
    'contact',
  ]),
  /** From the ship to the centre of the label that states its role. The role `other` has none. */
  labelOffset: pointSchema.optional(),
  hull: z.enum(['power', 'sailing']),
  headingDeg: z.number(),
  /** Canvas units per frame. */
  speed: z.number().positive(),
  orders: z.array(orderSchema),
});

export const ruleSceneSchema = z.strictObject({
  id: z.string(),
  water: z.enum(['channel', 'scheme', 'fog']).optional(),
  windFromDeg: z.number().optional(),
  /** Where the ships would meet without their orders. */
  collision: pointSchema.extend({ labelOffset: pointSchema }).optional(),
  /** The frames at which the line of bearing between the first two ships is drawn. */
  bearingFrames: z.array(frameSchema).optional(),
  /** Own ship is first. */
  ships: z.array(shipSchema).min(1),
  stops: z
    .array(z.strictObject({ frame: frameSchema, ...defineBilingualFields('caption') }))
    .min(2),
});

/** The encounter that illustrates a steering rule. */
export type RuleScene = z.infer<typeof ruleSceneSchema>;
export type SceneShip = z.infer<typeof shipSchema>;
export type ShipPose = Pick<SceneShip, 'x' | 'y' | 'headingDeg'>;
/** The pose at each frame. A typed array is copied to the UI thread in one call. */
export type ShipTrack = Record<keyof ShipPose, Float32Array>;

/** Returns the pose at each frame from 0 to `LAST_FRAME`. */
export function computeTrack(ship: SceneShip): ShipTrack {
  const createValues = () => new Float32Array(LAST_FRAME + 1);
  const track = { x: createValues(), y: createValues(), headingDeg: createValues() };
  let { x, y, headingDeg, speed } = ship;
  for (let frame = 0; frame <= LAST_FRAME; frame++) {
    track.x[frame] = x;
    track.y[frame] = y;
    track.headingDeg[frame] = headingDeg;
    for (const { startFrame, endFrame, turnDeg = 0, speedChange = 0 } of ship.orders) {
      if (frame < startFrame || frame >= endFrame) continue;
      headingDeg += turnDeg / (endFrame - startFrame);
      speed += speedChange / (endFrame - startFrame);
    }
    x += speed * Math.sin(toRadians(headingDeg));
    y -= speed * Math.cos(toRadians(headingDeg));
  }
  return track;
}

/** Interpolates `track` at a fractional `frame`, and extrapolates beyond either end. */
export function getPose(track: ShipTrack, frame: number): ShipPose {
  'worklet';
  const index = Math.max(0, Math.min(LAST_FRAME - 1, Math.floor(frame)));
  const interpolateValue = (values: Float32Array) => {
    const start = values[index] as number;
    return start + ((values[index + 1] as number) - start) * (frame - index);
  };
  return {
    x: interpolateValue(track.x),
    y: interpolateValue(track.y),
    headingDeg: interpolateValue(track.headingDeg),
  };
}

/** The frame of a still picture: the second stop, which shows the rule's action. */
export function getPosterFrame(scene: RuleScene): number {
  return getItemAt(scene.stops, 1).frame;
}

/** Returns the index of the stop nearest to `frame`. */
export function findStopIndex({ stops }: RuleScene, frame: number): number {
  const distances = stops.map(stop => Math.abs(stop.frame - frame));
  return distances.indexOf(Math.min(...distances));
}

export function getSceneShipId(scene: RuleScene, shipIndex: number): string {
  return `${scene.id}-${shipIndex}`;
}
