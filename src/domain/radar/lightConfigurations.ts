import type { NavigationStatus, ShipType } from '../nmea/aisCodes';

/** The lights of a vessel of the Study catalog, less one that the Rules do not ask of the target. */
export interface LightConfiguration {
  vesselId: string;
  omittedLight?: 'afterMasthead' | 'towing';
  /** The Study page that explains the lights, if it is not that of `vesselId`. */
  studyId?: string;
}

export type ConfigurationNote =
  | 'mastheadLengthUnknown'
  | 'trawlerLengthUnknown'
  | 'anchorLengthUnknown'
  | 'optionalMasthead'
  | 'optionalAnchorLight'
  | 'smallPowerDriven'
  | 'smallExempt'
  | 'pilotDuty'
  | 'workingLights'
  | 'restrictedWork'
  | 'optionalDraughtLights'
  | 'gearUnknown'
  | 'towUnknown'
  | 'towLights'
  | 'sailingOptions'
  | 'moored';

interface LightRule {
  /** The rule applies from this length up to that of the rule before it. */
  minLengthM: number;
  /** Several if AIS does not tell them apart. */
  configurations: LightConfiguration[];
  notes: ConfigurationNote[];
}

function defineRule(
  minLengthM: number,
  vessels: (string | LightConfiguration)[],
  ...notes: ConfigurationNote[]
): LightRule {
  const configurations = vessels.map(vessel =>
    typeof vessel === 'string' ? { vesselId: vessel } : vessel,
  );
  return { minLengthM, configurations, notes };
}

const SHORT_RESTRICTED = { vesselId: 'restricted', omittedLight: 'afterMasthead' } as const;
const SHORT_CONSTRAINED = {
  vesselId: 'constrained-by-draught',
  omittedLight: 'afterMasthead',
} as const;
/** Rule 24(c) and (d): the lights for towing astern, without the towing light. */
const LONG_PUSHER = {
  vesselId: 'towing-50m-or-more-short-tow',
  omittedLight: 'towing',
  studyId: 'pushing-ahead',
} as const;

/** Rules 23 to 30, the longest vessels first. */
const LIGHT_RULES: Record<NavigationStatus, LightRule[]> = {
  underWayUsingEngine: [
    defineRule(50, ['power-driven-50m-or-more']),
    defineRule(12, ['power-driven-under-50m'], 'optionalMasthead'),
    defineRule(0, ['power-driven-under-50m', 'power-driven-under-12m'], 'smallPowerDriven'),
  ],
  towingAstern: [
    defineRule(
      50,
      ['towing-50m-or-more-short-tow', 'towing-50m-or-more-long-tow'],
      'towUnknown',
      'towLights',
    ),
    defineRule(
      0,
      ['towing-short-tow', 'towing-long-tow'],
      'towUnknown',
      'towLights',
      'optionalMasthead',
    ),
  ],
  pushingOrTowingAlongside: [
    defineRule(50, [LONG_PUSHER], 'towLights'),
    defineRule(0, ['pushing-ahead', 'towing-alongside'], 'optionalMasthead'),
  ],
  sailing: [defineRule(0, ['sailing'], 'sailingOptions')],
  fishing: [
    defineRule(50, ['trawling-50m-or-more', 'fishing'], 'gearUnknown'),
    defineRule(0, ['trawling-under-50m', 'fishing'], 'gearUnknown'),
  ],
  notUnderCommand: [
    defineRule(12, ['not-under-command']),
    defineRule(0, ['not-under-command'], 'smallExempt'),
  ],
  restrictedManoeuvrability: [
    defineRule(50, ['restricted'], 'restrictedWork'),
    defineRule(12, [SHORT_RESTRICTED], 'restrictedWork'),
    defineRule(0, [SHORT_RESTRICTED], 'restrictedWork', 'smallExempt'),
  ],
  constrainedByDraught: [
    defineRule(50, ['constrained-by-draught'], 'optionalDraughtLights'),
    defineRule(0, [SHORT_CONSTRAINED], 'optionalDraughtLights', 'optionalMasthead'),
  ],
  atAnchor: [
    defineRule(100, ['anchored-100m-or-more']),
    defineRule(50, ['anchored-50m-or-more']),
    defineRule(0, ['anchored-under-50m'], 'optionalAnchorLight'),
  ],
  aground: [
    defineRule(50, ['aground-50m-or-more']),
    defineRule(12, ['aground-under-50m'], 'optionalAnchorLight'),
    defineRule(0, ['aground-under-50m'], 'smallExempt'),
  ],
  moored: [defineRule(0, [], 'moored')],
};

/** For each status whose required lights depend on the length. */
const UNKNOWN_LENGTH_NOTES: Partial<Record<NavigationStatus, ConfigurationNote>> = {
  underWayUsingEngine: 'mastheadLengthUnknown',
  towingAstern: 'mastheadLengthUnknown',
  pushingOrTowingAlongside: 'mastheadLengthUnknown',
  restrictedManoeuvrability: 'mastheadLengthUnknown',
  constrainedByDraught: 'mastheadLengthUnknown',
  fishing: 'trawlerLengthUnknown',
  atAnchor: 'anchorLengthUnknown',
  aground: 'anchorLengthUnknown',
};

/** Notes that state a length, which must not be given for an assumed one. */
const KNOWN_LENGTH_NOTES: ConfigurationNote[] = ['optionalMasthead', 'optionalAnchorLight'];
/** Gives the fewest lights that carry no exemption for small craft. */
const ASSUMED_LENGTH_M = 12;

/** AIS has no status for pilotage, and working vessels often leave theirs at "using engine". */
const ENGINE_NOTES_BY_TYPE: Partial<Record<ShipType, ConfigurationNote>> = {
  pilot: 'pilotDuty',
  tug: 'workingLights',
  fishing: 'workingLights',
  dredger: 'workingLights',
  diving: 'workingLights',
  sailing: 'workingLights',
};

function getTypeNote(status: NavigationStatus, shipType: ShipType | null) {
  if (status === 'atAnchor' && shipType === 'pilot') return 'pilotDuty';
  return status === 'underWayUsingEngine' && shipType ? ENGINE_NOTES_BY_TYPE[shipType] : undefined;
}

export function selectLightConfigurations(
  status: NavigationStatus,
  lengthM: number | null,
  shipType: ShipType | null,
): Omit<LightRule, 'minLengthM'> {
  const rule = LIGHT_RULES[status].find(
    ({ minLengthM }) => (lengthM ?? ASSUMED_LENGTH_M) >= minLengthM,
  );
  const { configurations = [], notes = [] } = rule ?? {};
  const lengthNotes =
    lengthM === null
      ? [UNKNOWN_LENGTH_NOTES[status], ...notes.filter(note => !KNOWN_LENGTH_NOTES.includes(note))]
      : notes;
  return {
    configurations,
    notes: [...lengthNotes, getTypeNote(status, shipType)].filter(note => note !== undefined),
  };
}
