import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

export const BUOYAGE_SYSTEMS = ['A', 'B'] as const;

const rhythmSchema = z.strictObject({
  /** The abbreviation on a chart, such as `VQ(3) 5s`. */
  notation: z.string(),
  periodMs: z.int().positive(),
  flashes: z
    .array(
      z.strictObject({
        color: z.enum(['white', 'red', 'green', 'yellow', 'blue']),
        startMs: z.int().min(0),
        durationMs: z.int().positive(),
      }),
    )
    .min(1),
  /** What an observer sees, without the mark's name or the notation. */
  ...defineBilingualFields('description'),
});

export const buoySchema = z.strictObject({
  id: z.string(),
  group: z.enum(['lateral', 'cardinal', 'preferredChannel', 'other']),
  systems: z.array(z.enum(BUOYAGE_SYSTEMS)).min(1),
  /** How to pass the mark. Port and starboard refer to the direction of buoyage. */
  passing: z.enum([
    'leaveToPort',
    'leaveToStarboard',
    'channelToPort',
    'channelToStarboard',
    'north',
    'east',
    'south',
    'west',
    'eitherSide',
    'midChannel',
    'seeChart',
    'wellClear',
  ]),
  ...defineBilingualFields('name', 'shortName', 'meaning', 'coloring', 'note'),
  /** Horizontal bands from the top down, or vertical stripes from left to right. */
  colors: z.array(z.enum(['red', 'green', 'yellow', 'black', 'white', 'blue'])).min(1),
  pattern: z.enum(['horizontal', 'vertical']),
  /** The first shape and the first rhythm are the defaults. */
  shapes: z.array(z.enum(['can', 'cone', 'sphere', 'pillar', 'spar'])).min(1),
  topmark: z.enum([
    'can',
    'cone',
    'conesUp',
    'conesDown',
    'conesBaseToBase',
    'conesPointToPoint',
    'ball',
    'twoBalls',
    'diagonalCross',
    'uprightCross',
  ]),
  rhythms: z.array(rhythmSchema).min(1),
});

export type Buoy = z.infer<typeof buoySchema>;
export type BuoyageSystem = Buoy['systems'][number];
export type BuoyShape = Buoy['shapes'][number];
export type BuoyColor = Buoy['colors'][number];
export type LightRhythm = z.infer<typeof rhythmSchema>;
export type Flash = LightRhythm['flashes'][number];

export function listSystemBuoys(buoys: readonly Buoy[], system: BuoyageSystem): Buoy[] {
  return buoys.filter(buoy => buoy.systems.includes(system));
}

/** Returns the mark of `system` that has the same meaning as `buoy`. */
export function getEquivalentBuoy(buoys: readonly Buoy[], buoy: Buoy, system: BuoyageSystem): Buoy {
  const equivalent = listSystemBuoys(buoys, system).find(({ passing }) => passing === buoy.passing);
  if (!equivalent) throw new Error(`Buoy "${buoy.id}" has no equivalent in system ${system}`);
  return equivalent;
}
