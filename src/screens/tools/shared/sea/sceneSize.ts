export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 160;
export const HORIZON_Y = 66;
