import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { VerdictMark } from '../../../components/quiz/VerdictMark';
import type { PlotGrade } from '../../../domain/plotting/gradePlot';
import { listPlotAnswers, TYPED_NAMES, type PlotStage } from '../../../domain/plotting/plotAnswers';
import { ANSWER_FORMATS } from '../../../domain/problems/answerFormats';
import { useTranslation } from '../../../i18n/useTranslation';
import { CitationLink } from '../../shared/CitationLink';
import { GradeTiles } from '../shared/problemFrame/GradeTiles';
import { useProblemText } from '../shared/problemFrame/useProblemText';
import { SECTOR_CITATIONS, usePlotText, type SolvedPlot } from './usePlotText';

/** A drawn direction is stored to a tenth of a degree. */
const DRAWN_BEARING_FORMAT = ANSWER_FORMATS.azimuth;

/** The marks for the construction and for the figures. */
export function PlotMarks({ plot, grade }: { plot: SolvedPlot; grade: PlotGrade }) {
  const { t } = useTranslation(['plotting', 'problemMistakes']);
  const { formatAnswer, formatExpected } = useProblemText();
  const { getLabel } = usePlotText(plot);
  const { sector } = plot.solution.lawfulTurn;

  function describeLine({ drawnNames }: PlotStage) {
    const answers = listPlotAnswers(plot.solution, drawnNames);
    return {
      drawn: answers
        .map(({ name, format }) =>
          formatAnswer(
            grade.values[name] ?? 0,
            format.notation === 'bearing' ? DRAWN_BEARING_FORMAT : format,
          ),
        )
        .join(' · '),
      expected: answers.map(formatExpected).join(' · '),
    };
  }

  return (
    <>
      {grade.isTurnUnlawful && (
        <Notice tone="danger" title={t('wrongSide')} message={t(`lawfulTurn.${sector}`)}>
          <CitationLink citation={SECTOR_CITATIONS[sector]} />
        </Notice>
      )}
      {grade.mistake && <Notice tone="warning" title={t(`problemMistakes:${grade.mistake.id}`)} />}
      {grade.drawings.length > 0 && (
        <Section title={t('construction')}>
          <ListGroup>
            {grade.drawings.map(({ stage, verdict }) => (
              <ListRow
                key={stage.id}
                leading={<VerdictMark verdict={verdict} size={28} />}
                title={t(`line.${stage.id}`)}
                subtitle={t(`lineVerdict.${verdict}`, describeLine(stage))}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('figures')}>
        <GradeTiles
          answers={listPlotAnswers(plot.solution, TYPED_NAMES)}
          values={grade.values}
          getLabel={getLabel}
        />
      </Section>
    </>
  );
}
