import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFittedFigureStyle } from '../../../../components/frame/useFittedFigureStyle';
import { BEAUFORT_FORCES, type BeaufortForce } from '../../../../domain/weather/getBeaufortForce';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS } from '../../../../styles/metrics';
import { Thumbnail } from '../../../shared/Thumbnail';
import { SCENE_HEIGHT, SCENE_WIDTH } from './sceneSize';

interface SeaSceneProps {
  force: BeaufortForce;
  hasBuoy?: boolean;
  /** Keeps the images of the adjacent forces decoded, so that a slider's step shows no blank. */
  preloadsNeighbors?: boolean;
  /** Replaces the rounded frame that is fitted to the page. */
  style?: StyleProp<ViewStyle>;
}

/** The open sea as it looks in `force`. */
export function SeaScene({ force, hasBuoy = true, preloadsNeighbors, style }: SeaSceneProps) {
  const { t } = useTranslation(['seaState', 'weatherScales']);
  const description = t(`weatherScales:forceDescription.${force}`);
  const fittedStyle = useFittedFigureStyle(SCENE_WIDTH / SCENE_HEIGHT);
  const mountedForces = preloadsNeighbors
    ? BEAUFORT_FORCES.filter(other => Math.abs(other - force) <= 1)
    : [force];
  return (
    <View
      accessible
      role="img"
      aria-label={t('scene', { force, description })}
      style={style ?? [styles.scene, fittedStyle]}
    >
      {mountedForces.map(mountedForce => (
        <View key={mountedForce} style={mountedForce !== force && styles.preloaded}>
          <Thumbnail kind={hasBuoy ? 'seaWithBuoy' : 'sea'} id={String(mountedForce)} isLarge />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', borderRadius: RADIUS.md },
  preloaded: { position: 'absolute', width: '100%', opacity: 0 },
});
