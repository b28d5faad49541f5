import { chapterCatalog } from '../../catalog/books';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LanguageScope } from '../../components/common/LanguageScope';
import { VerdictCard, type VerdictProps } from '../../components/quiz/VerdictPanel';
import { getLocalizedText } from '../../domain/language';
import type { Question } from '../../domain/quiz/question';
import { getVerdict } from '../../domain/quiz/verdict';
import { parseCitation } from '../../domain/rules/citations';
import { formatCitation } from '../../domain/rules/formatCitation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuestionLanguages } from '../../hooks/useQuestionLanguages';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';

export type Explanation = Pick<Question, 'explainEn' | 'explainAr' | 'citation' | 'chapterId'>;

/** Returns a verdict's link to the cited rule or, failing that, to the chapter. */
export function useSourceLink({
  citation,
  chapterId,
}: Pick<Explanation, 'citation' | 'chapterId'>): VerdictProps['link'] {
  const { t } = useTranslation('quiz');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const target = parseCitation(citation);
  if (target) {
    return {
      label: formatCitation(target, language),
      onPress: () => navigation.push('RuleDetail', target),
    };
  }
  if (!chapterId || !chapterCatalog.findById(chapterId)) return undefined;
  return {
    label: t('openChapter'),
    onPress: () => navigation.push('ChapterReader', { chapterId }),
  };
}

/** The explanation, and its source if that is not one of the rules. */
export function ExplanationText({ explanation }: { explanation: Explanation }) {
  const { t } = useTranslation('rules');
  const { answerLanguage } = useQuestionLanguages();
  return (
    <>
      <LanguageScope language={answerLanguage}>
        <AppText>{getLocalizedText(explanation, 'explain', answerLanguage)}</AppText>
      </LanguageScope>
      {!parseCitation(explanation.citation) && (
        <AppText variant="caption">{t('source', { source: explanation.citation })}</AppText>
      )}
    </>
  );
}

interface QuestionExplanationProps {
  question: Explanation & Pick<Question, 'correctIndex'>;
  /** Null if the question was not answered; absent for someone who was not asked, such as a host. */
  choice?: number | null;
}

export function QuestionExplanation({ question, choice }: QuestionExplanationProps) {
  const { t } = useTranslation('quiz');
  const link = useSourceLink(question);
  if (choice === undefined) {
    return (
      <Card aria-live="polite" style={layout.tightColumn}>
        <AppText variant="subheading">{t('explanation')}</AppText>
        <ExplanationText explanation={question} />
        {link && <Button variant="text" icon="book-open-variant" {...link} />}
      </Card>
    );
  }
  return (
    <VerdictCard verdict={getVerdict(choice, [question.correctIndex])} link={link}>
      <ExplanationText explanation={question} />
    </VerdictCard>
  );
}
