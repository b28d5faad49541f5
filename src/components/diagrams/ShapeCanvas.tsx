import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { drawGroupShape, recordShapes } from './recordShapes';
import { recordPicture } from './skia';
import type { VectorShape } from './vectorShape';

interface ShapeCanvasProps {
  /** These are recorded again only when they change. */
  backdropShapes?: readonly VectorShape[];
  shapes: readonly VectorShape[];
  /** Points for each unit of the shapes. */
  scale?: number;
}

/** Fills its parent with one Skia picture, for a drawing that has many parts or changes during a drag. */
export function ShapeCanvas({ backdropShapes, shapes, scale = 1 }: ShapeCanvasProps) {
  const backdrop = useMemo(
    () => backdropShapes && recordShapes(Skia, backdropShapes),
    [backdropShapes],
  );
  const picture = recordPicture(Skia, canvas => {
    canvas.scale(scale, scale);
    if (backdrop) canvas.drawPicture(backdrop);
    drawGroupShape(Skia, canvas, { shapes });
  });
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
