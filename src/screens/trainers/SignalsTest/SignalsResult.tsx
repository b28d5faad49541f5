import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ScoreBar } from '../../../components/common/ScoreBar';
import { Section } from '../../../components/common/Section';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { groupItems } from '../../../domain/arrays';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import {
  gradeItems,
  scoreGrades,
  type SignalsMode,
  type SignalsTest,
} from '../../../domain/signalsTest/signalsTest';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startSignalsTest } from '../../../store/signalsTest/playSignalsTest';
import { ItemSolution } from './ItemSolution';

/** On a phone, the resting sheet shows a whole test's scores, or one part's score and two cards. */
const BLOCK_HEIGHTS = { full: 450, part: 220 };

export function SignalsResult({ mode, test }: { mode: SignalsMode; test: SignalsTest }) {
  const { t } = useTranslation(['signalsTest', 'result', 'oral']);
  const dispatch = useAppDispatch();
  const grades = gradeItems(test);
  const missedItems = grades.filter(grade => !grade.isCorrect).map(grade => grade.item);
  const partScores = [...groupItems(grades, grade => grade.item.part)].map(
    ([part, partGrades]) => ({ part, ...scoreGrades(partGrades) }),
  );
  return (
    <ResultScreen
      title={t(`mode.${mode}`)}
      score={scoreGrades(grades)}
      footer={
        <Button label={t('result:tryAnother')} onPress={() => dispatch(startSignalsTest(mode))} />
      }
    >
      <BlockList blockHeight={BLOCK_HEIGHTS[mode === 'full' ? 'full' : 'part']}>
        <Card>
          {partScores.map(({ part, correctCount, totalCount }) => (
            <ScoreBar
              key={part}
              label={t(`mode.${part}`)}
              valueText={`${correctCount}/${totalCount}`}
              fraction={correctCount / totalCount}
              meetsTarget={correctCount / totalCount >= TARGET_ACCURACY}
            />
          ))}
        </Card>
        {missedItems.length > 0 && <Section title={t('oral:missedPoints')} />}
        {missedItems.map((item, index) => (
          <Card key={index}>
            <AppText variant="caption" color="muted">
              {t(`mode.${item.part}`)}
            </AppText>
            <ItemSolution item={item} />
          </Card>
        ))}
      </BlockList>
    </ResultScreen>
  );
}
