import { bindUnits } from '../../src/i18n/noBreakSpaces';

test.each([
  ['Wind 19 kn · waves 2.54 m', 'Wind 19_kn · waves 2.54_m'],
  ['35 km/h, 1 cable and 1013 hPa.', '35_km/h, 1_cable and 1013_hPa.'],
  ['18 knots for 1 mile', '18_knots for 1_mile'],
  ['طولها 180 مترًا', 'طولها 180_مترًا'],
  ['على بعد 12 ميلًا بحريًا', 'على بعد 12_ميلًا بحريًا'],
  ['الموج 2.5 م، والرياح 4 عُقد', 'الموج 2.5_م، والرياح 4_عُقد'],
])('no line can break before a unit in "%s"', (text, expectedText) => {
  expect(bindUnits(text).replaceAll('\u00a0', '_')).toBe(expectedText);
});

test.each(['Rule 12 means', '3 of 5 missed', '3 من 5'])('"%s" has no unit to bind', text => {
  expect(bindUnits(text)).toBe(text);
});
