import { z } from 'zod';
import { POSITION_FIELD, TEXT_FIELD } from '../forms/fields';
import { positionSchema } from '../geodesy/position';
import type { ParseResult } from '../parseResult';
import { normalizeSearchText } from '../text/findTextMatches';
import { channelSchema } from './vhfEntry';

export const MAX_STATION_TEXT_LENGTHS = { name: 80, callName: 80, channel: 40, note: 300 };

/** A station that the user added or, with the id of a listed one, corrected. */
export const ownStationSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  /** May be empty, as may `note`. */
  callName: z.string(),
  channel: channelSchema,
  note: z.string(),
  position: positionSchema.nullable(),
  updatedAtMs: z.number(),
});

export type OwnStation = z.infer<typeof ownStationSchema>;

/** The numbering of appendix 18 of the ITU Radio Regulations. Channel 70 is for DSC alone. */
function isVoiceChannel(channelNumber: number): boolean {
  return (
    (channelNumber >= 1 && channelNumber <= 28) ||
    (channelNumber >= 60 && channelNumber <= 88 && channelNumber !== 70)
  );
}

/** Reads a list such as "Ch. 9, 16" as "09/16". A simplex channel may have the prefix 10 or 20. */
export function parseChannels(text: string): ParseResult<string, 'empty' | 'invalid'> {
  const numbers = normalizeSearchText(text)
    .split(/vhf|channels?|ch\.?|and|(?:ال)?قناه|[\s/,،;؛&و]/)
    .filter(Boolean);
  if (numbers.length === 0) return { ok: false, errorCode: 'empty' };
  const isValid = (number: string) =>
    /^(?:\d\d?|[12]0\d\d)$/.test(number) && isVoiceChannel(Number(number) % 100);
  if (!numbers.every(isValid)) return { ok: false, errorCode: 'invalid' };
  return {
    ok: true,
    value: [...new Set(numbers.map(number => number.padStart(2, '0')))].join('/'),
  };
}

function parseStationName(text: string): ParseResult<string, 'empty'> {
  return text.trim() === '' ? { ok: false, errorCode: 'empty' } : { ok: true, value: text.trim() };
}

export const OWN_STATION_FIELDS = {
  name: { parse: parseStationName },
  callName: TEXT_FIELD,
  channel: { parse: parseChannels },
  note: TEXT_FIELD,
  position: {
    parse: (text: string) =>
      text.trim() === '' ? ({ ok: true, value: null } as const) : POSITION_FIELD.parse(text),
  },
};
