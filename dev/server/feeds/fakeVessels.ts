import {
  getPositionKey,
  getTile,
  listTilesAround,
  type Tile,
} from '../../../protocol/feeds/coarsePositions';
import type { VesselReport, VesselSnapshot } from '../../../protocol/feeds/vessels';
import { normalizeSignedAngle } from '../../../src/domain/geodesy/angles';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import type { Particulars } from '../../../src/domain/nmea/aisMessage';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { NAUTICAL_MILE_M } from '../../../src/domain/units/convertUnits';
import { createFakeLocation } from '../../standIns/fakeLocation';

const ORIGIN = createFakeLocation().getReading();
const COVERED_TILE_KEYS = listTilesAround(ORIGIN).map(getPositionKey);

/** Each vessel repeats its track, starting at every even UTC hour. */
const TRACK_PERIOD_MS = 2 * HOUR_MS;
const UNDERWAY_REPORT_INTERVAL_MS = 10 * SECOND_MS;
const ANCHORED_REPORT_INTERVAL_MS = 3 * MINUTE_MS;
const FIRST_MMSI = 470_123_000;

/** A vessel passes `ORIGIN` at `cpaMinute` of the period, leaving it `cpaNm` to port. */
type Track = [name: string | null, sogKn: number, cogDeg: number, cpaNm: number, cpaMinute: number];

const TRACKS: Track[] = [
  ['GULF PEARL', 14.2, 228, 0.2, 9],
  ['AL DANA', 11.2, 84, -0.4, 24],
  ['JUMEIRAH STAR', 9.5, 318, 0.1, 44],
  ['KHOR TRADER', 12.6, 42, 0.3, 63],
  ['SIRRI SUPPLIER', 10.4, 160, -0.2, 82],
  ['DESERT ROSE', 16.8, 250, 0.4, 105],
  ['NORDIC AURORA', 18.5, 205, -2.2, 14],
  ['HORMUZ SPIRIT', 13.1, 55, -4.6, 2],
  ['SAQR 7', 7.2, 300, 1.6, 112],
  [null, 6.4, 15, 2.8, 20],
  ['EASTERN HORIZON', 15.3, 238, 8.5, 35],
  ['MUSANDAM', 12, 60, -11, 75],
  ['OCEAN FALCON', 19.6, 240, 15, 95],
  ['LIWA', 13.8, 58, -19, 55],
  ['ARABIAN DAWN', 0, 95, 3.1, 0],
  ['CORAL BAY', 0, 110, 4.2, 0],
  ['MARJAN', 0, 330, 5.3, 0],
];

/** The codes are those of AIS: see `getShipType` and `getNavigationStatus`. */
type Description = [shipTypeCode: number, statusCode: number, lengthM: number, destination: string];

/** A vessel that is not listed reports no particulars. */
const DESCRIPTIONS: Record<string, Description> = {
  'GULF PEARL': [70, 0, 229, 'AEJEA'],
  'AL DANA': [80, 0, 183, 'AEFJR'],
  'JUMEIRAH STAR': [60, 0, 42, 'AEDXB'],
  'KHOR TRADER': [70, 0, 140, 'AEKLF'],
  'SIRRI SUPPLIER': [90, 3, 62, 'SURVEY'],
  'DESERT ROSE': [60, 0, 290, 'QADOH'],
  'NORDIC AURORA': [70, 0, 366, 'AEJEA'],
  'HORMUZ SPIRIT': [80, 4, 333, 'SGSIN'],
  'SAQR 7': [52, 11, 28, 'AESHJ'],
  'EASTERN HORIZON': [70, 0, 199, 'SADMM'],
  MUSANDAM: [40, 0, 65, 'OMKHS'],
  'OCEAN FALCON': [70, 0, 300, 'KWSWK'],
  LIWA: [80, 0, 250, 'AEFJR'],
  'ARABIAN DAWN': [80, 1, 244, 'FOR ORDERS'],
  'CORAL BAY': [70, 1, 96, 'AEJEA'],
  MARJAN: [30, 7, 22, 'FISHING'],
};

function getParticulars(name: string | null, trackIndex: number): Particulars {
  const description = DESCRIPTIONS[name ?? ''];
  if (!description) return {};
  const [shipTypeCode, statusCode, lengthM, destination] = description;
  const dimensions = {
    lengthM,
    beamM: Math.round(3 + lengthM / 7),
    draughtM: Math.round(2 + lengthM / 22),
  };
  return {
    shipTypeCode,
    statusCode,
    destination,
    callSign: `A6E${2100 + trackIndex}`,
    ...dimensions,
  };
}

function createReport(track: Track, trackIndex: number, nowMs: number): VesselReport {
  const [name, sogKn, cogDeg, cpaNm, cpaMinute] = track;
  const intervalMs = sogKn > 0 ? UNDERWAY_REPORT_INTERVAL_MS : ANCHORED_REPORT_INTERVAL_MS;
  const reportMs = nowMs - ((nowMs + trackIndex * 7 * SECOND_MS) % intervalMs);
  const phaseDeg = normalizeSignedAngle(
    (360 * (reportMs - cpaMinute * MINUTE_MS)) / TRACK_PERIOD_MS,
  );
  const runNm = (sogKn * (phaseDeg / 360) * TRACK_PERIOD_MS) / HOUR_MS;
  const closestPoint = computeDestination(ORIGIN, cogDeg + 90, cpaNm * NAUTICAL_MILE_M);
  return {
    ...computeDestination(closestPoint, cogDeg, runNm * NAUTICAL_MILE_M),
    ...getParticulars(name, trackIndex),
    mmsi: String(FIRST_MMSI + trackIndex * 1000),
    name,
    sogKn,
    cogDeg: sogKn > 0 ? cogDeg : null,
    headingDeg: name === null ? null : cogDeg,
    ts: reportMs / SECOND_MS,
  };
}

/** Only the tiles around the stand-in receiver's initial position are covered. */
export function createFakeVesselSnapshot(tiles: Tile[], nowMs: number): VesselSnapshot {
  const tileKeys = tiles.map(getPositionKey);
  return {
    isReceiving: true,
    coveredTiles: tiles.filter(tile => COVERED_TILE_KEYS.includes(getPositionKey(tile))),
    vessels: TRACKS.map((track, index) => createReport(track, index, nowMs)).filter(report =>
      tileKeys.includes(getPositionKey(getTile(report))),
    ),
  };
}
