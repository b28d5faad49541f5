import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { useTextScale } from '../../../../components/common/useTextScale';
import { buildLightCallouts } from '../../../../components/lights/lightCallouts';
import { SCENE_SIZE } from '../../../../components/lights/sceneFrame';
import { TEXT_VARIANTS } from '../../../../styles/typography';
import { VesselScene, type VesselSceneProps } from '../../../shared/VesselScene';
import { useRangeFormatter } from './useRangeFormatter';

/** In canvas units. The slider repeats each name at the user's full text size. */
const MAX_FONT_SIZE = 10.5;

/** A vessel with its lights named. "Lights only" names none, so that a cadet can test recall. */
export function LabelledScene(scene: VesselSceneProps) {
  const { t } = useTranslation('lights');
  const formatRange = useRangeFormatter();
  const { width, onLayout } = useMeasuredWidth();
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (TEXT_VARIANTS.caption.fontSize * useTextScale() * SCENE_SIZE.width) / width,
  );
  const callouts =
    scene.mode === 'night' ? buildLightCallouts(scene, { t, formatRange, fontSize }) : [];
  return (
    <View onLayout={onLayout}>
      <VesselScene {...scene} callouts={callouts} />
    </View>
  );
}
