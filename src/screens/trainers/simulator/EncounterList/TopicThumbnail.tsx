import { StyleSheet, View } from 'react-native';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { RADIUS } from '../../../../styles/metrics';
import { Thumbnail } from '../../../shared/Thumbnail';

export function TopicThumbnail({ topic }: { topic: Scenario['topic'] }) {
  return (
    <View style={styles.thumbnail}>
      <Thumbnail kind="encounterTopic" id={topic} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 100, overflow: 'hidden', borderRadius: RADIUS.sm },
});
