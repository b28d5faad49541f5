import { createRange, getItemAt } from '../arrays';
import type { Marking, Solid } from './hull';
import type { VesselPoint } from './projection';

/** The height of a deck of a deckhouse, and of a tier of containers. */
const TIER_HEIGHT_M = 2.5;
const RAIL_HEIGHT_M = 1;

/** Rows of dashes along a solid's sides. A row without `pitchM` is one continuous line. */
interface MarkingStyle extends Pick<Marking, 'material' | 'thicknessM'> {
  /** From 0 at the solid's base to 1 at its top. */
  heightFractions: number[];
  /** Raises the rows above the solid, which puts them in front of the whole hull. */
  riseM?: number;
  pitchM?: number;
  dashFraction?: number;
  opacity?: number;
}

function listStyles({ material, details, base, top }: Solid): MarkingStyle[] {
  const heightM = top.heightM - base.heightM;
  const tierCount = Math.max(1, Math.round(heightM / TIER_HEIGHT_M));
  const tierHeightM = heightM / tierCount;
  const tiers = createRange(tierCount).map(index => (index + 0.5) / tierCount);
  const rail = { material: 'white' as const, heightFractions: [1], opacity: 0.85 };
  const stylesByDetail: Record<Solid['details'][number], MarkingStyle[]> = {
    windows: [
      {
        material: 'glass',
        heightFractions: tiers,
        thicknessM: tierHeightM * 0.3,
        pitchM: 1.7,
        dashFraction: 0.42,
      },
    ],
    ribs: [
      {
        material: 'glass',
        heightFractions: tiers,
        thicknessM: tierHeightM * 0.84,
        pitchM: 0.9,
        dashFraction: 0.45,
        opacity: 0.3,
      },
    ],
    band: [{ material: 'white', heightFractions: [0.8], thicknessM: heightM * 0.12 }],
    strakes: [
      { material: 'glass', heightFractions: [0.07], thicknessM: heightM * 0.14, opacity: 0.7 },
      { material: 'white', heightFractions: [0.86], thicknessM: heightM * 0.05, opacity: 0.8 },
    ],
    rail: [
      { ...rail, riseM: RAIL_HEIGHT_M, thicknessM: 0.09 },
      {
        ...rail,
        riseM: RAIL_HEIGHT_M / 2,
        thicknessM: RAIL_HEIGHT_M,
        pitchM: 2,
        dashFraction: 0.05,
      },
    ],
  };
  if (material !== 'glass') return details.flatMap(detail => stylesByDetail[detail]);
  // Glass always has mullions.
  return [
    {
      material: 'white',
      heightFractions: [0.5],
      thicknessM: heightM,
      pitchM: heightM * 1.2,
      dashFraction: 0.16,
    },
  ];
}

function interpolatePoint(start: VesselPoint, end: VesselPoint, fraction: number, riseM: number) {
  const interpolate = (axis: keyof VesselPoint) =>
    start[axis] + (end[axis] - start[axis]) * fraction;
  return {
    forwardM: interpolate('forwardM'),
    starboardM: interpolate('starboardM'),
    heightM: interpolate('heightM') + riseM,
  };
}

/** Returns the windows, ribs, stripes and rails of `solid`, whose outlines are `base` and `top`. */
export function buildMarkings(solid: Solid, base: VesselPoint[], top: VesselPoint[]): Marking[] {
  return listStyles(solid).map(style => {
    const { heightFractions, riseM = 0, pitchM = Infinity, ...appearance } = style;
    const rows = heightFractions.flatMap(fraction => {
      const outline = base.map((point, index) =>
        interpolatePoint(point, getItemAt(top, index), fraction, riseM),
      );
      return outline.flatMap((start, index) => {
        const isOnBow = index > 0 && index < outline.length - 2;
        if (riseM > 0 && isOnBow) return [];
        const end = getItemAt(outline, (index + 1) % outline.length);
        const lengthM = Math.hypot(
          end.forwardM - start.forwardM,
          end.starboardM - start.starboardM,
        );
        return { start, end, dashCount: Math.max(1, Math.round(lengthM / pitchM)) };
      });
    });
    return { dashFraction: 1, opacity: 1, ...appearance, isInFront: riseM > 0, rows };
  });
}
