import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseSettings, settingsSchema } from '../../server/settings';

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(parseSettings({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['TRUSTED_PROXIES', '127.0.0.1, true'],
  ['MAX_CHALLENGES', '0'],
  ['INSTRUCTOR_EXTRA_FIELDS', '{reasoning_effort:none}'],
  ['OPERATOR_CONTACT', 'ربّان'],
  ['AIS_TCP_ADDRESS', 'localhost'],
  ['AIS_TCP_ADDRESS', 'localhost:70000'],
  ['WEATHER_MARINE_URL', 'localhost:8080'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`variable ${name}:`);
});

test.each([
  ['localhost:5631', 'localhost'],
  ['tcp://127.0.0.1:5631', '127.0.0.1'],
  ['[::1]:5631', '::1'],
])('AIS_TCP_ADDRESS=%s is a host and a port', (address, host) => {
  expect(parseSettings({ AIS_TCP_ADDRESS: address }).AIS_TCP_ADDRESS).toEqual({ host, port: 5631 });
});

test.each([' ', ',', ', '])('ADSB_URL is a list separated by "%s"', separator => {
  const expectedUrls = [
    'http://127.0.0.1/?circle=26,56,250',
    'http://127.0.0.1/v2/point/28/50/250',
  ];
  expect(parseSettings({ ADSB_URL: expectedUrls.join(separator) }).ADSB_URL).toEqual(expectedUrls);
});

test('.env.example holds the defaults', () => {
  const environment = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(parseSettings(environment)).toEqual(parseSettings({}));
});

test.each(['.env.example', 'docs/server.md'])('%s lists every setting', filePath => {
  const text = readFileSync(filePath, 'utf8');
  expect(Object.keys(settingsSchema.shape).filter(name => !text.includes(name))).toEqual([]);
});
