import { G, Path } from 'react-native-svg';
import { getPose, LAST_FRAME, type ShipPose } from '../../domain/rules/ruleScene';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { formatPoseTransform } from './scenePaths';

interface SceneTracksProps {
  /** Own ship's is first. */
  tracks: readonly ShipPose[][];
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
      <Path d={buildLinePath(track)} strokeDasharray={[size, size]} />
      <Path
        d={`M${-size} ${size}L0 0L${size} ${size}`}
        transform={formatPoseTransform(getPose(track, LAST_FRAME))}
      />
    </G>
  ));
}
