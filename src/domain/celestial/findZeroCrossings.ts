import { createRange, getItemAt } from '../arrays';
import { HOUR_MS } from '../time';
import { containsTime, type TimeRange } from '../timeZones';

const TOLERANCE_MS = 100;

export interface Crossing {
  timeMs: number;
  kind: 'rise' | 'set';
}

interface Sample {
  timeMs: number;
  value: number;
}

type TimeFunction = (timeMs: number) => number;

/** Samples each whole hour and each turning point, so that a brief excursion over zero is found. */
function sampleFunction(getValue: TimeFunction, { startMs, endMs }: TimeRange): Sample[] {
  const createSample = (timeMs: number) => ({ timeMs, value: getValue(timeMs) });
  const firstHour = Math.floor(startMs / HOUR_MS) - 1;
  const hourlySamples = createRange(Math.ceil(endMs / HOUR_MS) + 2 - firstHour).map(index =>
    createSample((firstHour + index) * HOUR_MS),
  );
  const samples = [...hourlySamples];
  hourlySamples.forEach(({ timeMs, value }, index) => {
    const changeBefore = value - (hourlySamples[index - 1]?.value ?? value);
    const changeAfter = (hourlySamples[index + 1]?.value ?? value) - value;
    if (changeBefore * changeAfter >= 0) return;
    const vertexHours = (changeBefore + changeAfter) / (2 * (changeBefore - changeAfter));
    samples.push(createSample(timeMs + vertexHours * HOUR_MS));
  });
  return samples.sort((left, right) => left.timeMs - right.timeMs);
}

function bisectCrossing(getValue: TimeFunction, before: Sample, after: Sample): Crossing {
  const isRising = after.value > 0;
  let startMs = before.timeMs;
  let endMs = after.timeMs;
  while (endMs - startMs > TOLERANCE_MS) {
    const middleMs = (startMs + endMs) / 2;
    const isPositive = getValue(middleMs) > 0;
    if (isPositive === isRising) endMs = middleMs;
    else startMs = middleMs;
  }
  return { timeMs: Math.round((startMs + endMs) / 2), kind: isRising ? 'rise' : 'set' };
}

/** Returns the changes of sign in `range`, in time order, of a function with about one cycle a day. */
export function findZeroCrossings(getValue: TimeFunction, range: TimeRange): Crossing[] {
  const samples = sampleFunction(getValue, range);
  return samples
    .slice(1)
    .flatMap((sample, index) => {
      const previous = getItemAt(samples, index);
      const isSameSign = previous.value > 0 ? sample.value > 0 : sample.value <= 0;
      return isSameSign ? [] : bisectCrossing(getValue, previous, sample);
    })
    .filter(({ timeMs }) => containsTime(range, timeMs));
}
