import { createFakeOrbitalElements } from '../../../dev/server/feeds/fakeOrbitalElements';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { startTestFeeds, waitUntil } from '../../support/upstream';

const OMM = { ...createFakeOrbitalElements(0).satellites[0].omm, NORAD_CAT_ID: 100_001 };

let feeds, upstream, clock, logFailure, restartFeeds;

beforeEach(async () => {
  ({ feeds, upstream, clock, logFailure, restartFeeds } = await startTestFeeds());
  upstream.respond = url => ({ body: [{ ...OMM, OBJECT_NAME: url.searchParams.get('GROUP') }] });
});

const getElements = () => feeds.orbitalElements.getElements();

test('a satellite takes its constellation from its group', async () => {
  const { satellites } = await getElements();
  expect(satellites.map(({ constellation, omm }) => `${constellation} ${omm.OBJECT_NAME}`)).toEqual(
    ['gps gps-ops', 'glonass glo-ops', 'galileo galileo', 'beidou beidou'],
  );
});

test('each group is downloaded once a day, for any number of phones and restarts', async () => {
  const [{ fetchedAtMs }] = await Promise.all([getElements(), getElements()]);
  restartFeeds();
  clock.advanceTime(23 * HOUR_MS);
  await getElements();
  clock.advanceTime(HOUR_MS);
  await waitUntil(async () => (await getElements()).fetchedAtMs === fetchedAtMs + DAY_MS);
  expect(upstream.urls).toHaveLength(8);
});

test.each([301, 403, 500])('status %i stops all requests for a day', async status => {
  upstream.respond = () => ({ status, headers: { Location: '/moved' } });
  await expect(getElements()).rejects.toThrow();
  restartFeeds();
  clock.advanceTime(23 * HOUR_MS);
  await expect(getElements()).rejects.toThrow();
  expect(upstream.urls).toHaveLength(1);
});

test('a plain-text notice with status 200 leaves the earlier elements', async () => {
  const expectedElements = await getElements();
  upstream.respond = () => ({ body: 'GP data has not updated since your last download' });
  clock.advanceTime(DAY_MS);
  await getElements();
  await waitUntil(() => logFailure.mock.calls.length > 0);
  expect(await getElements()).toEqual(expectedElements);
});

describe('after status 503 for one group', () => {
  const listConstellations = async () =>
    (await getElements()).satellites.map(({ constellation }) => constellation);

  beforeEach(() => {
    upstream.respond = url =>
      url.searchParams.get('GROUP') === 'galileo' ? { status: 503 } : { body: [OMM] };
  });

  test('the earlier groups are served, also after a restart', async () => {
    await getElements();
    restartFeeds();
    expect(await listConstellations()).toEqual(['gps', 'glonass']);
    expect(upstream.urls).toHaveLength(3);
  });

  test('the later groups follow in two hours, although that group still fails', async () => {
    await getElements();
    clock.advanceTime(2 * HOUR_MS);
    await getElements();
    await waitUntil(() => logFailure.mock.calls.length === 2);
    expect(await listConstellations()).toEqual(['gps', 'glonass', 'beidou']);
  });
});

test('a corrected address is asked at once', async () => {
  upstream.respond = url => (url.pathname === '/gp.php' ? { status: 404 } : { body: [OMM] });
  await expect(getElements()).rejects.toThrow();
  restartFeeds({ ORBITAL_ELEMENTS_URL: `${upstream.environment.ORBITAL_ELEMENTS_URL}/corrected` });
  expect((await getElements()).satellites).toHaveLength(4);
});
