import { listTilesAround } from '../../protocol/feeds/coarsePositions';
import { getItemAt } from '../../src/domain/arrays';
import { computeDistanceNm } from '../../src/domain/geodesy/greatCircle';
import type { AisMotion, Particulars } from '../../src/domain/nmea/aisMessage';
import { SECOND_MS } from '../../src/domain/time';
import { createFakeVesselSnapshot } from '../server/feeds/fakeVessels';
import {
  completeSentence,
  encodeAidReport,
  encodeGga,
  encodePositionReport,
  encodeRmc,
  encodeSafetyBroadcast,
  encodeVoyageData,
  type Station,
} from './encodeSentences';

export const SAMPLE_OWN_MMSI = '470555000';

const RECEPTION_RANGE_NM = 20;
const NO_MOTION = { sogKn: null, cogDeg: null, headingDeg: null };

/** Assigned in turn to the dev server's vessels that have none of their own. */
const SAMPLE_PARTICULARS: Particulars[] = [
  { shipTypeCode: 70, lengthM: 229, beamM: 32, draughtM: 11.2, destination: 'AEJEA' },
  { shipTypeCode: 80, lengthM: 333, beamM: 60, draughtM: 20.5, destination: 'AEFJR' },
  { shipTypeCode: 60, lengthM: 96, beamM: 18, draughtM: 4.1, destination: 'AEDXB' },
  { shipTypeCode: 52, lengthM: 32, beamM: 11, draughtM: 4.6, destination: 'AESHJ' },
];

const AIDS: Station[] = [
  {
    ...NO_MOTION,
    mmsi: '994701001',
    name: 'SAMPLE FAIRWAY',
    aidTypeCode: 29,
    lat: 25.3,
    lon: 55.13,
  },
  {
    ...NO_MOTION,
    mmsi: '994706001',
    name: 'SAMPLE WRECK',
    aidTypeCode: 28,
    isVirtual: true,
    lat: 25.41,
    lon: 55.05,
  },
];

const SART: Station = { ...NO_MOTION, mmsi: '970010123', name: null, lat: 25.38, lon: 55.14 };

export function encodeOwnShip(motion: AisMotion, hasFix: boolean): string {
  const heading = completeSentence(`$HEHDT,${motion.headingDeg ?? ''},T`);
  if (!hasFix) return encodeRmc(null) + heading;
  const station = { ...motion, mmsi: SAMPLE_OWN_MMSI, name: null, statusCode: 0 };
  return encodeGga(motion) + encodeRmc(motion) + heading + encodePositionReport(station, 'VDO');
}

/** The dev server's vessels near `ownShip` that have reported since `sinceMs`, and two aids. */
export function encodeTraffic(ownShip: AisMotion, sinceMs: number, nowMs: number): string {
  const { vessels } = createFakeVesselSnapshot(listTilesAround(ownShip), nowMs);
  const vesselLines = vessels.map((report, index) => {
    const isHeard =
      report.ts * SECOND_MS > sinceMs && computeDistanceNm(ownShip, report) <= RECEPTION_RANGE_NM;
    if (!isHeard) return '';
    if (report.stationKind === 'aid') return encodeAidReport(report);
    const station = {
      ...getItemAt(SAMPLE_PARTICULARS, index % SAMPLE_PARTICULARS.length),
      callSign: `A6E${report.mmsi.slice(2, 6)}`,
      statusCode: report.sogKn === 0 ? 1 : 0,
      ...report,
    };
    return encodePositionReport(station) + encodeVoyageData(station);
  });
  return [...vesselLines, ...AIDS.map(encodeAidReport)].join('');
}

export function encodeSart(isTest: boolean): string {
  return (
    encodePositionReport({ ...SART, statusCode: isTest ? 15 : 14 }) +
    encodeSafetyBroadcast(SART.mmsi, isTest ? 'SART TEST' : 'SART ACTIVE')
  );
}
