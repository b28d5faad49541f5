import type { SkCanvas } from '@shopify/react-native-skia';
import type { Textures, TextureSource } from '../canvas/textures';
import type { Pose } from '../pose';
import type { ViewGeometry } from './viewGeometry';

export type TextureName =
  `waves${number}` | 'stars' | 'glare' | 'clouds' | 'bow' | 'bowWave' | 'stern' | 'wake' | 'wing';

export type ViewTextureSource = TextureSource<TextureName>;

/** The argument of a drawing worklet: one frame of the view. */
export interface ViewFrame {
  canvas: SkCanvas;
  geometry: ViewGeometry;
  textures: Textures<TextureName>;
  pose: Pose;
  lookDeg: number;
  /** Real time, for waves, haze and flashing lights. */
  elapsedMs: number;
}
