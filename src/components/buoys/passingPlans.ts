import type { Buoy } from '../../domain/buoys/buoy';
import type { DrawingColor, DrawingShape } from '../../domain/drawings/drawing';
import { buildRingSectorPath, getPolarPoint, type Point } from '../diagrams/polarGeometry';

export const PLAN_HEIGHT = 210;

type LabelKey =
  'fromSeaward' | 'mainChannel' | 'lesserChannel' | 'danger' | 'north' | 'area' | 'wreck';

/** A plan on a canvas `DRAWING_WIDTH` wide. */
interface PassingPlanLayout {
  shapes: DrawingShape[];
  labels: (Point & { key: LabelKey })[];
  markPoint: Point;
  /** Flips the plan from left to right, for the mark of the opposite hand. */
  isMirrored?: boolean;
}

const CENTER = { x: 180, y: 105 };

function createArea(d: string, fill: DrawingColor, opacity?: number): DrawingShape {
  return { kind: 'path', d, fill, opacity };
}

/** Returns a vessel at `start` and its track, which `relativePath` continues from there. */
function createTrack(start: Point, headingDeg: number, relativePath: string): DrawingShape[] {
  const d = `M${start.x} ${start.y}${relativePath}`;
  return [
    { kind: 'path', d, stroke: 'accent', dashed: true, arrow: 'end' },
    { kind: 'vessel', ...start, headingDeg, length: 36, fill: 'accent' },
  ];
}

function createRock({ x, y }: Point): DrawingShape[] {
  return [
    {
      kind: 'circle',
      x,
      y,
      radius: 27,
      fill: 'shallow',
      stroke: 'muted',
      strokeWidth: 1,
      dashed: true,
    },
    createArea(`M${x - 24} ${y + 4}l4 -16l19 -8l19 7l6 16l-10 14l-24 1Z`, 'land'),
  ];
}

function createCardinalPlan(bearingDeg: number): PassingPlanLayout {
  const headingDeg = bearingDeg + 90;
  const trackStart = getPolarPoint(getPolarPoint(CENTER, 91, bearingDeg), -70, headingDeg);
  const trackOffset = getPolarPoint({ x: 0, y: 0 }, 150, headingDeg);
  return {
    shapes: [
      createArea(
        buildRingSectorPath(CENTER, 0, 260, bearingDeg - 45, bearingDeg + 45),
        'green',
        0.16,
      ),
      ...createRock(CENTER),
      ...createTrack(trackStart, headingDeg, `l${trackOffset.x} ${trackOffset.y}`),
      { kind: 'path', d: 'M26 66V32', stroke: 'ink', arrow: 'end' },
    ],
    labels: [
      { key: 'north', x: 26, y: 18 },
      { key: 'danger', ...CENTER },
    ],
    markPoint: getPolarPoint(CENTER, 54, bearingDeg),
  };
}

const CHANNEL_BANKS = [
  createArea('M0 0H112Q124 60 114 110T104 210H0ZM360 0H248Q238 60 248 110T256 210H360Z', 'shallow'),
  createArea('M0 0H70Q92 50 68 105T30 210H0ZM360 0H290Q272 60 294 110T330 210H360Z', 'land'),
];

const LATERAL_PLAN: PassingPlanLayout = {
  shapes: [...CHANNEL_BANKS, ...createTrack({ x: 180, y: 156 }, 0, 'v-136')],
  labels: [{ key: 'fromSeaward', x: 180, y: 192 }],
  markPoint: { x: 118, y: 88 },
};

const JUNCTION_PLAN: PassingPlanLayout = {
  shapes: [
    createArea(
      'M70 0H222Q190 50 156 104Q110 56 70 0ZM0 0H24Q120 110 112 210H0ZM360 0H330Q246 110 256 210H360Z',
      'shallow',
    ),
    createArea(
      'M104 0H192Q176 34 152 56Q126 34 104 0ZM0 40Q84 120 66 210H0ZM360 30Q284 120 300 210H360Z',
      'land',
    ),
    ...createTrack({ x: 196, y: 164 }, 0, 'v-22q0 -42 60 -104'),
  ],
  labels: [
    { key: 'fromSeaward', x: 186, y: 196 },
    { key: 'mainChannel', x: 272, y: 18 },
    { key: 'lesserChannel', x: 58, y: 18 },
  ],
  markPoint: { x: 156, y: 96 },
};

export const PASSING_PLANS: Record<Buoy['passing'], PassingPlanLayout> = {
  leaveToPort: LATERAL_PLAN,
  leaveToStarboard: { ...LATERAL_PLAN, isMirrored: true },
  channelToStarboard: JUNCTION_PLAN,
  channelToPort: { ...JUNCTION_PLAN, isMirrored: true },
  north: createCardinalPlan(0),
  east: createCardinalPlan(90),
  south: createCardinalPlan(180),
  west: createCardinalPlan(270),
  eitherSide: {
    shapes: [
      ...createRock({ x: 180, y: 120 }),
      ...createTrack({ x: 84, y: 176 }, 0, 'v-156'),
      ...createTrack({ x: 276, y: 176 }, 0, 'v-156'),
    ],
    labels: [{ key: 'danger', x: 180, y: 124 }],
    markPoint: { x: 180, y: 90 },
  },
  midChannel: {
    shapes: [
      ...CHANNEL_BANKS,
      ...createTrack({ x: 222, y: 176 }, 0, 'v-156'),
      ...createTrack({ x: 138, y: 34 }, 180, 'v156'),
    ],
    labels: [],
    markPoint: CENTER,
  },
  seeChart: {
    shapes: [
      { kind: 'path', d: 'M40 50H190V160H40Z', fill: 'shallow', stroke: 'magenta', dashed: true },
      ...createTrack({ x: 276, y: 176 }, 0, 'v-156'),
    ],
    labels: [{ key: 'area', x: 104, y: 105 }],
    markPoint: { x: 190, y: 105 },
  },
  wellClear: {
    shapes: [
      { kind: 'circle', x: 116, y: 105, radius: 76, fill: 'red', opacity: 0.12 },
      { kind: 'vessel', x: 92, y: 104, headingDeg: 235, length: 54, fill: 'muted' },
      ...createTrack({ x: 276, y: 176 }, 0, 'v-156'),
    ],
    labels: [{ key: 'wreck', x: 110, y: 144 }],
    markPoint: { x: 146, y: 84 },
  },
};
