import { radioCallCatalog } from '../../../src/catalog/vhf';
import { HOUR_MS } from '../../../src/domain/time';
import { buildPhraseValues, fillPhrase } from '../../../src/domain/vhf/fillPhrase';

const NOW_MS = Date.UTC(2027, 0, 8, 9);
const PROFILE = { name: 'Al Dana [MMSI]', callSign: null, mmsi: '470555000', personCount: 18 };
const FIX = { lat: 26.5, lon: 56.25, source: 'phone', timeMs: NOW_MS - HOUR_MS };

function fillCall(callId, ownPosition) {
  const values = buildPhraseValues(PROFILE, ownPosition, null, NOW_MS);
  return radioCallCatalog.getById(callId).steps.map(({ phrase }) =>
    fillPhrase(phrase, values)
      .map(part => part.text)
      .join(''),
  );
}

test.each([
  ['26°30.0′N 056°15.0′E', { fix: FIX }],
  ['26°30.0′N 056°15.0′E BY DEAD RECKONING', { fix: { ...FIX, source: 'deadReckoning' } }],
  [
    'UNCERTAIN. LAST KNOWN POSITION 26°30.0′N 056°15.0′E AT 0800 UTC',
    { fix: { ...FIX, lat: 25, isSuspect: true }, lastGoodFix: FIX },
  ],
  ['[position]', { fix: null, lastGoodFix: { ...FIX, timeMs: 0 } }],
])('a position is spoken as %s', (expectedText, ownPosition) => {
  expect(fillCall('pan-pan', ownPosition)).toContain(`MY POSITION IS\n${expectedText}`);
});

test("a safety call's channel and danger are not filled with own ship's data", () => {
  expect(fillCall('securite', { fix: FIX }).join()).not.toMatch(/18|26°/);
});

test('brackets in a name stay text', () => {
  expect(fillCall('mayday', {})).toContain('MAYDAY AL DANA [MMSI] [call sign] MMSI\u00a0470555000');
});
