import { memo } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS, SKY_DETAIL_COLOR, type TimeOfDay } from '../../styles/vesselColors';
import { buildScatterPath } from '../diagrams/buildScatterPath';
import { useSvgId } from '../diagrams/useSvgId';
import { HORIZON_Y, SCENE_SIZE } from './sceneFrame';

export const SCENE_ASPECT_RATIO = SCENE_SIZE.width / SCENE_SIZE.height;

const RIPPLE_PATH = buildScatterPath(
  26,
  { width: SCENE_SIZE.width, topY: HORIZON_Y + 4, height: SCENE_SIZE.height - HORIZON_Y },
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

const VERTICAL_GRADIENT_PROPS = { gradientUnits: 'userSpaceOnUse', x2: 0 } as const;

interface SeascapeProps {
  timeOfDay: TimeOfDay;
  /** The sky and the sea continue in their edge colours as far as these. */
  topY?: number;
  bottomY?: number;
}

/** The sky and sea of a scene of `SCENE_SIZE`, as SVG elements. */
export const Seascape = memo(function Seascape({
  timeOfDay,
  topY = 0,
  bottomY = SCENE_SIZE.height,
}: SeascapeProps) {
  const id = useSvgId();
  const palette = SCENE_COLORS[timeOfDay];
  const { width, height } = SCENE_SIZE;
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sky`} y2={HORIZON_Y} {...VERTICAL_GRADIENT_PROPS}>
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
        <LinearGradient id={`${id}sea`} y1={HORIZON_Y} y2={height} {...VERTICAL_GRADIENT_PROPS}>
          <Stop offset={0} stopColor={palette.farSea} />
          <Stop offset={1} stopColor={palette.nearSea} />
        </LinearGradient>
      </Defs>
      <Rect y={topY} width={width} height={bottomY - topY} fill={`url(#${id}sky)`} />
      <Rect y={HORIZON_Y} width={width} height={bottomY - HORIZON_Y} fill={`url(#${id}sea)`} />
      <Path {...SKY_DETAILS[timeOfDay]} stroke={SKY_DETAIL_COLOR} strokeLinecap="round" />
      <Path d={RIPPLE_PATH} stroke={palette.ripple} strokeOpacity={0.6} strokeLinecap="round" />
    </>
  );
});
