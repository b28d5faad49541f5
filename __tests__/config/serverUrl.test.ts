import { assertServerUrl } from '../../scripts/assertServerUrl';
import { resolveServerUrl } from '../../src/config/serverUrl';

test.each([
  ['https://example.org/', null, 'https://example.org'],
  [null, null, null],
  [null, 'http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  [null, 'file:///main.jsbundle', 'http://localhost:3000'],
])('serverUrl %j with debug bundle %j resolves to %j', (serverUrl, bundleUrl, expectedUrl) => {
  expect(resolveServerUrl(serverUrl, bundleUrl)).toBe(expectedUrl);
});

test('a release build refuses plain HTTP', () => {
  expect(() => assertServerUrl('http://example.org', { isRelease: true })).toThrow(
    'a release build requires https://',
  );
});

test.each([
  [null, true],
  ['https://example.org', true],
  ['http://example.org', false],
])('serverUrl %j is accepted when isRelease is %s', (serverUrl, isRelease) => {
  expect(() => assertServerUrl(serverUrl, { isRelease })).not.toThrow();
});

test.each(['', 'example.org', 'wss://example.org', undefined])(
  'serverUrl %j is refused',
  serverUrl => {
    expect(() => assertServerUrl(serverUrl, { isRelease: false })).toThrow(
      'expected null or a URL',
    );
  },
);
