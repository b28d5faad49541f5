import { z } from 'zod';
import { compressBytes, decompressBytes } from '../../src/domain/text/compression';
import { getMaskGeometry } from '../../src/domain/weather/seaMask';
import {
  gridGeometrySchema,
  mapFields,
  WEATHER_FIELDS,
  type WeatherField,
  type WeatherGrid,
} from '../../src/domain/weather/weatherGrid';

const MAX_SAMPLE = 254;
const UNKNOWN_SAMPLE = 255;

/** A field whose range does not fit in a byte uses a multiple of its step. */
const FINEST_STEPS: Record<WeatherField, number> = {
  windKn: 0.25,
  windFromDeg: 1.5,
  gustKn: 0.25,
  pressureHpa: 0.1,
  visibilityM: 100,
  waveM: 0.02,
  waveFromDeg: 3,
  wavePeriodS: 0.1,
};

/** In steps. It absorbs the error of 32-bit storage, so that a value on a step stays there. */
const ROUNDING_TOLERANCE = 0.001;
const roundUp = (stepCount: number) => Math.ceil(stepCount - ROUNDING_TOLERANCE);
const roundDown = (stepCount: number) => Math.floor(stepCount + ROUNDING_TOLERANCE);

/** These round towards the hazard, so that encoding never brings a value within a limit. */
const DIRECTED_ROUNDINGS: Partial<Record<WeatherField, typeof Math.round>> = {
  windKn: roundUp,
  gustKn: roundUp,
  waveM: roundUp,
  visibilityM: roundDown,
};

/**
 * A value is `(offset + sample) * step`. `samples` is Base64 DEFLATE data with a byte for each
 * value: its sample minus that of the same node at the previous time, modulo 256.
 */
const encodedFieldSchema = z.object({
  offset: z.int().min(0),
  step: z.number().positive(),
  samples: z.string(),
});

export const encodedWeatherGridSchema = gridGeometrySchema.extend({
  fetchedAtMs: z.number(),
  /** How much older than `fetchedAtMs` the waves are. Absent unless they were retained. */
  waveLagMs: z.number().optional(),
  validTimesMs: z.array(z.number()).min(2),
  fields: z.record(z.enum(WEATHER_FIELDS), encodedFieldSchema),
  /** Base64 DEFLATE data. */
  seaMask: z.string(),
});

type EncodedField = z.infer<typeof encodedFieldSchema>;
export type EncodedWeatherGrid = z.infer<typeof encodedWeatherGridSchema>;

function encodeField(values: Float32Array, field: WeatherField, nodeCount: number): EncodedField {
  const finestStep = FINEST_STEPS[field];
  const roundSteps = DIRECTED_ROUNDINGS[field] ?? Math.round;
  const knownValues = values.filter(value => !Number.isNaN(value)).sort();
  const min = knownValues.at(0) ?? 0;
  const range = (knownValues.at(-1) ?? 0) - min;
  const step = finestStep * Math.max(1, Math.ceil(range / finestStep / (MAX_SAMPLE - 1)));
  const offset = Math.floor(min / step);
  const samples = new Uint8Array(
    values.map(value => (Number.isNaN(value) ? UNKNOWN_SAMPLE : roundSteps(value / step) - offset)),
  );
  const differences = samples.map((sample, index) => sample - (samples[index - nodeCount] ?? 0));
  return { offset, step, samples: compressBytes(differences) };
}

function decompressExactly(text: string, expectedLength: number): Uint8Array {
  const bytes = decompressBytes(text);
  if (bytes.length === expectedLength) return bytes;
  throw new RangeError(`The grid has ${bytes.length} samples instead of ${expectedLength}`);
}

function decodeField(field: EncodedField, nodeCount: number, timeCount: number): Float32Array {
  const { offset, step } = field;
  const samples = decompressExactly(field.samples, nodeCount * timeCount);
  const values = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const sample = ((samples[index] ?? 0) + (samples[index - nodeCount] ?? 0)) % 256;
    samples[index] = sample;
    values[index] = sample === UNKNOWN_SAMPLE ? NaN : (offset + sample) * step;
  }
  return values;
}

export function encodeWeatherGrid(grid: WeatherGrid): EncodedWeatherGrid {
  const nodeCount = grid.rowCount * grid.columnCount;
  return {
    ...grid,
    fields: mapFields(field => encodeField(grid.fields[field], field, nodeCount)),
    seaMask: compressBytes(grid.seaMask),
  };
}

/** Throws if the samples do not fill the grid. */
export function decodeWeatherGrid(grid: EncodedWeatherGrid): WeatherGrid {
  const nodeCount = grid.rowCount * grid.columnCount;
  const mask = getMaskGeometry(grid);
  return {
    ...grid,
    fields: mapFields(field =>
      decodeField(grid.fields[field], nodeCount, grid.validTimesMs.length),
    ),
    seaMask: decompressExactly(grid.seaMask, mask.rowCount * mask.columnCount),
  };
}
