import type { Particulars } from '../nmea/aisMessage';

/** The codes of AIS message 21. Most marks have one as a beacon and one as a buoy. */
const CODES_BY_AID_TYPE = {
  referencePoint: [1],
  racon: [2],
  structure: [3],
  light: [5, 6],
  leadingLight: [7, 8],
  northCardinal: [9, 20],
  eastCardinal: [10, 21],
  southCardinal: [11, 22],
  westCardinal: [12, 23],
  portHand: [13, 24],
  starboardHand: [14, 25],
  preferredChannel: [15, 16, 26, 27],
  isolatedDanger: [17, 28],
  safeWater: [18, 29],
  special: [19, 30],
  lightVessel: [31],
};

type AidType = keyof typeof CODES_BY_AID_TYPE;

export function getAidType({ aidTypeCode }: Particulars): AidType | undefined {
  const aidTypes = Object.keys(CODES_BY_AID_TYPE) as AidType[];
  return aidTypes.find(aidType => CODES_BY_AID_TYPE[aidType].includes(aidTypeCode ?? 0));
}
