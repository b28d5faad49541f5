import type { VesselFrame } from './vesselPlacement';

export const SCENE_SIZE = { width: 360, height: 210 };
export const SCENE_FRAME: VesselFrame = { centerX: 180, waterlineY: 174, width: 316, height: 156 };
export const HORIZON_Y = 164;
export const LAMP_RADIUS = 3.4;
