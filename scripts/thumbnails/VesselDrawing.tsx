import { NightScene } from '../../src/components/lights/NightScene';
import type { Vessel } from '../../src/domain/lights/vessel';

/** On the bow, where lights are separated both longitudinally and transversely. */
const BEARING_DEG = 50;
const LAMP_RADIUS = 5.6;

/** A night scene with its lights enlarged for a row. */
export function VesselDrawing({ vessel }: { vessel: Vessel }) {
  return <NightScene vessel={vessel} bearingDeg={BEARING_DEG} lampRadius={LAMP_RADIUS} />;
}
