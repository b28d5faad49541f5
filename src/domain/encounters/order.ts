import { z } from 'zod';

/** The simulation advances in steps of this length, and each order is timed on a step. */
export const STEP_S = 5;
export const MINUTE_S = 60;

/** Each setting's fraction of the initial speed. Astern propulsion only takes all way off. */
export const SPEED_FRACTIONS = {
  full: 1,
  half: 0.6,
  slow: 0.4,
  deadSlow: 0.25,
  stop: 0,
  astern: 0,
};
export const SPEED_SETTINGS = ['full', 'half', 'slow', 'deadSlow', 'stop', 'astern'] as const;

export const MANOEUVRING_SIGNAL_IDS = [
  'altering-to-starboard',
  'altering-to-port',
  'astern-propulsion',
] as const;
export const OVERTAKING_SIGNAL_IDS = ['overtaking-to-starboard', 'overtaking-to-port'] as const;
/** `sailing` stands for all the vessels of Rule 35(c), which share one signal. */
export const FOG_SIGNAL_IDS = ['power-making-way', 'power-stopped', 'sailing'] as const;
export const WHISTLE_SIGNAL_IDS = [
  ...MANOEUVRING_SIGNAL_IDS,
  'doubt',
  ...FOG_SIGNAL_IDS,
  ...OVERTAKING_SIGNAL_IDS,
  'overtaking-agreed',
] as const;

const commandSchema = z.union([
  /** Positive to starboard, from the course last ordered. 360 is a round turn. */
  z.object({ turnDeg: z.number() }),
  z.object({ speed: z.enum(SPEED_SETTINGS) }),
  z.object({ signalId: z.enum(WHISTLE_SIGNAL_IDS) }),
]);

export const stepTimeSchema = z.int().min(0).multipleOf(STEP_S);
export const orderSchema = z.object({ timeS: stepTimeSchema }).and(commandSchema);

export type SpeedSetting = (typeof SPEED_SETTINGS)[number];
export type WhistleSignalId = (typeof WHISTLE_SIGNAL_IDS)[number];
export type Command = z.infer<typeof commandSchema>;
export type Order = z.infer<typeof orderSchema>;
export type SignalOrder = Extract<Order, { signalId: string }>;

export function listSignalOrders(
  orders: readonly Order[],
  signalIds: readonly WhistleSignalId[] = WHISTLE_SIGNAL_IDS,
): SignalOrder[] {
  return orders
    .filter(order => 'signalId' in order)
    .filter(order => signalIds.includes(order.signalId));
}

export function getTurnSignalId(turnDeg: number): WhistleSignalId {
  return turnDeg > 0 ? 'altering-to-starboard' : 'altering-to-port';
}
