import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { computeAccuracy, TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectCategoryScores } from '../../../store/progress/progressSelectors';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';

export function CategoryList() {
  const { t } = useTranslation('quiz');
  const startQuiz = useStartQuiz();
  const scores = useActiveSelector(selectCategoryScores);
  return (
    <Section title={t('categories')}>
      <ListGroup>
        {scores.map(({ category, questionCount, ...score }) => {
          const accuracy = computeAccuracy(score);
          return (
            <ListRow
              key={category}
              leading={<Badge icon={CATEGORY_ICONS[category]} />}
              title={t(`category.${category}`)}
              subtitle={t('questionCount', { count: questionCount })}
              trailing={
                accuracy === null ? undefined : (
                  <Pill
                    label={formatPercent(accuracy)}
                    tone={accuracy >= TARGET_ACCURACY ? 'success' : 'warning'}
                  />
                )
              }
              onPress={() => startQuiz({ mode: 'category', category })}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
