import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { normalizeSignedAngle } from '../../domain/geodesy/angles';
import type { SceneShip } from '../../domain/rules/ruleScene';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';
import { buildRingSectorPath } from '../diagrams/polarGeometry';
import { useSvgId } from '../diagrams/useSvgId';

export const SECTOR_RADIUS = 62;

const POWER_HULL = 'M0 -34C6 -28 9 -20 9 -11V28Q9 33 5 33H-5Q-9 33 -9 28V-11C-9 -20 -6 -28 0 -34Z';
const SAILING_HULL = 'M0 -28C10 -14 11 8 7 26H-7C-11 8 -10 -14 0 -28Z';
/** The mainsail and the jib, on the starboard side. */
const SAILS = 'M0 -7Q22 2 17 24Q10 6 0 -7ZM0 -28Q18 -20 15 -4Q9 -17 0 -28Z';

/** Rule 21(b) and (c). */
const SECTORS = [
  { color: 'green', startDeg: 0, endDeg: 112.5, opacity: 1 },
  { color: 'white', startDeg: 112.5, endDeg: 247.5, opacity: 0.3 },
  { color: 'red', startDeg: 247.5, endDeg: 360, opacity: 1 },
] as const;

/** The arcs of the sidelights and the sternlight of a ship at the origin that heads up. */
export function LightSectors() {
  const id = useSvgId();
  return (
    <>
      <Defs>
        {SECTORS.map(({ color }) => (
          <RadialGradient
            key={color}
            id={id + color}
            cx={0}
            cy={0}
            r={SECTOR_RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0.1} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.85} />
            <Stop offset={1} stopColor={NAVIGATION_LIGHT_COLORS[color]} stopOpacity={0.14} />
          </RadialGradient>
        ))}
      </Defs>
      {SECTORS.map(({ color, startDeg, endDeg, opacity }) => (
        <Path
          key={color}
          d={buildRingSectorPath({ x: 0, y: 0 }, 0, SECTOR_RADIUS - 1, startDeg, endDeg)}
          fill={`url(#${id}${color})`}
          stroke={NAVIGATION_LIGHT_COLORS[color]}
          strokeOpacity={0.7}
          strokeWidth={0.8}
          opacity={opacity}
        />
      ))}
    </>
  );
}

interface PlanShipProps {
  ship?: Pick<SceneShip, 'hull' | 'headingDeg'>;
  isOwn: boolean;
  windFromDeg?: number;
}

/** A ship from above, at the origin and heading up. Sails are set to leeward. */
export function PlanShip({
  ship = { hull: 'power', headingDeg: 0 },
  isOwn,
  windFromDeg = 0,
}: PlanShipProps) {
  const outline = ship.hull === 'sailing' ? SAILING_HULL : POWER_HULL;
  const isWindToPort = normalizeSignedAngle(windFromDeg - ship.headingDeg) < 0;
  return (
    <>
      <Path
        d={outline}
        stroke={COLORS.shadow}
        strokeWidth={5}
        strokeLinejoin="round"
        opacity={0.25}
      />
      <Path d={outline} fill={isOwn ? COLORS.ownHull : COLORS.otherHull} stroke={COLORS.foam} />
      <Path
        d={outline}
        fill={isOwn ? COLORS.ownDeck : COLORS.otherDeck}
        transform="scale(0.76 0.9)"
      />
      {ship.hull === 'sailing' ? (
        <>
          <Path d="M-3 -2h6v12h-6zM-3 14h6v7h-6z" fill={COLORS.foam} opacity={0.7} />
          <Path
            d={SAILS}
            fill={COLORS.foam}
            stroke={COLORS.ink}
            strokeWidth={0.4}
            transform={`scale(${isWindToPort ? 1 : -1} 1)`}
          />
          <Circle cy={-7} r={1.6} fill={COLORS.ink} />
        </>
      ) : (
        <>
          <Path
            d="M-5.5 -16h5v8h-5zM.5 -16h5v8h-5zM-5.5 -7h5v8h-5zM.5 2h5v8h-5zM-5.5 11h11v4h-11z"
            fill={isOwn ? COLORS.ownCargo : COLORS.otherCargo}
          />
          <Path
            d="M.5 -7h5v8h-5zM-5.5 2h5v8h-5z"
            fill={isOwn ? COLORS.ownTrack : COLORS.cargoAccent}
          />
          <Path d="M-10.5 17h21v3.5h-4.5V28h-12v-7.5h-4.5zM-1.5 -25h3v3h-3z" fill={COLORS.foam} />
          <Path d="M-6 17.6h12v1.4h-12zM-2 23h4v4h-4z" fill={COLORS.ink} />
        </>
      )}
    </>
  );
}
