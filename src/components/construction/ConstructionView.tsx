import { useMemo, type ReactNode } from 'react';
import { G } from 'react-native-svg';
import type { Phrase } from '../../domain/problems/phrase';
import type { Shape } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';
import { useTextScale } from '../common/useTextScale';
import { Diagram } from '../diagrams/Diagram';
import type { Point } from '../diagrams/polarGeometry';
import type { PictureArea } from '../frame/instrumentLayout';
import { getUncoveredBox, type Projection } from './fitProjection';
import { layOutShapeLabels } from './layOutShapeLabels';
import { ShapeGroup } from './ShapeGroup';

export interface ConstructionProgress {
  /** The layers that are drawn after the first, which is always shown. */
  drawnCount: number;
  /** The index of the emphasised layer, counted like `drawnCount` from the second. */
  highlightedIndex?: number;
}

interface ConstructionViewProps extends ConstructionProgress {
  area: PictureArea;
  projection: Projection;
  /** The given shapes, then those of each step. Labels keep clear of layers yet to be drawn. */
  layers: readonly (readonly Shape[])[];
  colors: ConstructionColors;
  backgroundColor: string;
  description: string;
  formatPhrase(phrase: Phrase): string;
  /** Returns SVG elements. `isFree` tells whether a square is clear of every line and label. */
  renderBackdrop(isFree: (center: Point, side: number) => boolean): ReactNode;
}

/** Fills `area` with a construction whose layers draw themselves as they are added. */
export function ConstructionView({
  area,
  projection,
  layers,
  drawnCount,
  highlightedIndex,
  colors,
  backgroundColor,
  description,
  formatPhrase,
  renderBackdrop,
}: ConstructionViewProps) {
  const fontSize = TEXT_VARIANTS.micro.fontSize * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const { labels, isFree } = useMemo(
    () =>
      layOutShapeLabels(layers.flat(), {
        projection,
        box: getUncoveredBox(area),
        fontSize,
        formatPhrase,
      }),
    [area, fontSize, formatPhrase, layers, projection],
  );
  const drawnLayers = layers.slice(0, drawnCount + 1);
  const drawnShapes = drawnLayers.flat();
  return (
    <Diagram
      width={area.width}
      height={area.height}
      displayWidth={area.width}
      description={description}
      isTextSizeFixed
      style={{ backgroundColor }}
      labels={drawnShapes.flatMap(shape => {
        const label = labels.get(shape);
        return label ? { ...label, color: colors[shape.color], fontSize, width: area.width } : [];
      })}
    >
      {renderBackdrop(isFree)}
      {drawnLayers.map((shapes, index) => (
        <G key={index} testID="construction-layer">
          <ShapeGroup
            shapes={shapes.filter(shape => shape.type !== 'mark')}
            projection={projection}
            colors={colors}
            isAnimated={index > 0}
            isHighlighted={index - 1 === highlightedIndex}
          />
        </G>
      ))}
      {/* No later line is drawn over a symbol. */}
      <ShapeGroup
        shapes={drawnShapes.filter(shape => shape.type === 'mark')}
        projection={projection}
        colors={colors}
      />
    </Diagram>
  );
}
