import { G, Path } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { getPose, LAST_FRAME, type ShipTrack } from '../../domain/rules/ruleScene';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { formatPoseTransform } from './scenePaths';

const FRAME_STEP = 2;
const DRAWN_FRAMES = createRange(LAST_FRAME / FRAME_STEP + 1).map(index => index * FRAME_STEP);

interface SceneTracksProps {
  /** Own ship's is first. */
  tracks: readonly ShipTrack[];
  strokeWidth: number;
}

export function SceneTracks({ tracks, strokeWidth }: SceneTracksProps) {
  const size = 3 * strokeWidth;
  return tracks.map((track, index) => (
    <G
      key={index}
      fill="none"
      stroke={index === 0 ? COLORS.ownTrack : COLORS.foam}
      strokeWidth={index === 0 ? strokeWidth : 0.65 * strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={buildLinePath(DRAWN_FRAMES.map(frame => getPose(track, frame)))}
        strokeDasharray={[size, size]}
      />
      <Path
        d={`M${-size} ${size}L0 0L${size} ${size}`}
        transform={formatPoseTransform(getPose(track, LAST_FRAME))}
      />
    </G>
  ));
}
