import { View } from 'react-native';
import { examFormatCatalog, questionSummaryCatalog } from '../../../catalog/questions';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { hasSectionMarks } from '../../../domain/quiz/examFormat';
import { listMissedTopics } from '../../../domain/quiz/listMissedTopics';
import { createCustomConfig, hasChoice, type Quiz } from '../../../domain/quiz/quiz';
import { gradeExam, scoreCategories, scoreItems } from '../../../domain/quiz/scoreQuiz';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { ExamConditions } from '../shared/ExamConditions';
import { useQuizTitle } from '../shared/useQuizTitle';
import { MissedTopicList } from './MissedTopicList';
import { CategoryScores, SectionScores } from './ScoreBreakdown';
import { useResultFigures } from './useResultFigures';

const WEAKEST_TOPIC_COUNT = 3;
const FOLLOW_UP_QUESTION_COUNT = 10;

export function QuizResult({ quiz }: { quiz: Quiz }) {
  const { id: quizId, config, items } = quiz;
  const { t } = useTranslation(['result', 'quiz']);
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz('replace');
  const title = useQuizTitle(config);
  const figures = useResultFigures(quiz);

  const score = scoreItems(items);
  const lostCount = score.totalCount - score.correctCount;
  const unansweredCount = items.filter(item => !hasChoice(item)).length;
  const format = config.mode === 'exam' ? examFormatCatalog.getById(config.formatId) : undefined;
  const examResult = format && gradeExam(items, format);
  const weakestTopics = listMissedTopics(items, questionSummaryCatalog.getById).slice(
    0,
    WEAKEST_TOPIC_COUNT,
  );
  const followUpConfig = createCustomConfig({
    topics: weakestTopics.map(({ topic }) => topic),
    questionCount: FOLLOW_UP_QUESTION_COUNT,
  });

  return (
    <ResultScreen
      title={title}
      score={score}
      passPercent={format?.passPercent}
      shortfallCount={format && hasSectionMarks(format) ? examResult?.shortfallCount : undefined}
      figures={figures}
      footer={
        weakestTopics.length > 0 ? (
          <Button
            icon="crosshairs"
            label={t('practiseTopics', { count: weakestTopics.length })}
            onPress={() => startQuiz(followUpConfig)}
          />
        ) : (
          <Button
            label={t('tryAnother')}
            onPress={() =>
              format ? navigation.replace('ExamIntro', { formatId: format.id }) : startQuiz(config)
            }
          />
        )
      }
    >
      <BlockList blockHeight={weakestTopics.length > 1 ? 430 : 290}>
        {format && (hasSectionMarks(format) || format.omission) && (
          <>
            <SectionScores results={examResult?.sections ?? []} />
            <ExamConditions format={format} />
          </>
        )}
        {weakestTopics.length > 0 && (
          <MissedTopicList topics={weakestTopics} totalWrongCount={lostCount - unansweredCount} />
        )}
        <View style={layout.column}>
          <ListGroup>
            {lostCount > 0 && (
              <ListRow
                title={
                  unansweredCount > 0
                    ? t('reviewLost', { lostCount })
                    : t('reviewWrong', { count: lostCount })
                }
                onPress={() => navigation.push('AnswerReview', { quizId, filter: 'wrong' })}
              />
            )}
            <ListRow
              title={t('reviewAll', { count: items.length })}
              onPress={() => navigation.push('AnswerReview', { quizId, filter: 'all' })}
            />
          </ListGroup>
          {unansweredCount > 0 && (
            <Notice
              tone="warning"
              icon="timer-outline"
              title={t('quiz:unansweredCount', { count: unansweredCount })}
              message={t('unansweredMessage')}
            />
          )}
        </View>
        <CategoryScores scores={scoreCategories(items)} />
      </BlockList>
    </ResultScreen>
  );
}
