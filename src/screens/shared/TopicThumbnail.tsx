import { StyleSheet, View } from 'react-native';
import { ruleHeadingCatalog } from '../../catalog/rules';
import type { Category } from '../../domain/category';
import type { Topic } from '../../domain/quiz/questionSelection';
import { RADIUS } from '../../styles/metrics';
import { CATEGORY_PICTURES } from './categoryPictures';
import { RulePicture } from './RulePicture';
import { Thumbnail } from './Thumbnail';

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
        <Thumbnail {...CATEGORY_PICTURES[category]} aspectRatio={aspectRatio} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: RADIUS.sm },
});
