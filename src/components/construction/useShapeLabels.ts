import { useMemo } from 'react';
import type { Phrase } from '../../domain/problems/phrase';
import type { Shape } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';
import { useTextScale } from '../common/useTextScale';
import type { DiagramLabel } from '../diagrams/Diagram';
import type { PictureArea } from '../frame/instrumentLayout';
import { getUncoveredBox, type Projection } from './fitProjection';
import { layOutShapeLabels } from './layOutShapeLabels';

export interface ShapeLabelOptions {
  area: PictureArea;
  projection: Projection;
  colors: ConstructionColors;
  formatPhrase(phrase: Phrase): string;
}

/** Lays out the labels of all `shapes`. `listLabels` returns those of the shapes that are drawn. */
export function useShapeLabels(
  shapes: readonly Shape[],
  { area, projection, colors, formatPhrase }: ShapeLabelOptions,
) {
  const fontSize = TEXT_VARIANTS.micro.fontSize * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const { labels, isFree } = useMemo(
    () =>
      layOutShapeLabels(shapes, { projection, box: getUncoveredBox(area), fontSize, formatPhrase }),
    [area, fontSize, formatPhrase, projection, shapes],
  );

  function listLabels(drawnShapes: readonly Shape[]): DiagramLabel[] {
    return drawnShapes.flatMap(shape => {
      const label = labels.get(shape);
      return label ? { ...label, color: colors[shape.color], fontSize, width: area.width } : [];
    });
  }

  return { listLabels, isFree };
}
