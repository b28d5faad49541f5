import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { ruleSceneCatalog } from '../../../../catalog/rules';
import { Screen } from '../../../../components/common/Screen';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { SCENE_ASPECT_RATIO } from '../../../../components/lights/Seascape';
import { getPosterFrame, type RuleScene } from '../../../../domain/rules/ruleScene';
import { RuleFigure } from '../RuleFigure';
import { RuleScenePicture } from '../RuleScenePicture';
import { PLAYER_HEIGHT, ScenePlayer } from './ScenePlayer';

interface FrameProps extends Pick<
  InstrumentScreenProps,
  'title' | 'actions' | 'footer' | 'scrollRef' | 'onScrollOffsetChange'
> {
  tabs: ReactNode;
  /** Raises the text over the scene. */
  isTextFirst: boolean;
  children: ReactNode;
}

function EncounterFrame({
  scene,
  tabs,
  isTextFirst,
  ...screenProps
}: FrameProps & { scene: RuleScene }) {
  const frame = useSharedValue(getPosterFrame(scene));
  const [hasMoved, setHasMoved] = useState(false);
  const sheetRef = useRef<SheetController>(null);
  useEffect(() => {
    if (isTextFirst) sheetRef.current?.setExpanded(true);
  }, [isTextFirst]);
  return (
    <InstrumentScreen
      {...screenProps}
      sheetRef={sheetRef}
      sheetHeader={tabs}
      restingFraction={0.42}
      renderPicture={area => (
        <RuleScenePicture
          scene={scene}
          area={area}
          controlsHeight={PLAYER_HEIGHT}
          frame={hasMoved ? frame : undefined}
        />
      )}
      overlay={<ScenePlayer scene={scene} frame={frame} onMove={() => setHasMoved(true)} />}
    />
  );
}

/** An instrument for a rule that has an encounter, and an illustrated page for any other. */
export function RuleFrame({
  ruleId,
  tabs,
  isTextFirst,
  ...screenProps
}: FrameProps & { ruleId: string }) {
  const scene = ruleSceneCatalog.findById(ruleId);
  if (scene) return <EncounterFrame {...screenProps} {...{ scene, tabs, isTextFirst }} />;
  return (
    <Screen
      {...screenProps}
      headerContent={tabs}
      figure={<RuleFigure ruleId={ruleId} aspectRatio={SCENE_ASPECT_RATIO} />}
      figureAspectRatio={SCENE_ASPECT_RATIO}
    />
  );
}
