import { SCENE_WIDTH } from '../diagrams/SignalScene';

export const PICTURE_SIZE = { width: SCENE_WIDTH, height: 76 };
export const PICTURE_ASPECT_RATIO = PICTURE_SIZE.width / PICTURE_SIZE.height;
