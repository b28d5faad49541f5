import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import type { BridgeMotion } from '../useBridgeMotion';
import type { ViewGeometry } from './viewGeometry';

/** A layer is drawn once, and then moved by a transform on the UI thread. */
export interface ViewLayerProps {
  geometry: ViewGeometry;
  motion: BridgeMotion;
  visibility: Visibility;
  /** Real time, for waves and haze. */
  elapsedMs: SharedValue<number>;
}

export const layerStyles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
