import { G, Path } from 'react-native-svg';
import { RULE_SCENE_COLORS } from '../../styles/ruleSceneColors';
import { Diagram } from '../diagrams/Diagram';
import { NightThemeScrim } from '../lights/NightThemeScrim';
import { PlanShip } from '../rules/PlanShip';
import { SceneWater } from '../rules/SceneWater';
import { PICTURE_ASPECT_RATIO } from './pictureSize';

const CANVAS_SIZE = { width: 280, height: 280 / PICTURE_ASPECT_RATIO };

/** A crossing situation: the give-way vessel turns to starboard and passes astern. */
export function RulesPicture() {
  return (
    <Diagram {...CANVAS_SIZE}>
      <SceneWater bounds={{ x: 0, y: 0, ...CANVAS_SIZE }} />
      <G fill="none" strokeWidth={2.5} strokeDasharray={[7, 6]}>
        <Path d="M120 30H48" stroke={RULE_SCENE_COLORS.foam} />
        <Path d="M130 86L205 62Q226 54 226 14" stroke={RULE_SCENE_COLORS.ownTrack} />
      </G>
      <G transform="translate(155 30) rotate(270)">
        <PlanShip isOwn={false} />
      </G>
      <G transform="translate(98 97) rotate(71)">
        <PlanShip isOwn />
      </G>
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}
