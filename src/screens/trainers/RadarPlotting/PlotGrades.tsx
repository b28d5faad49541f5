import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { VerdictMark } from '../../../components/quiz/VerdictMark';
import {
  isAnswerCorrect,
  PLOT_QUANTITIES,
  PLOT_TOLERANCES,
  type PlotAnswers,
} from '../../../domain/plotting/gradePlot';
import { CitationLink } from '../../shared/CitationLink';
import { QUANTITY_UNITS, SECTOR_CITATIONS, usePlotText, type SolvedProblem } from './usePlotText';

export function PlotGrades({
  problem,
  solution,
  answers,
  isWrongSide,
}: SolvedProblem & { answers: PlotAnswers; isWrongSide: boolean }) {
  const { t } = useTranslation('plotting');
  const { formatQuantity, formatSolution } = usePlotText({ problem, solution });
  const { sector } = solution.lawfulTurn;

  return (
    <>
      {isWrongSide && (
        <Notice tone="danger" title={t('wrongSide')} message={t(`lawfulTurn.${sector}`)}>
          <CitationLink citation={SECTOR_CITATIONS[sector]} />
        </Notice>
      )}
      <ListGroup>
        {PLOT_QUANTITIES.map(quantity => {
          const isCorrect = isAnswerCorrect(quantity, answers, solution);
          return (
            <ListRow
              key={quantity}
              leading={<VerdictMark size={32} verdict={isCorrect ? 'correct' : 'wrong'} />}
              title={t('solution', {
                name: t(`name.${quantity}`),
                value: formatSolution(quantity),
              })}
              subtitle={t(isCorrect ? 'withinTolerance' : 'outsideTolerance', {
                answer: formatQuantity(quantity, answers[quantity]),
                tolerance: t(`value.${QUANTITY_UNITS[quantity]}`, {
                  value: PLOT_TOLERANCES[quantity],
                }),
              })}
            />
          );
        })}
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('scoreMessage')}
      </AppText>
    </>
  );
}
