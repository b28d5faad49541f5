import { G, Path, Rect } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import {
  computeTrack,
  getPose,
  getPosterFrame,
  RULE_SCENE_SIZE,
  type RuleScene,
} from '../../domain/rules/ruleScene';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { Diagram } from '../diagrams/Diagram';
import { NightThemeScrim } from '../lights/NightThemeScrim';
import { SCENE_ASPECT_RATIO } from '../lights/Seascape';
import { LightSectors, PlanShip, SECTOR_RADIUS } from './PlanShip';
import { buildWakeLayerPath, formatPoseTransform, WAKE_LAYERS } from './scenePaths';
import { SceneTracks } from './SceneTracks';
import { SceneWater } from './SceneWater';

const CANVAS_SIZE = {
  width: RULE_SCENE_SIZE.height * SCENE_ASPECT_RATIO,
  height: RULE_SCENE_SIZE.height,
};
const MARGIN = (CANVAS_SIZE.width - RULE_SCENE_SIZE.width) / 2;
const BLAST_WIDTHS = { short: 1, prolonged: 64 };
const BLAST_GAP = 44;

/** A scene's action as a decorative picture, with enlarged hulls. `isDetailed` adds wakes and light sectors. */
export function SceneStill({ scene, isDetailed }: { scene: RuleScene; isDetailed: boolean }) {
  const tracks = scene.ships.map(computeTrack);
  const frame = getPosterFrame(scene);
  return (
    <Diagram {...CANVAS_SIZE}>
      <G transform={`translate(${MARGIN} 0)`}>
        <SceneWater water={scene.water} bounds={{ x: -MARGIN, y: 0, ...CANVAS_SIZE }} />
        {isDetailed &&
          WAKE_LAYERS.map(layer => (
            <Path
              key={layer.frameCount}
              d={buildWakeLayerPath(tracks, frame, layer)}
              fill={COLORS.foam}
              opacity={layer.opacity}
            />
          ))}
        <SceneTracks tracks={tracks} strokeWidth={isDetailed ? 3.5 : 6} />
        {scene.ships.map((ship, index) => (
          <G
            key={index}
            transform={`${formatPoseTransform(getPose(getItemAt(tracks, index), frame))} scale(${isDetailed ? 1.3 : 1.9})`}
          >
            {isDetailed && <LightSectors />}
            <PlanShip ship={ship} isOwn={index === 0} windFromDeg={scene.windFromDeg} />
          </G>
        ))}
      </G>
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}

/** A ship of `scene` with its light sectors, heading up on a transparent square. */
export function ShipStill({ scene, shipIndex }: { scene: RuleScene; shipIndex: number }) {
  return (
    <Diagram width={2 * SECTOR_RADIUS} height={2 * SECTOR_RADIUS}>
      <G transform={`translate(${SECTOR_RADIUS} ${SECTOR_RADIUS})`}>
        <LightSectors />
        <PlanShip
          ship={scene.ships[shipIndex]}
          isOwn={shipIndex === 0}
          windFromDeg={scene.windFromDeg}
        />
      </G>
    </Diagram>
  );
}

/** One ship inside the arcs of its lights. */
export function SectorStill() {
  return (
    <Diagram {...CANVAS_SIZE}>
      <Rect {...CANVAS_SIZE} fill={COLORS.shadow} />
      <G transform={`translate(${CANVAS_SIZE.width / 2} ${CANVAS_SIZE.height / 2}) scale(2.5)`}>
        <LightSectors />
        <PlanShip isOwn={false} />
      </G>
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}

export type Blast = keyof typeof BLAST_WIDTHS;

/** One ship that sounds `blasts`. */
export function WhistleStill({ blasts }: { blasts: readonly Blast[] }) {
  const patternWidth = blasts.reduce(
    (total, blast) => total + BLAST_WIDTHS[blast] + BLAST_GAP,
    -BLAST_GAP,
  );
  const pattern = blasts.map(blast => `h${BLAST_WIDTHS[blast]}`).join(`m${BLAST_GAP} 0`);
  return (
    <Diagram {...CANVAS_SIZE}>
      <SceneWater bounds={{ x: 0, y: 0, ...CANVAS_SIZE }} />
      <G transform="translate(225 130) rotate(90) scale(3.2)">
        <PlanShip isOwn />
      </G>
      <G fill="none" strokeLinecap="round">
        <Path
          d="M362 100q18 30 0 60M396 78q32 52 0 104M430 56q46 74 0 148"
          stroke={COLORS.foam}
          strokeWidth={9}
        />
        <Path
          d={`M${(CANVAS_SIZE.width - patternWidth) / 2} 262${pattern}`}
          stroke={COLORS.cargoAccent}
          strokeWidth={26}
        />
      </G>
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}
