import { memo } from 'react';
import type { Vessel } from '../../domain/lights/vessel';
import { NightScene } from './NightScene';

/** On the bow, where lights are separated both longitudinally and transversely. */
const THUMBNAIL_BEARING_DEG = 50;
const THUMBNAIL_LAMP_RADIUS = 5.6;

/** A decorative night scene with its lights enlarged, for a row or a tile. */
export const NightThumbnail = memo(function NightThumbnail({ vessel }: { vessel: Vessel }) {
  return (
    <NightScene
      vessel={vessel}
      bearingDeg={THUMBNAIL_BEARING_DEG}
      isDetailed={false}
      lampRadius={THUMBNAIL_LAMP_RADIUS}
    />
  );
});
