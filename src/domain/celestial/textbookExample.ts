// The morning Sun sight that chapters 4, 5 and 7 of the celestial book work by hand.
import type { CompassReading } from './checkCompass';
import type { SextantReading } from './correctAltitude';
import type { Observation } from './observation';

export const TEXTBOOK_OBSERVATION: Observation = {
  body: 'sun',
  position: { lat: 24 + 40 / 60, lon: 58 + 20 / 60 },
  timeMs: Date.parse('2027-02-10T05:24:36Z'),
};

export const TEXTBOOK_SEXTANT_READING: SextantReading = {
  sextantAltitudeDeg: 31 + 53.8 / 60,
  indexErrorArcmin: 1.5,
  eyeHeightM: 24,
  limb: 'lower',
};

export const TEXTBOOK_COMPASS_READING: CompassReading = {
  compassType: 'magnetic',
  bearingDeg: 123,
  variationDeg: 1.5,
};
