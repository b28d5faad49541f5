import { StyleSheet } from 'react-native';
import type { Setup } from '../../../../domain/encounters/scenario';
import { RADIUS } from '../../../../styles/metrics';
import { ScenePicture } from '../shared/scene/ScenePicture';

export function SceneThumbnail({ setup }: { setup: Setup }) {
  return <ScenePicture setup={setup} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 100, borderRadius: RADIUS.sm },
});
