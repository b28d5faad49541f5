import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { VerdictPanel } from '../../../components/quiz/VerdictPanel';
import { getItemAt } from '../../../domain/arrays';
import type { Bilingual } from '../../../domain/language';
import { countTrailingCorrect, type Verdict } from '../../../domain/quiz/verdict';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { ExplanationText, useSourceLink, type Explanation } from '../QuestionExplanation';

const MIN_STREAK_COUNT = 2;

interface AnswerVerdictProps extends Pick<ComponentProps<typeof VerdictPanel>, 'action'> {
  /** The verdicts so far. The last is shown. */
  verdicts: readonly Verdict[];
  /** Repeated above the explanation, because the panel can cover its row. */
  correctOption: Bilingual<'text'> | undefined;
  explanation: Explanation;
  /** Shown after the explanation. */
  children?: ReactNode;
}

function CorrectAnswer({ option }: { option: Bilingual<'text'> }) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  return <AppText weight="bold">{t('correctAnswer', { text: getText(option, 'text') })}</AppText>;
}

/** The footer of an answered `QuestionFrame`. */
export function AnswerVerdict({
  verdicts,
  correctOption,
  explanation,
  action,
  children,
}: AnswerVerdictProps) {
  const { t } = useTranslation('result');
  const { questionLanguage } = useQuestionLanguages();
  const link = useSourceLink(explanation);
  const verdict = getItemAt(verdicts, verdicts.length - 1);
  const streakCount = countTrailingCorrect(verdicts);
  return (
    <VerdictPanel
      verdict={verdict}
      caption={streakCount >= MIN_STREAK_COUNT ? t('streak', { streakCount }) : undefined}
      link={link}
      action={action}
    >
      {correctOption && (
        <LanguageScope language={questionLanguage}>
          <CorrectAnswer option={correctOption} />
        </LanguageScope>
      )}
      <ExplanationText explanation={explanation} />
      {children}
    </VerdictPanel>
  );
}
