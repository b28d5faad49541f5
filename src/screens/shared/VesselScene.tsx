import { DayScene } from '../../components/lights/DayScene';
import { describeVisibleLights } from '../../components/lights/describeLights';
import { NightScene } from '../../components/lights/NightScene';
import { describeVisibleHoists } from '../../components/shapes/describeHoists';
import type { VesselView } from '../../domain/lights/vesselView';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useTranslation } from '../../i18n/useTranslation';

export const SCENE_MODES = ['night', 'lightsOnly', 'day'] as const;

export type SceneMode = (typeof SCENE_MODES)[number];

export interface VesselSceneProps extends VesselView {
  mode: SceneMode;
}

/** Describes only what is seen, for screen readers. */
export function useSceneDescription({ vessel, mode, isMakingWay, bearingDeg }: VesselSceneProps) {
  const { t } = useTranslation('lights');
  const { t: translateShapes } = useTranslation('shapes');
  return mode === 'day'
    ? describeVisibleHoists(translateShapes, vessel, bearingDeg)
    : t('sceneDescription', { lights: describeVisibleLights(t, vessel, bearingDeg, isMakingWay) });
}

export function VesselScene(props: VesselSceneProps) {
  const { mode, ...view } = props;
  const description = useSceneDescription(props);
  const isScreenActive = useIsScreenActive();
  if (mode === 'day') return <DayScene {...view} description={description} />;
  return (
    <NightScene
      {...view}
      description={description}
      isHullHidden={mode === 'lightsOnly'}
      isAnimated={isScreenActive}
    />
  );
}
