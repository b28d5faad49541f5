import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { createRange } from '../../../../../domain/arrays';
import type { Ship } from '../../../../../domain/encounters/ship';
import { DECK_COLORS } from '../../../../../styles/bridgeColors';
import type { TimeOfDay } from '../../../../../styles/vesselColors';
import { isNearView, type BridgeProjection } from './bridgeProjection';

const MIN_SHIP_LENGTH_M = 50;

type DeckColor = keyof typeof DECK_COLORS.day;

/** The origin is on the horizon. Nothing rises above it, where it could hide a vessel. */
interface DeckPath {
  d: string;
  fill?: DeckColor;
  stroke?: DeckColor;
  strokeWidth?: number;
  opacity?: number;
}

const SHIP_BOW: DeckPath[] = [
  { d: 'M0 26Q-40 28 -62 48L-160 104H160L62 48Q40 28 0 26Z', fill: 'wake', opacity: 0.22 },
  {
    d: 'M0 22Q-26 25 -42 42L-118 106H118L42 42Q26 25 0 22Z',
    fill: 'deck',
    stroke: 'rail',
    strokeWidth: 2.2,
  },
  { d: 'M-40 41H40L44 45H-44Z', fill: 'hatchSide', opacity: 0.45 },
  { d: 'M-38 58H38V62H-38ZM-57 80H57V86H-57Z', fill: 'hatchSide' },
  { d: 'M-29 47H29L38 58H-38ZM-43 64H43L57 80H-57ZM-64 89H64L78 105H-78Z', fill: 'hatch' },
  {
    d: 'M0 47V58M0 64V80M0 89V105M-15 47L-19 58M15 47L19 58M-22 64L-29 80M22 64L29 80M-32 89L-39 105M32 89L39 105',
    stroke: 'hatchSide',
    strokeWidth: 0.7,
  },
  { d: 'M-19 33h9v4h-10ZM19 33h-9v4h10Z', fill: 'hatchSide' },
  { d: 'M0 37V11M-5 17H5', stroke: 'rail', strokeWidth: 1.6 },
];

const BOAT_BOW: DeckPath[] = [
  { d: 'M0 46Q-84 58 -132 104H132Q84 58 0 46Z', fill: 'wake', opacity: 0.22 },
  { d: 'M0 40Q-62 56 -96 107H96Q62 56 0 40Z', fill: 'planking', stroke: 'rail', strokeWidth: 4 },
  {
    d: 'M0 43V104M-8 45Q-24 70 -30 104M8 45Q24 70 30 104M-20 49Q-48 72 -62 104M20 49Q48 72 62 104',
    stroke: 'deck',
    strokeWidth: 0.6,
    opacity: 0.6,
  },
  { d: 'M-17 78H17L23 96H-23Z', fill: 'hatchSide', stroke: 'rail', strokeWidth: 2 },
  {
    d: 'M-108 92Q-60 34 0 26Q60 34 108 92M0 26V40M-34 35V52M34 35V52M-72 57V78M72 57V78M-108 92L-96 106M108 92L96 106',
    stroke: 'rail',
    strokeWidth: 1.2,
  },
];

const BRIDGE_WING: DeckPath[] = [
  { d: 'M-150 105Q0 84 150 105Z', fill: 'hatchSide' },
  { d: 'M-150 107Q0 44 150 107M-135 108Q0 62 135 108', stroke: 'rail', strokeWidth: 2.4 },
  { d: 'M0 76V96M-55 80V97M55 80V97M-105 91V101M105 91V101', stroke: 'rail', strokeWidth: 2.4 },
];

const WAKE: DeckPath[] = createRange(3).map(index => ({
  d: `M0 2L${-24 - 30 * index} 84H${24 + 30 * index}Z`,
  fill: 'wake',
  opacity: 0.2,
}));

const STERN: DeckPath[] = [
  { d: 'M-92 82Q0 72 92 82L124 106H-124Z', fill: 'deck', stroke: 'rail', strokeWidth: 2 },
  {
    d: 'M-130 92L-94 68Q0 58 94 68L130 92M-94 68V82M-47 64V78M0 63V77M47 64V78M94 68V82',
    stroke: 'rail',
    strokeWidth: 1.5,
  },
];

const DeckSection = memo(function DeckSection({
  paths,
  timeOfDay,
}: {
  paths: DeckPath[];
  timeOfDay: TimeOfDay;
}) {
  const palette = DECK_COLORS[timeOfDay];
  return paths.map(({ fill, stroke, ...path }) => (
    <Path
      key={path.d}
      {...path}
      fill={fill ? palette[fill] : 'none'}
      stroke={stroke && palette[stroke]}
      strokeLinejoin="round"
    />
  ));
});

interface OwnDeckProps {
  own: Ship;
  projection: BridgeProjection;
  timeOfDay: TimeOfDay;
}

/** The foreground all round: the bow, a rail on each beam, and the stern with the wake. */
export function OwnDeck({ own, projection, timeOfDay }: OwnDeckProps) {
  const sections = [
    {
      relativeBearingDeg: 0,
      paths: own.vessel.hull.lengthM >= MIN_SHIP_LENGTH_M ? SHIP_BOW : BOAT_BOW,
    },
    { relativeBearingDeg: 90, paths: BRIDGE_WING },
    { relativeBearingDeg: 270, paths: BRIDGE_WING },
    { relativeBearingDeg: 180, paths: own.speedKn > 0 ? WAKE : [] },
    { relativeBearingDeg: 180, paths: STERN },
  ];
  return sections.map(({ relativeBearingDeg, paths }, index) => {
    const x = projection.getX(own.headingDeg + relativeBearingDeg);
    return (
      isNearView(x) && (
        <G key={index} transform={`translate(${x.toFixed(1)} ${projection.horizonY})`}>
          <DeckSection paths={paths} timeOfDay={timeOfDay} />
        </G>
      )
    );
  });
}
