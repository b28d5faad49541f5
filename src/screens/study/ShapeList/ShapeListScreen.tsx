import { useTranslation } from 'react-i18next';
import { shapeCatalog } from '../../../catalog/shapes';
import { Grid } from '../../../components/common/Grid';
import { PictureTile } from '../../../components/common/PictureTile';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { describeHoists } from '../../../components/shapes/describeHoists';
import { ShapeFigure } from '../../../components/shapes/ShapeFigure';
import { groupItems } from '../../../domain/arrays';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { QuizMeButton } from '../../shared/QuizMeButton';

export function ShapeListScreen() {
  const { t } = useTranslation('shapes');
  const startQuiz = useStartQuiz();
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const shapesByGroup = groupItems(shapeCatalog.listAll(), shape => shape.group);

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'lights' })} />}
    >
      {[...shapesByGroup].map(([group, shapes]) => (
        <Section key={group} title={t(`group.${group}`)}>
          <Grid>
            {shapes.map(shape => (
              <PictureTile
                key={shape.id}
                title={getText(shape, 'name')}
                subtitle={describeHoists(t, shape.hoists)}
                picture={<ShapeFigure shape={shape} />}
                onPress={() => navigation.push('ShapeDetail', { shapeId: shape.id })}
              />
            ))}
          </Grid>
        </Section>
      ))}
    </Screen>
  );
}
