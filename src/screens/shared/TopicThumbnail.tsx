import { StyleSheet, View } from 'react-native';
import { ruleHeadingCatalog } from '../../catalog/rules';
import { CATEGORY_TOPICS, CroppedTopicPicture } from '../../components/topics/CroppedTopicPicture';
import type { Category } from '../../domain/category';
import type { Topic } from '../../domain/quiz/questionSelection';
import { RADIUS } from '../../styles/metrics';
import { RulePicture } from './RulePicture';

interface TopicThumbnailProps {
  topic: Topic;
  /** Pictured unless `topic` is a rule that this build has. */
  category: Category;
  width: number;
  aspectRatio: number;
}

export function TopicThumbnail({ topic, category, width, aspectRatio }: TopicThumbnailProps) {
  return (
    <View style={[styles.thumbnail, { width }]}>
      {topic.kind === 'rule' && ruleHeadingCatalog.findById(topic.id) ? (
        <RulePicture ruleId={topic.id} aspectRatio={aspectRatio} />
      ) : (
        <CroppedTopicPicture topic={CATEGORY_TOPICS[category]} aspectRatio={aspectRatio} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: RADIUS.sm },
});
