import fc from 'fast-check';
import { getCelestialBody } from '../../../src/catalog/stars';
import { checkCompass, getGyroErrorName } from '../../../src/domain/celestial/checkCompass';
import { computeSkyPosition } from '../../../src/domain/celestial/computeSkyPosition';
import { formatDegreesMinutes } from '../../../src/domain/celestial/formatAngles';
import { reduceSight } from '../../../src/domain/celestial/reduceSight';
import {
  TEXTBOOK_OBSERVATION as observation,
  TEXTBOOK_SEXTANT_READING as reading,
} from '../../../src/domain/celestial/textbookExample';
import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import { HOUR_MS } from '../../../src/domain/time';
import sights from '../../fixtures/celestial/sights.json';
import { assertProperty } from '../../support/assertProperty';

function shiftObservation(hourCount) {
  return { ...observation, timeMs: observation.timeMs + hourCount * HOUR_MS };
}

test.each(sights.rows)(
  'Hc and Zn of %s at %s agree with the US Naval Observatory',
  (bodyId, ut1, lat, lon, expectedHcDeg, expectedZnDeg) => {
    const { altitudeDeg, azimuthDeg } = computeSkyPosition(
      getCelestialBody(bodyId),
      { lat, lon },
      Date.parse(ut1),
    );

    expect(Math.abs(altitudeDeg - expectedHcDeg) * 60).toBeLessThan(0.5);
    expect(azimuthDeg).toBeCloseTo(expectedZnDeg, 1);
  },
);

describe('reduceSight', () => {
  const baseInterceptNm = reduceSight(observation, reading).interceptNm;

  test('reproduces the Spica sight of Bowditch (2024), section 2010', () => {
    const sight = reduceSight(
      {
        body: getCelestialBody('spica'),
        position: { lat: -41, lon: 128.31167 },
        timeMs: Date.parse('2024-06-02T08:24:03Z'),
      },
      { sextantAltitudeDeg: 33 + 1.3 / 60, indexErrorArcmin: 1, eyeHeightM: 9.45, limb: 'lower' },
    );

    expect(sight.corrections.trueAltitudeDeg).toBeCloseTo(32.89, 3);
    expect(Math.abs(sight.interceptNm - 3)).toBeLessThan(0.2);
  });

  test('reproduces the line of position in the celestial book', () => {
    const sight = reduceSight(observation, reading);

    expect(sight).toMatchObject({
      lineBearingDeg: expect.closeTo(37.5, 1),
      warning: null,
    });
    const expectedPoint = { lat: 24 + 37.4 / 60, lon: 58 + 23.7 / 60 };
    expect(computeDistanceNm(sight.terminalPoint, expectedPoint)).toBeLessThan(0.2);
  });

  test('reproduces the Moon’s corrections in the celestial book', () => {
    const { corrections } = reduceSight(
      { ...shiftObservation(9), body: 'moon' },
      { sextantAltitudeDeg: 34.5, indexErrorArcmin: 0, eyeHeightM: 0, limb: 'lower' },
    );

    expect(formatDegreesMinutes(corrections.trueAltitudeDeg)).toBe('35°30.0′');
  });

  test.each([
    [10, 1010, -9.9],
    [40, 1010, -8.9],
    [10, 960, -9.4],
  ])('refraction at 5° in %d °C and %d hPa is %d′', (temperatureC, pressureHpa, expectedArcmin) => {
    const lowReading = {
      sextantAltitudeDeg: 5,
      indexErrorArcmin: 0,
      eyeHeightM: 0,
      limb: 'lower',
      atmosphere: { temperatureC, pressureHpa },
    };

    expect(reduceSight(observation, lowReading).corrections.refractionDeg * 60).toBeCloseTo(
      expectedArcmin,
    );
  });

  test('allows for the Earth’s flattening in the Moon’s parallax, as the US Naval Observatory does', () => {
    const { corrections } = reduceSight(
      {
        body: 'moon',
        position: { lat: -39.6759, lon: -142.794 },
        timeMs: Date.parse('2004-01-26T04:12:38Z'),
      },
      { sextantAltitudeDeg: 35.5116, indexErrorArcmin: 0, eyeHeightM: 0, limb: 'lower' },
    );

    expect(corrections.parallaxDeg).toBeCloseTo(0.763256, 3);
  });

  test('reproduces the latitude by Polaris in the celestial book', () => {
    const { latDeg } = reduceSight(
      {
        body: getCelestialBody('polaris'),
        position: { lat: 22, lon: 61 },
        timeMs: Date.parse('2027-04-15T14:55Z'),
      },
      { sextantAltitudeDeg: 22 + 10.6 / 60, indexErrorArcmin: 0, eyeHeightM: 0, limb: 'lower' },
    );

    expect(formatDegreesMinutes(latDeg)).toBe('22°03.0′');
  });

  test('warns of a meridian altitude taken hours from the passage', () => {
    expect(reduceSight(observation, reading, 'south').warning).toBe('offMeridian');
  });

  test('subtracts the semi-diameter for the upper limb', () => {
    expect(reduceSight(observation, { ...reading, limb: 'upper' }).interceptNm).toBeCloseTo(
      baseInterceptNm - 2 * 16.2,
    );
  });

  test('adds an index error that is off the arc', () => {
    expect(
      reduceSight(observation, { ...reading, indexErrorArcmin: -1.5 }).interceptNm,
    ).toBeCloseTo(baseInterceptNm + 2 * 1.5);
  });

  test('gives a zero intercept when repeated from the terminal point', () => {
    assertProperty(
      fc.property(fc.double({ min: 20, max: 45, noNaN: true }), sextantAltitudeDeg => {
        const variedReading = { ...reading, sextantAltitudeDeg };
        const position = reduceSight(observation, variedReading).terminalPoint;
        expect(
          Math.abs(reduceSight({ ...observation, position }, variedReading).interceptNm),
        ).toBeLessThan(0.11);
      }),
    );
  });

  test.each([
    ['longIntercept', 4],
    ['belowHorizon', 12],
  ])('warns %s when the time is %d hours out', (expectedWarning, hourCount) => {
    expect(reduceSight(shiftObservation(hourCount), reading).warning).toBe(expectedWarning);
  });

  test.each([
    ['lowAltitude', { lat: 60, lon: 58 }],
    ['nearZenith', { lat: -12, lon: 102 }],
  ])('warns %s', (expectedWarning, position) => {
    const sextantAltitudeDeg = computeSkyPosition('sun', position, observation.timeMs).altitudeDeg;

    expect(
      reduceSight({ ...observation, position }, { ...reading, sextantAltitudeDeg }).warning,
    ).toBe(expectedWarning);
  });
});

describe('checkCompass', () => {
  test.each([
    [128.5, 'high'],
    [126.5, 'low'],
    [127.5, 'none'],
  ])('names the error of gyro bearing %d as %s', (bearingDeg, expectedName) => {
    const { errorDeg } = checkCompass(observation, { compassType: 'gyro', bearingDeg });

    expect(getGyroErrorName(errorDeg)).toBe(expectedName);
  });

  test.each([
    [1.5, 3],
    [-1.5, 6],
  ])('leaves from variation %d a deviation of %d', (variationDeg, expectedDeviationDeg) => {
    const { deviationDeg } = checkCompass(observation, {
      compassType: 'magnetic',
      bearingDeg: 123,
      variationDeg,
    });

    expect(deviationDeg).toBeCloseTo(expectedDeviationDeg, 1);
  });

  test.each([359, 1])('takes the short way round north for Polaris on %d', bearingDeg => {
    const { errorDeg } = checkCompass(
      { ...observation, body: getCelestialBody('polaris') },
      { compassType: 'gyro', bearingDeg },
    );

    expect(Math.abs(errorDeg)).toBeLessThan(2);
  });

  test.each([
    ['belowHorizon', 12, 270],
    ['largeError', 0, 150],
    ['highAltitude', 3, 181],
  ])('warns %s', (expectedWarning, hourCount, bearingDeg) => {
    expect(
      checkCompass(shiftObservation(hourCount), { compassType: 'gyro', bearingDeg }).warning,
    ).toBe(expectedWarning);
  });
});
