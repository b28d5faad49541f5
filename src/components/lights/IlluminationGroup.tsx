import { VectorShapes } from '../diagrams/VectorShapes';
import { listBeamShapes, type IlluminationView } from './lightShapes';

/** The beams of deck lights or a searchlight, as SVG elements. */
export function IlluminationGroup(view: IlluminationView) {
  return <VectorShapes shapes={listBeamShapes(view)} />;
}
