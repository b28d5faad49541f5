import { vesselCatalog } from '../../../src/catalog/vessels';
import { describeVisibleLights } from '../../../src/components/lights/describeLights';
import { getTranslator } from '../../../src/i18n/getTranslator';

function describeVessel(language, vesselId, bearingDeg) {
  const t = getTranslator(language).getFixedT(null, 'lights');
  return describeVisibleLights(t, vesselCatalog.getById(vesselId), bearingDeg);
}

test.each([
  ['power-driven-50m-or-more', 0, 'white over white, green lower left, red lower right'],
  ['fishing', 270, 'red over white, red lower right'],
  ['towing-short-tow', 180, 'yellow over white'],
  ['sailing-tricolour', 0, 'green, red to the right'],
  ['air-cushion', 180, 'flashing yellow over white'],
  ['anchored-100m-or-more', 90, 'white, white lower left, lit decks'],
])('%s from %d° is "%s"', (vesselId, bearingDeg, expectedText) => {
  expect(describeVessel('en', vesselId, bearingDeg)).toBe(expectedText);
});

test('a light directly behind another is not described', () => {
  expect(describeVessel('en', 'submerged-tow', 0)).toBe('white');
});

test('left and right are not mirrored in Arabic', () => {
  expect(describeVessel('ar', 'fishing', 270)).toBe('أحمر فوق أبيض، أحمر أدنى إلى اليمين');
});
