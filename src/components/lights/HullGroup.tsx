import type { TimeOfDay } from '../../styles/vesselColors';
import { VectorShapes } from '../diagrams/VectorShapes';
import { buildHullShape, type HullView } from './hullShapes';

/** A vessel's hull, tow and rigging seen from `bearingDeg`, as an SVG group. */
export function HullGroup(props: HullView & { timeOfDay: TimeOfDay }) {
  return <VectorShapes shapes={[buildHullShape(props, props.timeOfDay)]} />;
}
