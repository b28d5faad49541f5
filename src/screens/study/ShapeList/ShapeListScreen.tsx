import { useState } from 'react';
import { shapeCatalog } from '../../../catalog/shapes';
import { Screen } from '../../../components/common/Screen';
import { ListDetailLayout } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { ShapeDetailView } from '../shared/shapeDetail/ShapeDetailView';
import { TileList } from '../shared/TileList';
import { ShapeTile } from './ShapeTile';

export function ShapeListScreen() {
  const { t } = useTranslation('shapes');
  const startQuiz = useStartQuiz();
  const shapes = shapeCatalog.listAll();
  const [shapeId, setShapeId] = useState(getItemAt(shapes, 0).id);

  return (
    <ListDetailLayout
      selectedId={shapeId}
      onSelect={setShapeId}
      renderDetail={() => <ShapeDetailView shapeId={shapeId} onSelect={setShapeId} />}
    >
      <Screen
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'lights' })} />
        }
      >
        <TileList
          items={shapes}
          getSectionTitle={shape => t(`group.${shape.group}`)}
          renderTile={shape => <ShapeTile key={shape.id} shape={shape} />}
        />
      </Screen>
    </ListDetailLayout>
  );
}
