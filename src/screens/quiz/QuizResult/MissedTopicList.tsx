import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { createRange } from '../../../domain/arrays';
import type { MissedTopic } from '../../../domain/quiz/listMissedTopics';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from '../../shared/questionPicker/useTopicNames';
import { TopicThumbnail } from '../../shared/TopicThumbnail';

const THUMBNAIL_SIZE = { width: 72, aspectRatio: 1.5 };
const MIN_PANE_WIDTH_FOR_MARKS = 360;
const MARKS = {
  correct: { name: 'check-circle', color: 'success' },
  wrong: { name: 'close-circle-outline', color: 'danger' },
} as const;
const MARK_SIZE = 21;
const MARKS_PER_ROW = 5;
const MAX_MARK_COUNT = 2 * MARKS_PER_ROW;

function MissedTopicRow({ topic, category, correctCount, wrongCount }: MissedTopic) {
  const { t } = useTranslation('result');
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const { title, source } = useTopicNames()(topic);
  const totalCount = correctCount + wrongCount;
  const hasMarks =
    usePane().width >= MIN_PANE_WIDTH_FOR_MARKS && totalCount <= MAX_MARK_COUNT && !isTextLarge;
  const openTopic = {
    rule: () => navigation.push('RuleDetail', { ruleId: topic.id }),
    chapter: () => navigation.push('ChapterReader', { chapterId: topic.id }),
    category: undefined,
  }[topic.kind];
  return (
    <ListRow
      title={title}
      subtitle={[topic.kind === 'rule' && source, t('topicScore', { correctCount, totalCount })]
        .filter(Boolean)
        .join(' · ')}
      onPress={openTopic}
      leading={
        !isTextLarge && <TopicThumbnail topic={topic} category={category} {...THUMBNAIL_SIZE} />
      }
      trailing={
        hasMarks ? (
          <View style={styles.marks}>
            {createRange(totalCount).map(index => (
              <Icon
                key={index}
                {...MARKS[index < correctCount ? 'correct' : 'wrong']}
                size={MARK_SIZE}
              />
            ))}
          </View>
        ) : undefined
      }
    />
  );
}

interface MissedTopicListProps {
  topics: readonly MissedTopic[];
  /** The wrong answers of the whole quiz. */
  totalWrongCount: number;
}

export function MissedTopicList({ topics, totalWrongCount }: MissedTopicListProps) {
  const { t } = useTranslation('result');
  const wrongCount = topics.reduce((total, topic) => total + topic.wrongCount, 0);
  return (
    <Section
      title={t(
        topics.every(({ topic }) => topic.kind === 'rule') ? 'weakestRules' : 'weakestTopics',
      )}
      accessory={
        wrongCount < totalWrongCount && (
          <AppText variant="caption" color="muted" isCompact>
            {t('missShare', { wrongCount, totalWrongCount })}
          </AppText>
        )
      }
    >
      <ListGroup>
        {topics.map(missedTopic => (
          <MissedTopicRow key={missedTopic.topic.id} {...missedTopic} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: MARKS_PER_ROW * (MARK_SIZE + 1),
  },
});
