import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { z } from 'zod';
import { summarizeError } from '../../../src/domain/errorLog/summarizeError';
import { assertProperty } from '../../support/assertProperty';

function captureError(operation) {
  try {
    operation();
  } catch (error) {
    return error;
  }
  throw new Error('operation did not throw');
}

test.each([
  ['JSON.parse', captureError(() => JSON.parse('Layla 25.37'))],
  ['zod', captureError(() => z.strictObject({}).parse({ 'Layla 25.37': 1 }))],
  ['the XML parser', captureError(() => new SaxesParser().write('<gpx><Layla25.37>').close())],
  ['the file system', captureError(() => readFileSync('missing/Layla 25.37.gpx'))],
  ['a URL', new Error('Could not open URL geo:25.37,55.12?q=Layla')],
  ['an unquoted file name', new Error('Cannot copy Layla 25.37 ليلى.gpx')],
  ['a cause', new Error('Failed', { cause: new Error('Layla 25.37') })],
  ['a forged stack frame', new Error('Bad input\n    at Layla (file:25:37)')],
  ['a native rejection', { name: 'Layla', code: 25.37, message: 'Layla', userInfo: 'Layla' }],
  ['a thrown string', 'Layla 25.37'],
])('drops the input quoted by %s', (_source, error) => {
  expect(error.cause?.message ?? error.message ?? error).toContain('Layla');
  expect(JSON.stringify(summarizeError(error))).not.toMatch(/Layla|ليلى|25\.37/);
});

test.each([
  [new TypeError('Network request failed'), 'TypeError: Network request failed'],
  [
    new TypeError("Cannot read property 'x' of undefined"),
    'TypeError: Cannot read property … of undefined',
  ],
  [new Error('Unknown id "not for the share"'), 'Error: Unknown id …'],
  [
    { code: 2, message: 'No location provider available.' },
    'Error [2]: No location provider available.',
  ],
  [
    { code: 'EUNSPECIFIED', message: 'java.io.IOException: disk full' },
    'Error [EUNSPECIFIED]: java.io.IOException: disk full',
  ],
  [new Error('Load failed', { cause: { code: -1 } }), 'Error: Load failed\nCaused by Error [-1]'],
  [undefined, 'Error'],
])('keeps the technical part of error %#', (error, expectedDescription) => {
  expect(summarizeError(error).description).toBe(expectedDescription);
});

test("keeps a Hermes stack's functions and offsets, without its paths", () => {
  const stack = [
    'Error: Failed',
    '    at loadSound (address at /var/containers/3F2A/main.jsbundle:1:482113)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:77)',
  ].join('\n');
  expect(summarizeError({ message: 'Failed', stack }).stackFrames).toEqual([
    'loadSound (1:482113)',
    'anonymous (1:77)',
  ]);
});

test('bounds a huge error that is its own cause', () => {
  const error = new Error('failed '.repeat(1_000_000));
  error.cause = error;
  expect(JSON.stringify(summarizeError(error)).length).toBeLessThan(2000);
});

test('no digit or non-English letter of a message survives', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme' }), fc.double(), (text, latDeg) => {
      const { description } = summarizeError(new Error(`Invalid ${latDeg} value ${text}`));
      expect(description).toMatch(/^[A-Za-z ().,:;!'…]*$/);
    }),
  );
});

test('accepts any thrown value', () => {
  assertProperty(
    fc.property(fc.anything(), value => {
      expect(summarizeError(value).description).toMatch(/Error/);
    }),
  );
});
