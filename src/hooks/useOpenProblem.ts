import type { ExampleKind } from '../domain/problems/workedExamples';
import { prepareExercise } from '../store/problems/playProblems';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

/** Returns a function that opens the unfinished problem of `kind`, or else a new one. */
export function useOpenProblem(): (kind: ExampleKind) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return kind => {
    if (kind === 'radar-plot') return navigation.push('RadarPlotting');
    dispatch(prepareExercise(kind));
    navigation.push('NavigationProblem', { kind });
  };
}
