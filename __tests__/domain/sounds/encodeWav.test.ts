import { encodeWav, quantizeSamples } from '../../../src/domain/sounds/encodeWav';

test('writes the same bytes as the wave module of Python', () => {
  expect(Buffer.from(encodeWav(Int16Array.of(1, -2, 32_767), 8000)).toString('base64')).toBe(
    'UklGRioAAABXQVZFZm10IBAAAAABAAEAQB8AAIA+AAACABAAZGF0YQYAAAABAP7//38=',
  );
});

test('clips an amplitude outside -1 to 1 instead of wrapping it', () => {
  expect([...quantizeSamples([-2, 0, 2])]).toEqual([-32_767, 0, 32_767]);
});
