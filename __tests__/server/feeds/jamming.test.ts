import fc from 'fast-check';
import { jammingMapSchema } from '../../../protocol/feeds/jamming';
import { parseIntegrityReport } from '../../../server/feeds/jamming/aircraftReports';
import { createRange } from '../../../src/domain/arrays';
import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import { positionSchema } from '../../../src/domain/geodesy/position';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { assertProperty, mixWithJson } from '../../support/assertProperty';
import { startTestFeeds, waitUntil } from '../../support/upstream';

const HORMUZ = { lat: 26.5, lon: 56.2 };
const AIRCRAFT = {
  hex: '896001',
  type: 'adsb_icao',
  version: 2,
  alt_baro: 35_000,
  nic: 7,
  nac_p: 8,
  seen_pos: 1,
  ...HORMUZ,
};
const NO_POSITION = { lat: undefined, lon: undefined, nic: undefined };
const LOST_FIX = { gpsOkBefore: 1_799_395_000, gpsOkLat: HORMUZ.lat, gpsOkLon: HORMUZ.lon };

describe('an aircraft', () => {
  test.each([
    ['at both thresholds', {}, false],
    ['without type, as dump1090 reports it', { type: undefined }, false],
    ['without nac_p', { nac_p: undefined }, false],
    ['whose low nic comes from multilateration', { nic: 0, mlat: ['lat', 'lon', 'nic'] }, false],
    ['with a low nic', { nic: 6 }, true],
    ['with a low nac_p', { nac_p: 7 }, true],
    ['that has lost its position', { ...NO_POSITION, ...LOST_FIX }, true],
    ['with a false position after losing its fix', { lat: 10, ...LOST_FIX }, true],
    [
      'with only a last position',
      { ...NO_POSITION, nac_p: 0, lastPosition: { ...HORMUZ, seen_pos: 200 } },
      true,
    ],
  ])('%s is counted', (_name, fields, isDegraded) => {
    expect(parseIntegrityReport({ ...AIRCRAFT, ...fields })).toEqual({
      aircraftId: AIRCRAFT.hex,
      position: HORMUZ,
      isDegraded,
    });
  });

  test.each([
    ['on the ground', { alt_baro: 'ground', nic: 0 }],
    ['located by multilateration', { type: 'mlat', nic: 0 }],
    ['with ADS-B version 0', { version: 0, nic: 0 }],
    ['without integrity fields', { nic: undefined, nac_p: undefined }],
    ['with an old position', { seen_pos: 300 }],
    ['with an invalid position', { lat: 95 }],
  ])('%s is not counted', (_name, fields) => {
    expect(parseIntegrityReport({ ...AIRCRAFT, ...fields })).toBeNull();
  });
});

test('no aircraft record throws or gives an invalid position', () => {
  const fields = Object.entries({ ...AIRCRAFT, ...LOST_FIX, lastPosition: HORMUZ }).map(
    ([name, value]) => [name, mixWithJson(fc.constant(value))],
  );
  const records = fc.record(Object.fromEntries(fields), { requiredKeys: ['hex', 'type'] });
  assertProperty(
    fc.property(
      mixWithJson(records),
      record => positionSchema.optional().safeParse(parseIntegrityReport(record)?.position).success,
    ),
    1000,
  );
});

describe('the map', () => {
  let feeds, upstream, clock;

  beforeEach(async () => {
    ({ feeds, upstream, clock } = await startTestFeeds());
  });

  function serveAircraft(aircraftCount, degradedCount) {
    const aircraft = createRange(aircraftCount).map(index => ({
      ...AIRCRAFT,
      hex: String(index),
      nic: index < degradedCount ? 0 : 8,
    }));
    upstream.respond = () => ({ body: { now: clock.getNowMs() / SECOND_MS, aircraft } });
  }

  async function pollAfter(durationMs) {
    await feeds.jamming.getMap();
    clock.advanceTime(durationMs);
    const getEndMs = async () => (await feeds.jamming.getMap().catch(() => null))?.windowEndMs;
    await waitUntil(async () => (await getEndMs()) === clock.getNowMs());
    return feeds.jamming.getMap();
  }

  test.each([
    [1, 1, 'low'],
    [2, 51, 'low'],
    [2, 50, 'medium'],
    [2, 11, 'medium'],
    [2, 10, 'high'],
  ])('rates %i degraded aircraft of %i as %s', async (degradedCount, aircraftCount, level) => {
    serveAircraft(aircraftCount, degradedCount);
    expect((await feeds.jamming.getMap()).cells[0]).toMatchObject({
      level,
      aircraftCount,
      degradedCount,
    });
  });

  test('has the boundary of an observed cell, and its unobserved neighbours', async () => {
    serveAircraft(1, 0);
    const [cell, ...neighbours] = jammingMapSchema.parse(await feeds.jamming.getMap()).cells;
    expect(
      Math.max(...cell.boundary.map(vertex => computeDistanceNm(vertex, HORMUZ))),
    ).toBeLessThan(32);
    expect(neighbours.map(({ level }) => level)).toEqual(Array(6).fill('unobserved'));
  });

  test('counts an aircraft once per cell, as degraded if it ever was', async () => {
    serveAircraft(5, 3);
    await feeds.jamming.getMap();
    serveAircraft(5, 0);
    expect((await pollAfter(MINUTE_MS)).cells[0]).toMatchObject({
      aircraftCount: 5,
      degradedCount: 3,
    });
  });

  test('covers the last six hours', async () => {
    serveAircraft(5, 3);
    await feeds.jamming.getMap();
    serveAircraft(0, 0);
    expect(await pollAfter(7 * HOUR_MS)).toMatchObject({
      windowStartMs: clock.getNowMs() - 6 * HOUR_MS,
      cells: [],
    });
  });

  test('skips an invalid record', async () => {
    upstream.respond = () => ({ body: { now: clock.getNowMs(), ac: [null, AIRCRAFT] } });
    expect((await feeds.jamming.getMap()).cells).toHaveLength(7);
  });

  test('reads the v2 form', async () => {
    const timeMs = clock.getNowMs() - SECOND_MS;
    upstream.respond = () => ({ body: { now: timeMs, ac: [AIRCRAFT] } });
    expect(await feeds.jamming.getMap()).toMatchObject({
      windowEndMs: timeMs,
      cells: { length: 7 },
    });
  });

  test('is refused if the receiver has stopped updating its file', async () => {
    upstream.respond = () => ({ body: { now: clock.getNowMs() - HOUR_MS, ac: [AIRCRAFT] } });
    await expect(feeds.jamming.getMap()).rejects.toThrow();
  });
});

test('several addresses are polled in turn into one map', async () => {
  const { feeds, upstream, clock, restartFeeds } = await startTestFeeds();
  const { ADSB_URL: url } = upstream.environment;
  restartFeeds({ ADSB_URL: [`${url}?hex=a`, `${url}?hex=b`] });
  upstream.respond = ({ searchParams }) => ({
    body: { now: clock.getNowMs(), ac: [AIRCRAFT, { ...AIRCRAFT, hex: searchParams.get('hex') }] },
  });
  await feeds.jamming.getMap();
  clock.advanceTime(MINUTE_MS / 2);
  await waitUntil(async () => (await feeds.jamming.getMap()).windowEndMs === clock.getNowMs());
  expect((await feeds.jamming.getMap()).cells[0].aircraftCount).toBe(3);
});

test('a list without a usable record is logged, and gives no map', async () => {
  const { feeds, upstream, clock, logFailure } = await startTestFeeds();
  upstream.respond = () => ({ body: { now: clock.getNowMs(), ac: [{ icao: '896001' }] } });
  await expect(feeds.jamming.getMap()).rejects.toThrow();
  expect(logFailure).toHaveBeenCalledWith('adsb', expect.stringContaining('none of 1 records'));
});

test('the User-Agent carries OPERATOR_CONTACT', async () => {
  const { feeds, upstream } = await startTestFeeds({ OPERATOR_CONTACT: 'ops@example.org' });
  upstream.respond = jest.fn();
  await feeds.jamming.getMap();
  const [[, response]] = upstream.respond.mock.calls;
  expect(response.req.headers['user-agent']).toBe('Rubban (ops@example.org)');
});
