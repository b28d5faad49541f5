import type { Point } from '../../../../../components/diagrams/polarGeometry';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';

const PLOT_MARGIN = 42;
const MIN_SPAN_NM = 0.5;

function measureExtent(valuesNm: number[]) {
  const minNm = valuesNm.reduce((left, right) => Math.min(left, right));
  const maxNm = valuesNm.reduce((left, right) => Math.max(left, right));
  return { centerNm: (minNm + maxNm) / 2, spanNm: Math.max(maxNm - minNm, MIN_SPAN_NM) };
}

/** Returns a north-up projection that fits all of `positionsNm` into the plot. */
export function fitTracks(
  positionsNm: readonly PlaneVector[],
  size: { width: number; height: number },
) {
  const eastExtent = measureExtent(positionsNm.map(position => position.east));
  const northExtent = measureExtent(positionsNm.map(position => position.north));
  const unitsPerNm = Math.min(
    (size.width - 2 * PLOT_MARGIN) / eastExtent.spanNm,
    Math.max(size.height - 2 * PLOT_MARGIN, PLOT_MARGIN) / northExtent.spanNm,
  );
  return {
    unitsPerNm,
    getPoint: ({ east, north }: PlaneVector): Point => ({
      x: size.width / 2 + (east - eastExtent.centerNm) * unitsPerNm,
      y: size.height / 2 - (north - northExtent.centerNm) * unitsPerNm,
    }),
  };
}
