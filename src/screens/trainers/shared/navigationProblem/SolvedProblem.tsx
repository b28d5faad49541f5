import { getItemAt } from '../../../../domain/arrays';
import { buildAttemptShapes } from '../../../../domain/problems/gradeExercise';
import { gradeProblem } from '../../../../domain/problems/gradeProblem';
import { listAnswers } from '../../../../domain/problems/problem';
import type { Exercise } from '../../../../domain/problems/problemKinds';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ActionPair } from '../problemFrame/ActionPair';
import { GradeTiles } from '../problemFrame/GradeTiles';
import { ProblemFrame } from '../problemFrame/ProblemFrame';
import { useSolutionPlayback } from '../problemFrame/useSolutionPlayback';
import { WorkedExampleButton } from '../problemFrame/WorkedExampleButton';
import { WorkedSolution } from '../problemFrame/WorkedSolution';
import { ProblemPicture } from './ProblemPicture';
import { useProblemStatement } from './useProblemStatement';

interface SolvedProblemProps {
  exercise: Exercise;
  action: { label: string; onPress(): void };
}

/** The marks of a graded exercise, and its worked solution. */
export function SolvedProblem({ exercise, action }: SolvedProblemProps) {
  const { t } = useTranslation(['problems', 'problemSteps']);
  const { problem, statement, getLabel } = useProblemStatement(exercise);
  const grade = gradeProblem(problem.steps, exercise.answerTexts ?? {});
  const attemptShapes = buildAttemptShapes(problem, grade.values);
  const playback = useSolutionPlayback(grade);
  const steps = problem.steps.map(({ id, equations }) => ({
    name: t(`problemSteps:${id}.name`),
    title: t(`problemSteps:${id}.title`),
    working: t(`problemSteps:${id}.working`),
    equations,
  }));
  return (
    <ProblemFrame
      {...statement}
      isSolved
      actions={<WorkedExampleButton kind={exercise.kind} />}
      renderPicture={area => (
        <ProblemPicture
          problem={problem}
          area={area}
          attemptShapes={attemptShapes}
          drawnCount={playback.drawnCount}
          highlightedIndex={playback.selectedIndex}
          description={t('stepDescription', {
            title: getItemAt(steps, playback.selectedIndex).title,
          })}
        />
      )}
      footer={
        <ActionPair
          secondary={{ icon: 'replay', label: t('replay'), onPress: playback.replaySteps }}
          primary={action}
        />
      }
    >
      <GradeTiles answers={listAnswers(problem.steps)} values={grade.values} getLabel={getLabel} />
      <WorkedSolution steps={steps} grade={grade} playback={playback} />
    </ProblemFrame>
  );
}
