import type { StaticScreenProps } from '@react-navigation/native';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { SolvedProblem } from '../shared/navigationProblem/SolvedProblem';

export function PaperSolutionScreen({ route }: StaticScreenProps<{ exerciseIndex: number }>) {
  const { t } = useTranslation('problems');
  const navigation = useAppNavigation();
  const exercise = useActiveSelector(
    state => state.problems.paper?.exercises[route.params.exerciseIndex],
  );
  // A new paper can have been started in another tab, and its solutions must stay hidden.
  if (!exercise?.answerTexts) {
    return (
      <Screen title={t('paper')}>
        <EmptyState icon="timer-outline" title={t('noResult')} />
      </Screen>
    );
  }
  return (
    <SolvedProblem
      key={exercise.seed}
      exercise={exercise}
      action={{ label: t('done'), onPress: () => navigation.goBack() }}
    />
  );
}
