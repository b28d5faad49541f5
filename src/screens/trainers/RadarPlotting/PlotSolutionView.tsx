import { useMemo } from 'react';
import { AppText } from '../../../components/common/AppText';
import {
  ConstructionView,
  type ConstructionProgress,
} from '../../../components/construction/ConstructionView';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { getItemAt } from '../../../domain/arrays';
import type { PlotGrade } from '../../../domain/plotting/gradePlot';
import { buildWrongLineShapes } from '../../../domain/plotting/plotDrawing';
import { listScopeMarks, listPlotSteps } from '../../../domain/plotting/plotSteps';
import type { Shape } from '../../../domain/problems/shapes';
import { useTranslation } from '../../../i18n/useTranslation';
import { SCOPE_COLORS } from '../../../styles/constructionColors';
import { useTheme } from '../../../styles/theme';
import { CitationLink } from '../../shared/CitationLink';
import { ActionPair } from '../shared/problemFrame/ActionPair';
import { ProblemFrame } from '../shared/problemFrame/ProblemFrame';
import { useProblemText } from '../shared/problemFrame/useProblemText';
import { useSolutionPlayback } from '../shared/problemFrame/useSolutionPlayback';
import { WorkedExampleButton } from '../shared/problemFrame/WorkedExampleButton';
import { WorkedSolution } from '../shared/problemFrame/WorkedSolution';
import { fitPlot, type PlotView } from './fitPlot';
import { ObservationTable } from './ObservationTable';
import { ScopeBackdrop } from './ScopeBackdrop';
import { SECTOR_CITATIONS, usePlotText, type SolvedPlot } from './usePlotText';

interface SolutionScopeProps extends ConstructionProgress {
  plot: SolvedPlot;
  view: PlotView;
  area: PictureArea;
  layers: Shape[][];
  description: string;
}

function SolutionScope({ plot, view, area, ...viewProps }: SolutionScopeProps) {
  const colors = SCOPE_COLORS[useTheme().name];
  const { formatPhrase } = useProblemText();
  const projection = fitPlot(plot, view, area);
  return (
    <ConstructionView
      {...viewProps}
      area={area}
      projection={projection}
      colors={colors}
      backgroundColor={colors.paper}
      formatPhrase={formatPhrase}
      renderBackdrop={() => <ScopeBackdrop plot={plot} area={area} projection={projection} />}
    />
  );
}

interface PlotSolutionViewProps {
  plot: SolvedPlot;
  grade: PlotGrade;
  onBack(): void;
  onNextProblem(): void;
}

/** The construction, step by step, followed by the cadet's wrong lines. */
export function PlotSolutionView({ plot, grade, onBack, onNextProblem }: PlotSolutionViewProps) {
  const { problem, solution } = plot;
  const { t } = useTranslation(['plotting', 'problems']);
  const { figures, givens } = usePlotText(plot);
  const playback = useSolutionPlayback(grade);
  const steps = listPlotSteps(problem, solution);
  const layers = useMemo(() => {
    const wrongStages = grade.drawings
      .filter(({ verdict }) => verdict === 'wrong')
      .map(({ stage }) => stage);
    return [
      listScopeMarks(problem),
      ...steps.map(step => step.shapes ?? []),
      buildWrongLineShapes(solution, grade.values, wrongStages),
    ];
  }, [grade, problem, solution, steps]);
  const stepId = getItemAt(steps, playback.selectedIndex).id;
  const isCloseUp = playback.isPaused && stepId !== 'approach' && stepId !== 'newTrack';
  const { sector } = solution.lawfulTurn;
  return (
    <ProblemFrame
      isSolved
      title={t('title')}
      onBack={onBack}
      actions={<WorkedExampleButton kind="radar-plot" />}
      task={t('echoes', figures)}
      givens={givens}
      extracts={<ObservationTable problem={problem} />}
      restingFraction={0.45}
      renderPicture={area => (
        <SolutionScope
          plot={plot}
          view={isCloseUp ? 'triangle' : 'whole'}
          area={area}
          layers={layers}
          drawnCount={playback.drawnCount}
          highlightedIndex={playback.selectedIndex}
          description={t('problems:stepDescription', { title: t(`step.${stepId}`) })}
        />
      )}
      footer={
        <ActionPair
          secondary={{ icon: 'replay', label: t('problems:replay'), onPress: playback.replaySteps }}
          primary={{ label: t('problems:nextProblem'), onPress: onNextProblem }}
        />
      }
    >
      <WorkedSolution
        steps={steps.map(({ id, equations }) => ({
          name: t(`stepName.${id}`),
          title: t(`step.${id}`),
          working: t(`working.${id}`, figures),
          equations,
        }))}
        grade={grade}
        playback={playback}
      >
        {stepId === 'newTrack' && (
          <>
            <AppText variant="label">{t(`lawfulTurn.${sector}`)}</AppText>
            <CitationLink citation={SECTOR_CITATIONS[sector]} />
          </>
        )}
      </WorkedSolution>
    </ProblemFrame>
  );
}
