import { G, Path } from 'react-native-svg';
import { RADAR_COLORS } from '../../styles/radarColors';
import { useTheme } from '../../styles/theme';
import type { RadarProjection } from './radarProjection';
import { buildTargetPaths, TARGET_APPEARANCES, type RadarTarget } from './targetPaths';

/** The four corners of a square around the current point. */
const SELECTION_PATH = 'm-14-7v-7h7m14 0h7v7m0 14v7h-7m-14 0h-7v-7';

interface TargetGroupProps {
  targets: readonly RadarTarget[];
  projection: RadarProjection;
  vectorMinutes: number;
  selectedTargetId: string | undefined;
}

export function TargetGroup({
  targets,
  projection,
  vectorMinutes,
  selectedTargetId,
}: TargetGroupProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const paths = buildTargetPaths(targets, projection, vectorMinutes);
  const selectedTarget = targets.find(target => target.id === selectedTargetId);
  const selectedPoint = selectedTarget && projection.getPoint(selectedTarget.offsetNm);
  return (
    <G fill="none" strokeWidth={1.6} strokeLinejoin="round">
      {TARGET_APPEARANCES.map(appearance => {
        const { symbols, vectors } = paths[appearance];
        return (
          <G key={appearance} stroke={colors[appearance]}>
            {vectors !== '' && <Path d={vectors} strokeDasharray="4 3" />}
            {symbols !== '' && (
              <Path d={symbols} fill={appearance === 'danger' ? colors.danger : colors.scope} />
            )}
          </G>
        );
      })}
      {selectedPoint && (
        <Path
          d={`M${selectedPoint.x} ${selectedPoint.y}${SELECTION_PATH}`}
          stroke={colors.ownShip}
        />
      )}
    </G>
  );
}
