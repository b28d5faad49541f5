import { VectorShapes } from '../diagrams/VectorShapes';
import { listDayVesselShapes, type HullView } from './hullShapes';

/** A vessel in daylight with its day shapes, as SVG elements. */
export function DayVesselGroup(view: HullView) {
  return <VectorShapes shapes={listDayVesselShapes(view)} />;
}
