import fc from 'fast-check';
import {
  formatCorrection,
  formatDegreesMinutes,
  formatEastWest,
  formatHourAngle,
} from '../../../src/domain/celestial/formatAngles';
import { parseTimeOfDay } from '../../../src/domain/celestial/observation';
import { assertProperty } from '../../support/assertProperty';

test.each([
  ['32°00.0′', formatDegreesMinutes, 31.9999],
  ['−0°30.0′', formatDegreesMinutes, -0.5],
  ['000°00.0′', formatHourAngle, 359.9999],
  ['007°03.0′', formatHourAngle, 7.05],
  ['+16.2′', formatCorrection, 0.27],
  ['0.0′', formatCorrection, -0.0001],
  ['2.3°W', formatEastWest, -2.3],
  ['0.0°', formatEastWest, 0.01],
])('formats %s', (expectedText, formatAngle, angleDeg) => {
  expect(formatAngle(angleDeg)).toBe(expectedText);
});

describe('parseTimeOfDay', () => {
  test.each(['052436', '5:24:36', ' 05 24 36 ', '05.24.36', '٠٥٢٤٣٦'])('reads "%s"', text => {
    expect(parseTimeOfDay(text)).toEqual({ ok: true, value: Date.UTC(1970, 0, 1, 5, 24, 36) });
  });

  test.each([
    ['', 'invalid_format'],
    ['05:24', 'invalid_format'],
    ['12345', 'invalid_format'],
    ['240000', 'out_of_range'],
    ['05:60:00', 'out_of_range'],
  ])('rejects "%s" as %s', (text, errorCode) => {
    expect(parseTimeOfDay(text)).toEqual({ ok: false, errorCode });
  });

  test('reads back any second of the day', () => {
    assertProperty(
      fc.property(fc.nat(86_399), seconds => {
        const text = new Date(seconds * 1000).toISOString().slice(11, 19);
        expect(parseTimeOfDay(text)).toEqual({ ok: true, value: seconds * 1000 });
      }),
    );
  });
});
