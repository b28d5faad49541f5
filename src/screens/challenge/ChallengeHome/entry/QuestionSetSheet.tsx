import { useState } from 'react';
import { View } from 'react-native';
import { questionCatalog, questionSummaryCatalog } from '../../../../catalog/questions';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { IconButton } from '../../../../components/common/IconButton';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { getItemAt } from '../../../../domain/arrays';
import { MAX_QUESTION_COUNT } from '../../../../domain/challenge/challengeSettings';
import { addQuestions } from '../../../../domain/challenge/questionSet';
import { filterQuestions } from '../../../../domain/quiz/questionSelection';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { StudyFigure } from '../../../shared/StudyFigure';
import { AnswerLine } from '../../shared/AnswerLine';
import { SaveSetForm } from './SaveSetForm';
import { drawQuestionSet, type QuestionSetProps } from './useQuestionSet';

const FIGURE_WIDTH = 220;

interface QuestionCardProps {
  questionId: string;
  position: number;
  onDrop(): void;
}

function QuestionCard({ questionId, position, onDrop }: QuestionCardProps) {
  const { t } = useTranslation('challenge');
  const { language, getText } = useLanguage();
  const question = questionCatalog.getById(questionId);
  return (
    <Card style={[layout.tightColumn, { paddingTop: SPACING.xs }]}>
      <View style={[layout.tightRow, { marginEnd: -SPACING.md, marginBottom: -SPACING.sm }]}>
        <AppText variant="label" color="muted" style={layout.fill}>
          {`${t('questionNumber', { position })} · ${localizeCitation(question.citation, language)}`}
        </AppText>
        <IconButton
          icon="minus-circle-outline"
          color="danger"
          label={t('dropQuestion', { position })}
          onPress={onDrop}
        />
      </View>
      {question.figure && <StudyFigure figure={question.figure} maxWidth={FIGURE_WIDTH} />}
      <AppText>{getText(question, 'prompt')}</AppText>
      <AnswerLine text={getText(getItemAt(question.options, question.correctIndex), 'text')} />
    </Card>
  );
}

interface QuestionSetSheetProps extends QuestionSetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Lists the questions with their answers, for the host to drop, add to and save. */
export function QuestionSetSheet({ set, onChange, isVisible, onClose }: QuestionSetSheetProps) {
  const { selection, questionIds } = set;
  const { t } = useTranslation(['challenge', 'quiz']);
  const [droppedIds, setDroppedIds] = useState<string[]>([]);
  const spareQuestions = filterQuestions(questionSummaryCatalog.listAll(), selection, {}).filter(
    ({ id }) => !questionIds.includes(id) && !droppedIds.includes(id),
  );

  function dropQuestion(questionId: string) {
    setDroppedIds([...droppedIds, questionId]);
    onChange({ ...set, questionIds: questionIds.filter(id => id !== questionId) });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      isFullHeight
      title={t('quiz:questionCount', { count: questionIds.length })}
      onClose={onClose}
      actions={
        <IconButton
          icon="shuffle-variant"
          label={t('drawAgain')}
          onPress={() => onChange(drawQuestionSet(set))}
        />
      }
      footer={<SaveSetForm set={set} onSaved={onClose} />}
    >
      <BlockList blockHeight={170}>
        {questionIds.map((questionId, index) => (
          <QuestionCard
            key={questionId}
            questionId={questionId}
            position={index + 1}
            onDrop={() => dropQuestion(questionId)}
          />
        ))}
        <Button
          variant="outline"
          icon="plus"
          label={t('addQuestion')}
          isDisabled={spareQuestions.length === 0 || questionIds.length === MAX_QUESTION_COUNT}
          onPress={() => onChange(addQuestions(set, 1, spareQuestions, Math.random))}
        />
      </BlockList>
    </BottomSheet>
  );
}
