import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useMountedRange } from '../../../components/common/useMountedRange';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { VerdictMark } from '../../../components/quiz/VerdictMark';
import { scoreExercise } from '../../../domain/problems/gradeExercise';
import { PAPER_PASS_PERCENT, type Paper } from '../../../domain/problems/paper';
import { findWeakestScore, sumScores, type Score } from '../../../domain/progress/score';
import { MINUTE_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenProblem } from '../../../hooks/useOpenProblem';
import { formatMeasure } from '../../../i18n/formatMeasure';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** With its share of the picture above the sheet. */
const ROW_HEIGHT = 160;

function isFullScore({ correctCount, totalCount }: Score): boolean {
  return correctCount === totalCount;
}

export function PaperResult({
  paper: { exercises, startedAtMs, deadlineMs },
  finishedAtMs,
}: {
  paper: Paper;
  finishedAtMs: number;
}) {
  const { t } = useTranslation('problems');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const openProblem = useOpenProblem();
  const scores = exercises.map(exercise => ({ kind: exercise.kind, ...scoreExercise(exercise) }));
  const { endIndex } = useMountedRange({
    initialIndex: 0,
    blockCount: scores.length,
    blockHeight: ROW_HEIGHT,
  });
  const weakestKind = findWeakestScore(scores)?.kind;
  const countMinutesUntil = (timeMs: number) =>
    Math.max(1, Math.round((timeMs - startedAtMs) / MINUTE_MS));
  return (
    <ResultScreen
      title={t('paperResult')}
      score={sumScores(scores)}
      passPercent={PAPER_PASS_PERCENT}
      figures={[
        {
          value: t('faultlessCount', {
            correctCount: scores.filter(isFullScore).length,
            totalCount: scores.length,
          }),
          caption: t('faultlessCaption'),
        },
        {
          value: formatMeasure(countMinutesUntil(finishedAtMs), 'minute', language),
          caption: t('timeUsed', { duration: countMinutesUntil(deadlineMs) }),
        },
      ]}
      footer={
        weakestKind ? (
          <Button
            label={t('practiseKind', { kind: t(`kind.${weakestKind}`) })}
            onPress={() => openProblem(weakestKind)}
          />
        ) : (
          <Button label={t('done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <Section title={t('workedSolutions')}>
        <ListGroup>
          {scores.slice(0, endIndex).map((score, exerciseIndex) => (
            <ListRow
              key={exerciseIndex}
              leading={<VerdictMark verdict={isFullScore(score) ? 'correct' : 'wrong'} size={28} />}
              title={t(`kind.${score.kind}`)}
              subtitle={t('score', score)}
              onPress={() => navigation.push('PaperSolution', { exerciseIndex })}
            />
          ))}
        </ListGroup>
      </Section>
    </ResultScreen>
  );
}
