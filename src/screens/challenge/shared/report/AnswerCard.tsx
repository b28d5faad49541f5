import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Pill } from '../../../../components/common/Pill';
import type { MarkedAnswer } from '../../../../domain/challenge/classReport';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { StudyFigure } from '../../../shared/StudyFigure';
import { AnswerLine } from '../AnswerLine';

const MARK_TONES = {
  correct: 'success',
  wrong: 'danger',
  unanswered: 'warning',
  absent: 'neutral',
} as const;

interface AnswerCardProps {
  answer: MarkedAnswer;
  position: number;
}

/** One answer of a player. A missed question also shows its figure. */
export function AnswerCard({
  answer: { question, mark, chosenOption },
  position,
}: AnswerCardProps) {
  const { t } = useTranslation('challenge');
  const { language, getText } = useLanguage();
  return (
    <Card style={layout.tightColumn}>
      <View style={layout.tightRow}>
        <AppText variant="label" color="muted" style={layout.fill}>
          {`${t('questionNumber', { position })} · ${localizeCitation(question.citation, language)}`}
        </AppText>
        <Pill label={t(`mark.${mark}`)} tone={MARK_TONES[mark]} />
      </View>
      {question.figure && (mark === 'wrong' || mark === 'unanswered') && (
        <StudyFigure figure={question.figure} />
      )}
      <AppText>{getText(question, 'prompt')}</AppText>
      {chosenOption && mark === 'wrong' && (
        <AnswerLine text={getText(chosenOption, 'text')} isWrong />
      )}
      <AnswerLine text={getText(question, 'answer')} />
    </Card>
  );
}
