import { formatClockTime } from '../clockZone';
import { formatPosition } from '../geodesy/formatPosition';
import type { OwnPositionState } from '../location/positionChoice';
import type { Incident } from '../manOverboard/incident';
import { HOUR_MS } from '../time';
import type { ShipProfile } from './shipProfile';

// A call is spoken in English whatever the app's language, so its words are not messages.

const BRACKETED_PART = /(\[.+?\])/;
/** An older fix would mislead a search more than the speaker's own estimate. */
const MAX_FIX_AGE_MS = 6 * HOUR_MS;
/** A tenth of a minute is 185 m, which is too coarse for a person in the water. */
const INCIDENT_FRACTION_DIGIT_COUNT = 2;

/** The words for each placeholder, such as `[name]`. */
type PhraseValues = Record<string, string | null>;

export interface PhrasePart {
  text: string;
  kind: 'fixed' | 'filled' | 'placeholder';
}

function formatSpokenTime(timeMs: number): string {
  return `${formatClockTime(timeMs, 0, 'fourFigures')} UTC`;
}

/** Never a position that is in doubt, nor a port that was chosen for the weather. */
function describeOwnPosition(
  { fix, lastGoodFix }: Pick<OwnPositionState, 'fix' | 'lastGoodFix'>,
  fractionDigitCount: number,
  nowMs: number,
): string | null {
  if (fix?.source === 'deadReckoning') return `${formatPosition(fix)} BY DEAD RECKONING`;
  if (fix && !fix.isSuspect) return formatPosition(fix, fractionDigitCount);
  if (!lastGoodFix || nowMs - lastGoodFix.timeMs > MAX_FIX_AGE_MS) return null;
  const time = formatSpokenTime(lastGoodFix.timeMs);
  return `UNCERTAIN. LAST KNOWN POSITION ${formatPosition(lastGoodFix)} AT ${time}`;
}

function describeIncident({ timeMs, mark }: Incident): string {
  const isDoubtful = mark?.isSuspect || mark?.source === 'deadReckoning';
  const qualifier = isDoubtful ? 'UNCONFIRMED ' : '';
  const positionText = mark
    ? ` IN ${qualifier}POSITION ${formatPosition(mark, INCIDENT_FRACTION_DIGIT_COUNT)}`
    : '';
  return `SEARCHING FOR A PERSON LOST OVERBOARD${positionText} AT ${formatSpokenTime(timeMs)}`;
}

export function buildPhraseValues(
  profile: ShipProfile,
  ownPosition: Pick<OwnPositionState, 'fix' | 'lastGoodFix'>,
  incident: Incident | null,
  nowMs: number,
): PhraseValues {
  return {
    '[name]': profile.name?.toUpperCase() ?? null,
    '[call sign]': profile.callSign && `CALL\u00a0SIGN\u00a0${profile.callSign}`,
    '[MMSI]': profile.mmsi && `MMSI\u00a0${profile.mmsi}`,
    '[number]': profile.personCount?.toString() ?? null,
    '[position]': describeOwnPosition(
      ownPosition,
      incident ? INCIDENT_FRACTION_DIGIT_COUNT : 1,
      nowMs,
    ),
    '[nature of distress]': incident && describeIncident(incident),
    '[assistance]': incident && 'SEARCH AND RESCUE ASSISTANCE',
  };
}

/** Splits `phrase` at its placeholders, and replaces each one that has a value. */
export function fillPhrase(phrase: string, values: PhraseValues): PhrasePart[] {
  return phrase.split(BRACKETED_PART).map(text => {
    if (!BRACKETED_PART.test(text)) return { text, kind: 'fixed' };
    const value = values[text];
    return value ? { text: value, kind: 'filled' } : { text, kind: 'placeholder' };
  });
}
