import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { EncounterScene, fitScene } from '../../../components/rules/EncounterScene';
import type { SceneFrame } from '../../../components/rules/FrameView';
import { getPosterFrame, getSceneShipId, type RuleScene } from '../../../domain/rules/ruleScene';
import { Thumbnail } from '../../shared/Thumbnail';

interface RuleScenePictureProps {
  scene: RuleScene;
  area: PictureArea;
  /** The height at the bottom of `area` that the ships keep clear of. */
  controlsHeight: number;
  /** The default is the still of the rule's action. */
  frame?: SceneFrame;
}

/** A rule's encounter as the picture of an `InstrumentScreen`. */
export function RuleScenePicture({ scene, area, controlsHeight, frame }: RuleScenePictureProps) {
  return (
    <EncounterScene
      scene={scene}
      frame={frame ?? getPosterFrame(scene)}
      renderShip={shipIndex => <Thumbnail kind="sceneShip" id={getSceneShipId(scene, shipIndex)} />}
      {...fitScene(area, controlsHeight)}
    />
  );
}
