import { StyleSheet } from 'react-native';
import { scenarioCatalog } from '../../../../catalog/encounters';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { RADIUS } from '../../../../styles/metrics';
import { ScenePicture } from '../shared/scene/ScenePicture';

export function TopicThumbnail({ topic }: { topic: Scenario['topic'] }) {
  const setup = scenarioCatalog.listAll().find(scenario => scenario.topic === topic);
  return setup && <ScenePicture setup={setup} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 100, borderRadius: RADIUS.sm },
});
