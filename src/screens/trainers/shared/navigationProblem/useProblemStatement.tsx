import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Table } from '../../../../components/common/Table';
import { getExerciseProblem } from '../../../../domain/problems/gradeExercise';
import type { TermId } from '../../../../domain/problems/messageIds';
import type { Exercise } from '../../../../domain/problems/problemKinds';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { useProblemText } from '../problemFrame/useProblemText';

/** Rebuilds the problem of an exercise. `statement` holds its props for `ProblemFrame`. */
export function useProblemStatement(exercise: Exercise) {
  const { t } = useTranslation(['problems', 'problemTasks']);
  const { formatPhrase } = useProblemText();
  const problem = getExerciseProblem(exercise);
  const getLabel = (termId: TermId) => formatPhrase({ termId });
  const statement = {
    title: t(`kind.${exercise.kind}`),
    task: t(`problemTasks:${problem.taskId}`),
    picturePalette: 'inherit' as const,
    givens: problem.givens.map(([termId, value]) => ({
      label: getLabel(termId),
      value: formatPhrase(value),
    })),
    extracts: problem.extracts?.map(({ title, columns, rows }, index) => (
      <View key={index} style={layout.tightColumn}>
        <AppText role="heading" variant="label">
          {formatPhrase(title)}
        </AppText>
        <Table rows={[columns.map(getLabel), ...rows.map(row => row.map(formatPhrase))]} />
      </View>
    )),
  };
  return { problem, statement, getLabel };
}
