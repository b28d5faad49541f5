import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import type { Exercise, ProblemKind } from '../../../domain/problems/problemKinds';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  checkDraftComplete,
  prepareExercise,
  submitExercise,
} from '../../../store/problems/playProblems';
import { getExerciseDraftId, selectExercise } from '../../../store/problems/problemsSlice';
import { OpenProblem } from '../shared/navigationProblem/OpenProblem';
import { SolvedProblem } from '../shared/navigationProblem/SolvedProblem';
import { ActionPair } from '../shared/problemFrame/ActionPair';
import { WorkedExampleButton } from '../shared/problemFrame/WorkedExampleButton';

function PracticeProblem({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const draftId = getExerciseDraftId(exercise);
  const { submitCount, recordSubmission } = useSubmission(draftId);

  function showSolution() {
    Keyboard.dismiss();
    dispatch(submitExercise(exercise.kind));
  }

  function submitAnswers() {
    if (dispatch(checkDraftComplete(exercise, draftId))) showSolution();
    else recordSubmission();
  }

  return (
    <OpenProblem
      exercise={exercise}
      draftId={draftId}
      rejectionCount={submitCount}
      actions={<WorkedExampleButton kind={exercise.kind} />}
      footer={
        <ActionPair
          secondary={{
            icon: 'lightbulb-on-outline',
            label: t('showSolution'),
            onPress: showSolution,
          }}
          primary={{ label: t('submit'), onPress: submitAnswers }}
        />
      }
    />
  );
}

export function NavigationProblemScreen({ route }: StaticScreenProps<{ kind: ProblemKind }>) {
  const { kind } = route.params;
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const exercise = useActiveSelector(state => selectExercise(state, kind));
  const hasExercise = exercise !== undefined;

  useEffect(() => {
    if (!hasExercise) dispatch(prepareExercise(kind));
  }, [dispatch, hasExercise, kind]);

  if (!exercise) {
    return (
      <Screen title={t(`kind.${kind}`)}>
        <EmptyState title={t('preparing')} />
      </Screen>
    );
  }
  return exercise.answerTexts ? (
    <SolvedProblem
      key={exercise.seed}
      exercise={exercise}
      action={{ label: t('tryAnother'), onPress: () => dispatch(prepareExercise(kind)) }}
    />
  ) : (
    <PracticeProblem key={exercise.seed} exercise={exercise} />
  );
}
