import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { Section } from '../../../../components/common/Section';
import {
  listMissedQuestions,
  type QuestionResult,
} from '../../../../domain/challenge/challengeResults';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { CitationLink } from '../../../shared/CitationLink';
import { StudyFigure } from '../../../shared/StudyFigure';

/** The CSV lists all of them. */
const MAX_SHOWN_COUNT = 5;

function MissedQuestionCard({ question }: { question: QuestionResult }) {
  const { correctCount, totalCount, citation } = question;
  const { t } = useTranslation(['challenge', 'quiz']);
  const { getText } = useLanguage();
  const missCount = totalCount - correctCount;
  const answer = getText(question, 'answer');
  return (
    <Card style={layout.tightColumn}>
      <AppText variant="label" color="warning">
        {t('missedBy', { missCount, totalCount })}
      </AppText>
      <ProgressBar fraction={missCount / totalCount} color="accent" />
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText weight="semibold">{getText(question, 'prompt')}</AppText>
      <View
        accessible
        aria-label={t('quiz:option.correct', { text: answer })}
        style={layout.tightRow}
      >
        <Icon name="check-circle" size={20} color="success" />
        <AppText style={layout.fill}>{answer}</AppText>
      </View>
      <CitationLink citation={citation} />
    </Card>
  );
}

export function MissedQuestions({ questions }: { questions: readonly QuestionResult[] }) {
  const { t } = useTranslation('challenge');
  const missedQuestions = listMissedQuestions(questions).slice(0, MAX_SHOWN_COUNT);
  if (missedQuestions.length === 0) return <Notice tone="success" title={t('noneMissed')} />;
  return (
    <Section title={t('mostMissed')}>
      {missedQuestions.map(question => (
        <MissedQuestionCard key={question.questionId} question={question} />
      ))}
    </Section>
  );
}
