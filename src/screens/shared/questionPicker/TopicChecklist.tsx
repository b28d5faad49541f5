import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import type { QuestionSummary } from '../../../domain/quiz/question';
import {
  includesTopic,
  countTopicQuestions,
  type Topic,
} from '../../../domain/quiz/questionSelection';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from './useTopicNames';

export interface TopicChoiceProps {
  selectedTopics: readonly Topic[];
  /** The questions that pass the other filters, which each topic counts. */
  candidates: readonly QuestionSummary[];
  onToggle(topic: Topic): void;
}

export function TopicChecklist({
  kind,
  topicIds,
  selectedTopics,
  candidates,
  onToggle,
}: TopicChoiceProps & { kind: 'rule' | 'chapter'; topicIds: readonly string[] }) {
  const { t } = useTranslation('quiz');
  const getTopicNames = useTopicNames();
  const questionCounts = countTopicQuestions(candidates, kind);
  return (
    <ListGroup>
      {topicIds.map(id => {
        const topic = { kind, id };
        const { shortName, title } = getTopicNames(topic);
        const isSelected = includesTopic(selectedTopics, topic);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            title={kind === 'rule' ? `${shortName} · ${title}` : title}
            subtitle={t('questionCount', { count: questionCounts.get(id) ?? 0 })}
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
