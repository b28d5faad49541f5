import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { windGridGeometrySchema, type WindGrid } from '../../src/domain/wind/windGrid';

/** Finest first. */
export const windRegionSchema = z.enum(['gulf', 'arabianSea', 'northSea', 'world']);

export type WindRegion = z.infer<typeof windRegionSchema>;

export const MAX_WIND_SAMPLE = 127;
export const UNKNOWN_WIND_SAMPLE = -128;
const MIN_SCALE_KN = 0.1;

/** `u` and `v` are base64 of signed bytes, in units of `scaleKn`. */
export const encodedWindGridSchema = windGridGeometrySchema
  .extend({
    fetchedAtMs: z.number(),
    validTimesMs: z.array(z.number()).min(2),
    scaleKn: z.number().positive(),
    u: z.string(),
    v: z.string(),
  })
  .refine(({ u, v, validTimesMs, rowCount, columnCount }) => {
    const expectedLength = 4 * Math.ceil((validTimesMs.length * rowCount * columnCount) / 3);
    return u.length === expectedLength && v.length === expectedLength;
  });

export type EncodedWindGrid = z.infer<typeof encodedWindGridSchema>;

function findMaxMagnitude(values: Float32Array): number {
  return values.reduce((max, value) => (Math.abs(value) > max ? Math.abs(value) : max), 0);
}

function encodeComponent(valuesKn: Float32Array, scaleKn: number): string {
  const samples = Int8Array.from(valuesKn, valueKn =>
    Number.isNaN(valueKn) ? UNKNOWN_WIND_SAMPLE : Math.round(valueKn / scaleKn),
  );
  return fromByteArray(new Uint8Array(samples.buffer));
}

function decodeComponent(base64: string, scaleKn: number): Float32Array {
  const samples = new Float32Array(new Int8Array(toByteArray(base64)));
  return samples.map(sample => (sample === UNKNOWN_WIND_SAMPLE ? NaN : sample * scaleKn));
}

export function encodeWindGrid({ u, v, ...grid }: WindGrid, fetchedAtMs: number): EncodedWindGrid {
  const maxKn = Math.max(findMaxMagnitude(u), findMaxMagnitude(v));
  const scaleKn = Math.max(MIN_SCALE_KN, maxKn / MAX_WIND_SAMPLE);
  return {
    ...grid,
    fetchedAtMs,
    scaleKn,
    u: encodeComponent(u, scaleKn),
    v: encodeComponent(v, scaleKn),
  };
}

export function decodeWindGrid({ u, v, scaleKn, fetchedAtMs, ...grid }: EncodedWindGrid): WindGrid {
  return { ...grid, u: decodeComponent(u, scaleKn), v: decodeComponent(v, scaleKn) };
}
