import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { HORIZON_Y, Seascape } from '../../../../../components/lights/Seascape';
import type { Conditions } from '../../../../../domain/encounters/scenario';
import { FOG_COLORS } from '../../../../../styles/bridgeColors';
import { VIEW_SIZE, type BridgeProjection } from './bridgeProjection';

/** Brings the clouds below the compass tape, and keeps the stars above the horizon. */
const SKY_OFFSET_FRACTION = 0.45;

interface BridgeBackdropProps {
  projection: BridgeProjection;
  visibility: Conditions['visibility'];
}

/** The sky and sea, which move with the direction of view. Fog hides the horizon. */
export function BridgeBackdrop({ projection, visibility }: BridgeBackdropProps) {
  const gradientId = useSvgId();
  const { horizonY, lookDeg, unitsPerDeg } = projection;
  return (
    <>
      <G transform={`translate(0 ${horizonY - HORIZON_Y})`}>
        <Seascape
          timeOfDay={visibility === 'night' ? 'night' : 'day'}
          seaHeight={VIEW_SIZE.height - horizonY}
          skyOffsetY={(HORIZON_Y - horizonY) * SKY_OFFSET_FRACTION}
          scrollX={Math.round(lookDeg * unitsPerDeg) % VIEW_SIZE.width}
        />
      </G>
      {visibility === 'fog' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x2={0} y2={1}>
              <Stop offset={0} stopColor={FOG_COLORS.sky} />
              <Stop offset={horizonY / VIEW_SIZE.height} stopColor={FOG_COLORS.horizon} />
              <Stop offset={1} stopColor={FOG_COLORS.sea} stopOpacity={0.75} />
            </LinearGradient>
          </Defs>
          <Rect {...VIEW_SIZE} fill={`url(#${gradientId})`} />
        </>
      )}
    </>
  );
}
