export const DEFAULT_RADIUS_M = 50;
export const MAX_CABLE_M = 550;
export const MAX_BRIDGE_TO_BOW_M = 400;
export const POSITION_MARGIN_M = 15;

/** Finer at the scale of a boat than at the scale of a ship. */
export const RADIUS_STEPS_M = [
  15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 120, 140, 160, 180, 200, 225, 250, 275, 300,
  350, 400, 450, 500, 550, 600, 700, 800, 900, 1000,
];

/** Returns the next step above `radiusM`, or undefined at the upper limit. */
export function findLargerRadiusM(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.find(stepM => stepM > radiusM);
}

/** Returns the next step below `radiusM`, or undefined at the lower limit. */
export function findSmallerRadiusM(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.filter(stepM => stepM < radiusM).pop();
}

export function findNearestRadiusM(radiusM: number): number {
  return RADIUS_STEPS_M.reduce((nearestM, stepM) =>
    Math.abs(stepM - radiusM) < Math.abs(nearestM - radiusM) ? stepM : nearestM,
  );
}

/** The bridge's swinging circle with the cable straight and horizontal, which is its upper bound. */
export function computeSwingRadiusM(cableM: number, bridgeToBowM: number): number {
  return Math.ceil(cableM + bridgeToBowM + POSITION_MARGIN_M);
}
