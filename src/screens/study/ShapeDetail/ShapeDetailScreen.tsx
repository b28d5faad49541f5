import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { ShapeDetailView } from '../shared/shapeDetail/ShapeDetailView';

export function ShapeDetailScreen({
  route: { params },
}: StaticScreenProps<{ shapeId: string; match?: SearchMatch }>) {
  const [shapeId, setShapeId] = useState(params.shapeId);
  return (
    <ShapeDetailView
      shapeId={shapeId}
      match={shapeId === params.shapeId ? params.match : undefined}
      onSelect={setShapeId}
    />
  );
}
