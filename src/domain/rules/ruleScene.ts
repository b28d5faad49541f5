import { z } from 'zod';
import { createRange, getItemAt } from '../arrays';
import { toRadians } from '../geodesy/angles';
import { defineBilingualFields } from '../language';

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
  collision: pointSchema.optional(),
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
export type ShipPose = Pick<SceneShip, 'x' | 'y' | 'headingDeg' | 'speed'>;

/** Returns the pose at each frame from 0 to `LAST_FRAME`. */
export function computeTrack({ x, y, headingDeg, speed, orders }: SceneShip): ShipPose[] {
  const track = [{ x, y, headingDeg, speed }];
  for (const frame of createRange(LAST_FRAME)) {
    const pose = { ...getItemAt(track, frame) };
    for (const { startFrame, endFrame, turnDeg = 0, speedChange = 0 } of orders) {
      if (frame < startFrame || frame >= endFrame) continue;
      pose.headingDeg += turnDeg / (endFrame - startFrame);
      pose.speed += speedChange / (endFrame - startFrame);
    }
    pose.x += pose.speed * Math.sin(toRadians(pose.headingDeg));
    pose.y -= pose.speed * Math.cos(toRadians(pose.headingDeg));
    track.push(pose);
  }
  return track;
}

/** Interpolates `track` at a fractional `frame`, and extrapolates beyond either end. */
export function getPose(track: readonly ShipPose[], frame: number): ShipPose {
  'worklet';
  const index = Math.max(0, Math.min(track.length - 2, Math.floor(frame)));
  const start = track[index] as ShipPose;
  const end = track[index + 1] as ShipPose;
  const fraction = frame - index;
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    headingDeg: start.headingDeg + (end.headingDeg - start.headingDeg) * fraction,
    speed: start.speed,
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
