import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import type { QuestionSummary } from '../../../domain/quiz/question';
import { includesTopic, isInTopic, type Topic } from '../../../domain/quiz/questionSelection';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from './useTopicNames';

export interface TopicChoiceProps {
  selectedTopics: readonly Topic[];
  /** The questions that pass the other filters, which each topic counts. */
  candidates: readonly QuestionSummary[];
  onToggle(topic: Topic): void;
}

export function TopicChecklist({
  topics,
  selectedTopics,
  candidates,
  onToggle,
}: TopicChoiceProps & { topics: readonly Topic[] }) {
  const { t } = useTranslation('quiz');
  const getTopicNames = useTopicNames();
  return (
    <ListGroup>
      {topics.map(topic => {
        const { shortName, title } = getTopicNames(topic);
        const isSelected = includesTopic(selectedTopics, topic);
        const questionCount = candidates.filter(question => isInTopic(question, topic)).length;
        return (
          <ListRow
            key={topic.id}
            role="checkbox"
            aria-checked={isSelected}
            title={topic.kind === 'rule' ? `${shortName} · ${title}` : title}
            subtitle={t('questionCount', { count: questionCount })}
            trailing={
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isSelected ? 'primary' : 'muted'}
              />
            }
            onPress={() => onToggle(topic)}
          />
        );
      })}
    </ListGroup>
  );
}
