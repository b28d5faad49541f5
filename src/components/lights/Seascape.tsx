import { memo } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS, SKY_DETAIL_COLOR, type TimeOfDay } from '../../styles/vesselColors';
import { buildScatterPath } from '../diagrams/buildScatterPath';
import { useSvgId } from '../diagrams/useSvgId';
import { SCENE_SIZE } from './sceneFrame';

export const SCENE_ASPECT_RATIO = SCENE_SIZE.width / SCENE_SIZE.height;

export const HORIZON_Y = 164;
const SEA_HEIGHT = SCENE_SIZE.height - HORIZON_Y;

const RIPPLE_PATH = buildScatterPath(
  26,
  { width: SCENE_SIZE.width, topY: HORIZON_Y + 4, height: SEA_HEIGHT },
  30,
);

const SKY_DETAILS = {
  // Stars stay small and dim, so that none can be taken for a white light.
  night: {
    d: buildScatterPath(46, { width: SCENE_SIZE.width, topY: 0, height: 130 }, 0.3),
    strokeWidth: 0.9,
    strokeOpacity: 0.3,
  },
  day: { d: 'M26 46h50M42 38h20M218 66h58M238 58h22', strokeWidth: 12, strokeOpacity: 0.45 },
};

interface SeascapeProps {
  timeOfDay: TimeOfDay;
  seaHeight?: number;
}

/** The sky and sea of a scene of `SCENE_SIZE`, as an SVG group. */
export const Seascape = memo(function Seascape({
  timeOfDay,
  seaHeight = SEA_HEIGHT,
}: SeascapeProps) {
  const id = useSvgId();
  const palette = SCENE_COLORS[timeOfDay];
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}sky`} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={HORIZON_Y / SCENE_SIZE.height} stopColor={palette.horizon} />
        </LinearGradient>
        <LinearGradient id={`${id}sea`} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.farSea} />
          <Stop offset={1} stopColor={palette.nearSea} />
        </LinearGradient>
      </Defs>
      <Rect {...SCENE_SIZE} fill={`url(#${id}sky)`} />
      <Rect y={HORIZON_Y} width={SCENE_SIZE.width} height={seaHeight} fill={`url(#${id}sea)`} />
      <G strokeLinecap="round">
        <Path {...SKY_DETAILS[timeOfDay]} stroke={SKY_DETAIL_COLOR} />
        <Path d={RIPPLE_PATH} stroke={palette.ripple} strokeOpacity={0.6} />
      </G>
    </G>
  );
});
