import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { recordMarks, type MarkScene } from './recordMarks';

/** The rings, own ship and the targets. The UI thread projects and draws the targets. */
export function MarkCanvas({ scene }: { scene: MarkScene }) {
  // It starts empty, because Reanimated computes the first derived value on this thread.
  const sharedScene = useSharedValue<MarkScene | null>(null);
  const picture = useDerivedValue(() => recordMarks(Skia, sharedScene.get()));
  useLayoutEffect(() => sharedScene.set(scene), [scene, sharedScene]);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
