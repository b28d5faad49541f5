import { parseSettings } from '../../server/settings';
import { checkSources } from '../../server/sourceChecks/checkSources';
import { createTestClock } from '../support/createTestClock';
import { startLoopbackSources } from '../support/startLoopbackSources';
import { startLoopbackServer } from '../support/upstream';

let sources;

beforeEach(async () => {
  sources = await startLoopbackSources();
});

afterEach(() => sources.stopSources());

async function listProblems(environment) {
  const settings = parseSettings({ ...sources.environment, ...environment });
  const clock = createTestClock(Date.now());
  const results = [];
  for await (const result of checkSources({ settings, clock })) results.push(result);
  expect(results).toHaveLength(7);
  return results.filter(({ status }) => status !== 'ok');
}

test('working sources have no problem', async () => {
  expect(await listProblems()).toEqual([]);
});

test('a source without an address is off', async () => {
  expect(await listProblems({ ADSB_URL: '' })).toMatchObject([
    { settingName: 'ADSB_URL', status: 'off' },
  ]);
});

test.each([
  ['WEATHER_MARINE_URL', '/missing', 'HTTP status 404'],
  ['ADSB_URL', '/gp.php', 'malformed response body'],
  ['ORBITAL_ELEMENTS_URL', '/missing', 'HTTP status 404'],
  ['INSTRUCTOR_BASE_URL', '/missing', 'HTTP status 404, code=model_not_found'],
])('%s with the path %s fails with "%s"', async (settingName, pathname, detail) => {
  expect(await listProblems({ [settingName]: sources.baseUrl + pathname })).toEqual([
    { settingName, status: 'failed', detail },
  ]);
});

test.each([
  ['AIS_TCP_ADDRESS', 'tcp'],
  ['WEATHER_FORECAST_URL', 'http'],
])('%s with a closed port names the cause', async (settingName, scheme) => {
  const { address, stopServer } = await startLoopbackServer();
  stopServer();
  expect(await listProblems({ [settingName]: `${scheme}://${address}` })).toMatchObject([
    { settingName, detail: expect.stringContaining('ECONNREFUSED') },
  ]);
});
