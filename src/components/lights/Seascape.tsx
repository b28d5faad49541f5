import { SCENE_COLORS, SKY_DETAIL_COLOR, type TimeOfDay } from '../../styles/vesselColors';
import { buildScatterPath } from '../diagrams/buildScatterPath';
import { buildRectPath, type Gradient, type PathShape } from '../diagrams/vectorShape';
import { VectorShapes } from '../diagrams/VectorShapes';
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

function createGradient(id: string, startY: number, endY: number, colors: string[]): Gradient {
  const stops = colors.map(color => ({ color }));
  return { id, stops, start: { x: 0, y: startY }, end: { x: 0, y: endY } };
}

/** The sky and the sea continue in their edge colours as far as `topY` and `bottomY`. */
export function listSeascapeShapes(
  timeOfDay: TimeOfDay,
  topY = 0,
  bottomY = SCENE_SIZE.height,
): PathShape[] {
  const { zenith, horizon, farSea, nearSea, ripple } = SCENE_COLORS[timeOfDay];
  const { width, height } = SCENE_SIZE;
  const buildPathBelow = (y: number) => buildRectPath({ x: 0, y, width, height: bottomY - y });
  return [
    { d: buildPathBelow(topY), fill: createGradient('sky', 0, HORIZON_Y, [zenith, horizon]) },
    {
      d: buildPathBelow(HORIZON_Y),
      fill: createGradient('sea', HORIZON_Y, height, [farSea, nearSea]),
    },
    { ...SKY_DETAILS[timeOfDay], stroke: SKY_DETAIL_COLOR, strokeLinecap: 'round' },
    { d: RIPPLE_PATH, stroke: ripple, strokeOpacity: 0.6, strokeLinecap: 'round' },
  ];
}

/** The sky and sea of a scene of `SCENE_SIZE`, as SVG elements. */
export function Seascape({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  return <VectorShapes shapes={listSeascapeShapes(timeOfDay)} />;
}
