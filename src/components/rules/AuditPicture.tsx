import { Circle, G, Path, Rect } from 'react-native-svg';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { Diagram } from '../diagrams/Diagram';
import { NightThemeScrim } from '../lights/NightThemeScrim';
import { SCENE_ASPECT_RATIO } from '../lights/Seascape';
import { SceneWater } from './SceneWater';

const CANVAS_SIZE = { width: 200 * SCENE_ASPECT_RATIO, height: 200 };
const ROW_YS = [72, 106, 140];

/** A checklist whose first `tickCount` rows are ticked, for the rules on audits. */
export function AuditPicture({ tickCount }: { tickCount: number }) {
  return (
    <Diagram {...CANVAS_SIZE}>
      <SceneWater bounds={{ x: 0, y: 0, ...CANVAS_SIZE }} />
      <G
        transform={`translate(${CANVAS_SIZE.width / 2} 0)`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={-68} y={24} width={136} height={156} rx={12} fill={COLORS.cargoAccent} />
        <Rect x={-58} y={36} width={116} height={134} rx={5} fill={COLORS.foam} />
        <Rect x={-26} y={16} width={52} height={28} rx={8} fill={COLORS.otherDeck} />
        {ROW_YS.map((y, index) => (
          <G key={y} transform={`translate(-32 ${y})`}>
            <Circle r={12} fill={index < tickCount ? COLORS.otherCargo : COLORS.otherHull} />
            {index < tickCount && (
              <Path d="M-5 0l4 4l7 -8" fill="none" stroke={COLORS.foam} strokeWidth={3} />
            )}
            <Path d="M24 -5H74M24 6H56" stroke={COLORS.otherDeck} strokeWidth={4} />
          </G>
        ))}
      </G>
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}
