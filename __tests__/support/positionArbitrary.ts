import fc from 'fast-check';

const STEPS_PER_DEGREE = 1e6;

function createAngleArbitrary(maxDeg) {
  const max = maxDeg * STEPS_PER_DEGREE;
  return fc.integer({ min: -max, max }).map(stepCount => stepCount / STEPS_PER_DEGREE);
}

export const positionArbitrary = fc.record({
  lat: createAngleArbitrary(89),
  lon: createAngleArbitrary(180),
});
