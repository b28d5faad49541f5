/** The lower limit leaves a star 5° to sink during twilight before its refraction is unreliable. */
const BEST_ALTITUDES_DEG = { min: 20, max: 70 };
const IDEAL_GAP_DEG = 120;
/** The total departure from the ideal gaps that one magnitude of brightness is worth. */
const DEGREES_PER_MAGNITUDE = 25;

interface Candidate {
  altitudeDeg: number;
  azimuthDeg: number;
  body: { magnitude: number };
}

/** The arguments are in ascending order of azimuth. */
function computeCost(first: Candidate, second: Candidate, third: Candidate): number {
  return (
    Math.abs(second.azimuthDeg - first.azimuthDeg - IDEAL_GAP_DEG) +
    Math.abs(third.azimuthDeg - second.azimuthDeg - IDEAL_GAP_DEG) +
    Math.abs(first.azimuthDeg + 360 - third.azimuthDeg - IDEAL_GAP_DEG) +
    DEGREES_PER_MAGNITUDE * (first.body.magnitude + second.body.magnitude + third.body.magnitude)
  );
}

/** Returns three bright stars spread round the horizon, by azimuth, or none if fewer qualify. */
export function chooseBestStars<Item extends Candidate>(stars: readonly Item[]): Item[] {
  const { min, max } = BEST_ALTITUDES_DEG;
  const candidates = stars
    .filter(({ altitudeDeg }) => altitudeDeg >= min && altitudeDeg <= max)
    .sort((left, right) => left.azimuthDeg - right.azimuthDeg);
  let best = { cost: Infinity, stars: [] as Item[] };
  candidates.forEach((second, index) => {
    const laterCandidates = candidates.slice(index + 1);
    for (const first of candidates.slice(0, index)) {
      for (const third of laterCandidates) {
        const cost = computeCost(first, second, third);
        if (cost < best.cost) best = { cost, stars: [first, second, third] };
      }
    }
  });
  return best.stars;
}
