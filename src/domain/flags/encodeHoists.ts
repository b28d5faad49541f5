import { normalizeDigits } from '../text/digits';
import { ANSWERING_PENNANT_ID, getCharacterKind, getFlagEntryId, SUBSTITUTE_IDS } from './flag';

export const MAX_HOIST_TEXT_LENGTH = 40;

const DECIMAL_POINT = '.';
/** A comma before exactly three digits may be a thousands separator, so it is not converted. */
const DECIMAL_COMMA = /(\d)[,،](?=\d)(?!\d{3}(?!\d))/g;
const GROUP = /(?:\d\.(?=\d)|[A-Za-z0-9])+/g;

export interface HoistedFlag {
  flagId: string;
  /** What the flag stands for in this hoist. For a substitute, the character that it repeats. */
  character: string;
}

/** The flags on one halyard, from the top down. */
export type Hoist = HoistedFlag[];

function isFlagHoisted(hoist: Hoist, flagId: string): boolean {
  return hoist.some(flag => flag.flagId === flagId);
}

/**
 * The nth substitute repeats the nth flag of the class directly above it. A substitute counts as
 * the flag that it repeats, and a decimal point is not counted (Pub. 102, chapter 1, section 5.6).
 */
function findSubstituteId(hoist: Hoist, character: string): string | undefined {
  const characters = hoist.map(flag => flag.character).filter(other => other !== DECIMAL_POINT);
  const classCharacters = characters.filter(
    other => getCharacterKind(other) === getCharacterKind(character),
  );
  const isClassDirectlyAbove = classCharacters.at(-1) === characters.at(-1);
  if (!isClassDirectlyAbove) return undefined;
  return SUBSTITUTE_IDS.find(
    (flagId, index) => classCharacters[index] === character && !isFlagHoisted(hoist, flagId),
  );
}

function encodeGroup(group: string): Hoist[] {
  let hoist: Hoist = [];
  const hoists = [hoist];
  for (const character of group.toUpperCase()) {
    const ownId = character === DECIMAL_POINT ? ANSWERING_PENNANT_ID : getFlagEntryId(character);
    const flagId = isFlagHoisted(hoist, ownId) ? findSubstituteId(hoist, character) : ownId;
    if (flagId === undefined) {
      hoist = [];
      hoists.push(hoist);
    }
    hoist.push({ flagId: flagId ?? ownId, character });
  }
  return hoists;
}

/**
 * Encodes `text` for a vessel that carries one set of flags. Each word or number is a hoist of its
 * own, and is split where no substitute can repeat a flag that is already in use.
 */
export function encodeHoists(text: string) {
  const normalizedText = normalizeDigits(text).replace(DECIMAL_COMMA, `$1${DECIMAL_POINT}`);
  const groups = normalizedText.match(GROUP) ?? [];
  const hoists = groups.flatMap(encodeGroup);
  return {
    hoists,
    hasSplitGroup: hoists.length > groups.length,
    unsupportedCharacters: [...new Set(normalizedText.replace(GROUP, '').replace(/\s/g, ''))],
  };
}

export function getHoistText(hoist: Hoist): string {
  return hoist.map(flag => flag.character).join('');
}
