import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

export const VHF_REGIONS = [
  'gulf',
  'red-sea',
  'united-kingdom',
  'denmark',
  'international',
] as const;

/** Channel numbers of two or four digits, separated by slashes, such as "69/16". */
export const channelSchema = z.string().regex(/^(\d\d){1,2}(\/(\d\d){1,2})*$/);

export const vhfEntrySchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  region: z.enum(VHF_REGIONS),
  ...defineBilingualFields('portName', 'country'),
  /** The tide port at which the station is. It gives the station a position. */
  portId: z.string().optional(),
  /** Further names that the search finds. */
  aliases: z.array(z.string().min(1)).optional(),
  /** As spoken on the air. Null where the source gives none. */
  callName: z.string().min(1).nullable(),
  channel: channelSchema,
  note: z.strictObject(defineBilingualFields('text')).optional(),
  source: z.strictObject({
    name: z.string().min(1),
    url: z.httpUrl(),
    evidence: z.enum(['authority', 'secondary', 'community']),
    /** The publication that the source copies or cites. */
    original: z.string().min(1).nullable(),
    year: z.int().nullable(),
  }),
});

export const standardChannelSchema = z.strictObject({
  id: z.string(),
  channel: channelSchema,
  ...defineBilingualFields('title', 'purpose'),
});

export type VhfEntry = z.infer<typeof vhfEntrySchema>;
export type VhfRegion = VhfEntry['region'];
export type StandardChannel = z.infer<typeof standardChannelSchema>;

export function listChannelNumbers(channel: string): string[] {
  return channel.split('/');
}
