import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { listAnswers } from '../../../../domain/problems/problem';
import type { Exercise } from '../../../../domain/problems/problemKinds';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AnswerFields } from '../problemFrame/AnswerFields';
import { ProblemFrame, type ProblemFrameProps } from '../problemFrame/ProblemFrame';
import { ProblemPicture } from './ProblemPicture';
import { useProblemStatement } from './useProblemStatement';

interface OpenProblemProps extends Pick<
  ProblemFrameProps,
  'actions' | 'sheetHeader' | 'backButton'
> {
  exercise: Exercise;
  draftId: string;
  /** Each increase scrolls to the fields, whose errors are shown from the first. */
  rejectionCount?: number;
  footer: ReactNode;
}

/** A problem that is being answered. */
export function OpenProblem({
  exercise,
  draftId,
  rejectionCount = 0,
  ...frameProps
}: OpenProblemProps) {
  const { t } = useTranslation('problems');
  const { problem, statement, getLabel } = useProblemStatement(exercise);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (rejectionCount > 0) scrollRef.current?.scrollToEnd();
  }, [rejectionCount]);

  return (
    <ProblemFrame
      {...statement}
      {...frameProps}
      // Only a graph is needed to answer, so any other picture leaves more room for the extracts.
      restingFraction={problem.backdrop === 'graph' ? 0.52 : 0.62}
      isSheetFitted
      scrollRef={scrollRef}
      renderPicture={area => (
        <ProblemPicture
          problem={problem}
          area={area}
          drawnCount={0}
          description={t('pictureDescription', { title: statement.title })}
        />
      )}
    >
      <AnswerFields
        answers={listAnswers(problem.steps)}
        getLabel={getLabel}
        draftId={draftId}
        isSubmitted={rejectionCount > 0}
      />
    </ProblemFrame>
  );
}
