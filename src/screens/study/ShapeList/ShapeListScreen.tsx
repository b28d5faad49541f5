import { shapeCatalog } from '../../../catalog/shapes';
import { PictureTile } from '../../../components/common/PictureTile';
import { Screen } from '../../../components/common/Screen';
import { describeHoists } from '../../../components/shapes/describeHoists';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { Thumbnail } from '../../shared/Thumbnail';
import { TileList } from '../shared/TileList';

export function ShapeListScreen() {
  const { t } = useTranslation('shapes');
  const startQuiz = useStartQuiz();
  const { getText } = useLanguage();
  const navigation = useAppNavigation();

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'lights' })} />}
    >
      <TileList
        items={shapeCatalog.listAll()}
        getSectionTitle={shape => t(`group.${shape.group}`)}
        renderTile={shape => (
          <PictureTile
            key={shape.id}
            title={getText(shape, 'name')}
            subtitle={describeHoists(t, shape.hoists)}
            picture={<Thumbnail kind="shape" id={shape.id} />}
            onPress={() => navigation.push('ShapeDetail', { shapeId: shape.id })}
          />
        )}
      />
    </Screen>
  );
}
