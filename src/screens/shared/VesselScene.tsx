import { useTranslation } from 'react-i18next';
import { DayScene } from '../../components/lights/DayScene';
import { describeVisibleLights } from '../../components/lights/describeLights';
import type { LightCallout } from '../../components/lights/lightCallouts';
import { NightScene } from '../../components/lights/NightScene';
import { describeVisibleHoists } from '../../components/shapes/describeHoists';
import type { Vessel } from '../../domain/lights/vessel';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

export const SCENE_MODES = ['night', 'lightsOnly', 'day'] as const;

export type SceneMode = (typeof SCENE_MODES)[number];

export interface VesselSceneProps {
  vessel: Vessel;
  mode: SceneMode;
  isMakingWay: boolean;
  bearingDeg: number;
  callouts?: readonly LightCallout[];
}

export function VesselScene({ vessel, mode, isMakingWay, bearingDeg, callouts }: VesselSceneProps) {
  const { t } = useTranslation('lights');
  const { t: translateShapes } = useTranslation('shapes');
  const isScreenActive = useIsScreenActive();

  if (mode === 'day') {
    const description = describeVisibleHoists(translateShapes, vessel, bearingDeg);
    return <DayScene vessel={vessel} bearingDeg={bearingDeg} description={description} />;
  }
  const lights = describeVisibleLights(t, vessel, bearingDeg, isMakingWay);
  return (
    <NightScene
      vessel={vessel}
      bearingDeg={bearingDeg}
      isMakingWay={isMakingWay}
      description={t('sceneDescription', { lights })}
      isHullHidden={mode === 'lightsOnly'}
      callouts={callouts}
      isAnimated={isScreenActive}
    />
  );
}
