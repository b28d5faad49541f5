import type { Particulars } from './aisMessage';

/** By status code. Codes 9, 10 and 13 are reserved, and 15 is "not defined". */
const NAVIGATION_STATUSES = {
  0: 'underWayUsingEngine',
  1: 'atAnchor',
  2: 'notUnderCommand',
  3: 'restrictedManoeuvrability',
  4: 'constrainedByDraught',
  5: 'moored',
  6: 'aground',
  7: 'fishing',
  8: 'sailing',
  11: 'towingAstern',
  12: 'pushingOrTowingAlongside',
} as const;

const SHIP_TYPES_BY_CODE = {
  30: 'fishing',
  31: 'tug',
  32: 'tug',
  33: 'dredger',
  34: 'diving',
  35: 'military',
  36: 'sailing',
  37: 'pleasure',
  50: 'pilot',
  51: 'searchAndRescue',
  52: 'tug',
  55: 'lawEnforcement',
} as const;

const SHIP_TYPES_BY_TENS_DIGIT = {
  4: 'highSpeed',
  6: 'passenger',
  7: 'cargo',
  8: 'tanker',
} as const;

const BEACON_COMMON_PREFIX = '97';
const BEACON_KINDS_BY_PREFIX = { 970: 'sart', 972: 'manOverboard', 974: 'epirb' } as const;
const BEACON_ACTIVE_STATUS_CODE = 14;
const BEACON_TEST_STATUS_CODE = 15;

export type NavigationStatus = NonNullable<ReturnType<typeof getNavigationStatus>>;
export type ShipType = NonNullable<ReturnType<typeof getShipType>>;
export type DistressBeacon = NonNullable<ReturnType<typeof identifyDistressBeacon>>;

function lookUpCode<Name>(namesByCode: Record<number, Name>, code: number): Name | null {
  return namesByCode[code] ?? null;
}

export function getNavigationStatus({ statusCode }: Particulars) {
  return statusCode === undefined ? null : lookUpCode(NAVIGATION_STATUSES, statusCode);
}

export function getShipType({ shipTypeCode }: Particulars) {
  if (!shipTypeCode) return null;
  return (
    lookUpCode(SHIP_TYPES_BY_CODE, shipTypeCode) ??
    lookUpCode(SHIP_TYPES_BY_TENS_DIGIT, Math.floor(shipTypeCode / 10)) ??
    'other'
  );
}

/**
 * Returns null unless `mmsi` is a SART's, a man-overboard device's or an EPIRB's. `isTest` needs the
 * status or the text to say so, and neither to say "active", since either can be out of date.
 */
export function identifyDistressBeacon(report: Particulars & { mmsi: string }) {
  if (!report.mmsi.startsWith(BEACON_COMMON_PREFIX)) return null;
  const { mmsi, statusCode, safetyText } = report;
  const kind = lookUpCode(BEACON_KINDS_BY_PREFIX, Number(mmsi.slice(0, 3)));
  if (!kind) return null;
  const words = safetyText?.split(' ') ?? [];
  const isActive = statusCode === BEACON_ACTIVE_STATUS_CODE || words.includes('ACTIVE');
  const isDeclaredTest = statusCode === BEACON_TEST_STATUS_CODE || words.includes('TEST');
  return { kind, isTest: isDeclaredTest && !isActive };
}
