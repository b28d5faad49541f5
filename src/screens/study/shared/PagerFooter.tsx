import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { getItemAt } from '../../../domain/arrays';
import type { QuizConfig } from '../../../domain/quiz/quiz';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { layout } from '../../../styles/layout';

interface PagerFooterProps {
  items: readonly { id: string }[];
  currentId: string;
  onSelect(id: string): void;
  quizConfig: QuizConfig;
  labels: Record<'previous' | 'quiz' | 'next', string>;
}

/** A detail screen's footer: a quiz button between the previous and the next item. */
export function PagerFooter({ items, currentId, onSelect, quizConfig, labels }: PagerFooterProps) {
  const startQuiz = useStartQuiz();
  const index = items.findIndex(item => item.id === currentId);
  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="chevron-left"
        isRepeatable
        background="tint"
        label={labels.previous}
        isDisabled={index === 0}
        onPress={() => onSelect(getItemAt(items, index - 1).id)}
      />
      <Button label={labels.quiz} onPress={() => startQuiz(quizConfig)} style={layout.fill} />
      <IconButton
        icon="chevron-right"
        isRepeatable
        background="tint"
        label={labels.next}
        isDisabled={index === items.length - 1}
        onPress={() => onSelect(getItemAt(items, index + 1).id)}
      />
    </View>
  );
}
