import type {
  OrbitalElements,
  OrbitConstellation,
  SatelliteElements,
} from '../../../protocol/feeds/orbitalElements';
import { createRange } from '../../../src/domain/arrays';
import { normalizeBearing } from '../../../src/domain/geodesy/angles';
import { padNumber } from '../../../src/domain/text/formatNumbers';
import { DAY_MS } from '../../../src/domain/time';

/** A Walker constellation with the real system's planes, inclination and period. */
interface OrbitalShell {
  constellation: OrbitConstellation;
  planeCount: number;
  slotCount: number;
  inclinationDeg: number;
  revolutionsPerDay: number;
  /** Follows the pattern of the real catalogue's names. */
  formatName(satelliteNumber: number): string;
}

const SHELLS: OrbitalShell[] = [
  {
    constellation: 'gps',
    planeCount: 6,
    slotCount: 5,
    inclinationDeg: 55,
    revolutionsPerDay: 2.0056,
    formatName: number => `GPS BIII-${number} (PRN ${padNumber(number, 2)})`,
  },
  {
    constellation: 'glonass',
    planeCount: 3,
    slotCount: 8,
    inclinationDeg: 64.8,
    revolutionsPerDay: 2.131,
    formatName: number => `COSMOS ${2500 + number} (${730 + number})`,
  },
  {
    constellation: 'galileo',
    planeCount: 3,
    slotCount: 9,
    inclinationDeg: 56,
    revolutionsPerDay: 1.7047,
    formatName: number => `GSAT02${padNumber(number, 2)} (GALILEO ${number})`,
  },
  {
    constellation: 'beidou',
    planeCount: 3,
    slotCount: 8,
    inclinationDeg: 55,
    revolutionsPerDay: 1.8623,
    formatName: number => `BEIDOU-3 M${number} (C${18 + number})`,
  },
  {
    constellation: 'beidou',
    planeCount: 3,
    slotCount: 2,
    inclinationDeg: 55,
    revolutionsPerDay: 1.0027,
    formatName: number => `BEIDOU-3 IGSO-${number} (C${padNumber(5 + number, 2)})`,
  },
];

const FIRST_CATALOG_NUMBER = 90_000;

function listSatellites(
  shell: OrbitalShell,
  shellIndex: number,
  epochDay: number,
): SatelliteElements[] {
  const { constellation, planeCount, slotCount, revolutionsPerDay } = shell;
  const satelliteCount = planeCount * slotCount;
  return createRange(satelliteCount).map(index => {
    const serialNumber = shellIndex * 100 + index + 1;
    return {
      constellation,
      omm: {
        OBJECT_NAME: shell.formatName(index + 1),
        OBJECT_ID: `2020-${padNumber(serialNumber, 3)}A`,
        NORAD_CAT_ID: FIRST_CATALOG_NUMBER + serialNumber,
        ELEMENT_SET_NO: 999,
        EPOCH: new Date(epochDay * DAY_MS).toISOString().replace('Z', '000'),
        MEAN_MOTION: revolutionsPerDay,
        ECCENTRICITY: 0.002,
        INCLINATION: shell.inclinationDeg,
        RA_OF_ASC_NODE: normalizeBearing((360 * index) / planeCount + 37 * shellIndex),
        ARG_OF_PERICENTER: 0,
        MEAN_ANOMALY: normalizeBearing(
          360 * (index / satelliteCount + revolutionsPerDay * epochDay),
        ),
        BSTAR: 0,
        MEAN_MOTION_DOT: 0,
        MEAN_MOTION_DDOT: 0,
      },
    };
  });
}

export function createFakeOrbitalElements(nowMs: number): OrbitalElements {
  const epochDay = Math.floor(nowMs / DAY_MS);
  return {
    fetchedAtMs: nowMs,
    satellites: SHELLS.flatMap((shell, index) => listSatellites(shell, index, epochDay)),
  };
}
