import { Path } from 'react-native-svg';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { NightThemeScrim } from '../../../../../components/lights/NightThemeScrim';
import type { Conditions } from '../../../../../domain/encounters/scenario';
import type { Ship } from '../../../../../domain/encounters/ship';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { BINOCULAR_MASK_COLOR } from '../../../../../styles/bridgeColors';
import { BridgeBackdrop } from './BridgeBackdrop';
import { VIEW_SIZE, type BridgeProjection } from './bridgeProjection';
import { ChannelMarks } from './ChannelMarks';
import { CompassTape } from './CompassTape';
import { OwnDeck } from './OwnDeck';
import { SightedVessel } from './SightedVessel';
import { useViewDescription } from './useViewDescription';

/** The canvas minus two overlapping circles. */
const BINOCULAR_MASK_PATH = 'M-9 -9H369V260H-9ZM180 44A105 105 0 1 0 180 202A105 105 0 1 0 180 44Z';

interface BridgeViewProps {
  own: Ship;
  sightings: readonly Sighting[];
  conditions: Conditions;
  projection: BridgeProjection;
  /** Runs the flashing lights. */
  isAnimated?: boolean;
}

export function BridgeView({
  own,
  sightings,
  conditions,
  projection,
  isAnimated = false,
}: BridgeViewProps) {
  const { visibility, waterway } = conditions;
  return (
    <Diagram {...VIEW_SIZE} description={useViewDescription(sightings, own.headingDeg, visibility)}>
      <BridgeBackdrop projection={projection} visibility={visibility} />
      {waterway?.kind === 'channel' && (
        <ChannelMarks channel={waterway} ownPositionNm={own.positionNm} projection={projection} />
      )}
      {sightings.map(sighting => (
        <SightedVessel
          key={sighting.targetIndex}
          sighting={sighting}
          projection={projection}
          visibility={visibility}
          isAnimated={isAnimated}
        />
      ))}
      {projection.isMagnified ? (
        <Path
          d={BINOCULAR_MASK_PATH}
          fill={BINOCULAR_MASK_COLOR}
          fillRule="evenodd"
          stroke={BINOCULAR_MASK_COLOR}
          strokeOpacity={0.3}
          strokeWidth={7}
        />
      ) : (
        <OwnDeck
          own={own}
          projection={projection}
          timeOfDay={visibility === 'night' ? 'night' : 'day'}
        />
      )}
      {visibility !== 'night' && <NightThemeScrim {...VIEW_SIZE} />}
      <CompassTape projection={projection} headingDeg={own.headingDeg} />
    </Diagram>
  );
}
