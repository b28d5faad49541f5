// The encoded polyline format, on integer coordinates, with a space between rings:
// https://developers.google.com/maps/documentation/utilities/polylinealgorithm
import type { Point } from './mercator';

const RING_SEPARATOR = ' ';
const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT;
const CHUNK_MASK = CONTINUATION_BIT - 1;

function encodeDelta(delta: number): string {
  let text = '';
  let bits = delta < 0 ? ~(delta << 1) : delta << 1;
  for (; bits > CHUNK_MASK; bits >>= CHUNK_BIT_COUNT) {
    text += String.fromCharCode((CONTINUATION_BIT | (bits & CHUNK_MASK)) + CHARACTER_OFFSET);
  }
  return text + String.fromCharCode(bits + CHARACTER_OFFSET);
}

function encodeRing(ring: Point[]): string {
  return ring
    .map(({ x, y }, index) => {
      const previous = ring[index - 1] ?? { x: 0, y: 0 };
      return encodeDelta(x - previous.x) + encodeDelta(y - previous.y);
    })
    .join('');
}

function decodeRing(text: string): Point[] {
  const ring: Point[] = [];
  let x = 0;
  let y = 0;
  let isY = false;
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index++) {
    const chunk = text.charCodeAt(index) - CHARACTER_OFFSET;
    bits |= (chunk & CHUNK_MASK) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk & CONTINUATION_BIT) continue;

    const delta = bits & 1 ? ~(bits >> 1) : bits >> 1;
    if (isY) {
      y += delta;
      ring.push({ x, y });
    } else {
      x += delta;
    }
    isY = !isY;
    bits = 0;
    shift = 0;
  }
  return ring;
}

export function encodeRings(rings: Point[][]): string {
  return rings.map(encodeRing).join(RING_SEPARATOR);
}

export function decodeRings(text: string): Point[][] {
  return text === '' ? [] : text.split(RING_SEPARATOR).map(decodeRing);
}
