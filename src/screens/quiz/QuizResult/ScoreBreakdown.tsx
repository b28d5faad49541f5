import { Card } from '../../../components/common/Card';
import { ScoreBar } from '../../../components/common/ScoreBar';
import { Section } from '../../../components/common/Section';
import { TARGET_ACCURACY, type CategoryScore, type Score } from '../../../domain/progress/score';
import { countSectionPassAnswers } from '../../../domain/quiz/examFormat';
import type { SectionResult } from '../../../domain/quiz/scoreQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

function getBarValues({ correctCount, totalCount }: Score) {
  return { valueText: `${correctCount}/${totalCount}`, fraction: correctCount / totalCount };
}

/** Shows the sections that have a pass mark of their own. */
export function SectionScores({ results }: { results: readonly SectionResult[] }) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  const gradedSections = results.filter(({ section }) => section.passPercent !== undefined);
  if (gradedSections.length === 0) return null;
  return (
    <Section title={t('bySection')}>
      <Card>
        {gradedSections.map(({ section, shortfallCount, ...score }) => (
          <ScoreBar
            key={section.id}
            label={getText(section, 'name')}
            meetsTarget={shortfallCount === 0}
            caption={t(shortfallCount === 0 ? 'sectionPassed' : 'sectionFailed', {
              percent: section.passPercent ?? 0,
              passCount: countSectionPassAnswers(section),
            })}
            {...getBarValues(score)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function CategoryScores({ scores }: { scores: readonly CategoryScore[] }) {
  const { t } = useTranslation('quiz');
  if (scores.length < 2) return null;
  return (
    <Section title={t('byCategory')}>
      <Card>
        {scores.map(score => {
          const values = getBarValues(score);
          return (
            <ScoreBar
              key={score.category}
              label={t(`category.${score.category}`)}
              meetsTarget={values.fraction >= TARGET_ACCURACY}
              {...values}
            />
          );
        })}
      </Card>
    </Section>
  );
}
