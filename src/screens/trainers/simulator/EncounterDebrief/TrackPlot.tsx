import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../components/diagrams/VesselPlan';
import { useFittedFigureStyle } from '../../../../components/frame/useFittedFigureStyle';
import { getItemAt } from '../../../../domain/arrays';
import type { Frame, Run } from '../../../../domain/encounters/simulation';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { buildPolylinePath, fitTracks, PLOT_SIZE } from '../shared/scene/trackGeometry';
import { WaterwayGroup } from '../shared/scene/WaterwayGroup';

const SCALE_LENGTHS_NM = [5, 2, 1, 0.5, 0.2];
const MIN_SCALE_LENGTH_NM = 0.1;
const MAX_SCALE_WIDTH = 100;
const SCALE_ORIGIN = { x: 14, y: PLOT_SIZE.height - 12 };
const NORTH_ARROW_PATH = 'M342 44V28M338 33L342 27L346 33';
const SHIP_LENGTH = 20;
const SHIP_LABEL_DISTANCE = 20;

function listShips({ own, targets }: Frame) {
  return [own, ...targets];
}

function projectTracks({ frames }: Run) {
  const positionsByFrame = frames.map(frame => listShips(frame).map(ship => ship.positionNm));
  const projection = fitTracks(positionsByFrame.flat());
  const tracks = getItemAt(positionsByFrame, 0).map((_, shipIndex) => {
    const points = positionsByFrame.map(positions =>
      projection.getPoint(getItemAt(positions, shipIndex)),
    );
    return { points, path: buildPolylinePath(points) };
  });
  return { ...projection, tracks };
}

/** Every ship's true track, north up: solid as far as `frameIndex`, and dotted after it. */
export function TrackPlot({ run, frameIndex }: { run: Run; frameIndex: number }) {
  const { t } = useTranslation('debrief');
  const colors = RADAR_COLORS[useTheme().name];
  const { tracks, unitsPerNm, getPoint } = useMemo(() => projectTracks(run), [run]);
  const scaleNm =
    SCALE_LENGTHS_NM.find(lengthNm => lengthNm * unitsPerNm <= MAX_SCALE_WIDTH) ??
    MIN_SCALE_LENGTH_NM;
  const scaleWidth = scaleNm * unitsPerNm;
  const ships = listShips(getItemAt(run.frames, frameIndex)).map(({ headingDeg }, index) => {
    const track = getItemAt(tracks, index);
    return {
      ...track,
      headingDeg,
      point: getItemAt(track.points, frameIndex),
      color: index === 0 ? colors.danger : colors.normal,
      text: index === 0 ? t('you') : String(index),
    };
  });
  const labels = [
    ...ships.map(({ point, headingDeg, color, text }) => ({
      ...getPolarPoint(point, SHIP_LABEL_DISTANCE, headingDeg + 90),
      color,
      text,
    })),
    {
      x: SCALE_ORIGIN.x + scaleWidth / 2,
      y: SCALE_ORIGIN.y - 13,
      color: colors.scale,
      text: t('distance', { distance: scaleNm }),
    },
    { x: 342, y: 16, color: colors.scale, text: 'N' },
  ];

  const fittedStyle = useFittedFigureStyle(PLOT_SIZE.width / PLOT_SIZE.height);
  return (
    <Diagram {...PLOT_SIZE} description={t('plotDescription')} labels={labels} style={fittedStyle}>
      <Rect {...PLOT_SIZE} fill={colors.scope} />
      {run.setup.waterway && (
        <WaterwayGroup waterway={run.setup.waterway} color={colors.scale} getPoint={getPoint} />
      )}
      <Path
        d={`M${SCALE_ORIGIN.x} ${SCALE_ORIGIN.y - 4}v4h${scaleWidth}v-4${NORTH_ARROW_PATH}`}
        fill="none"
        stroke={colors.scale}
      />
      {ships.map(({ points, path, point, headingDeg, color }, index) => (
        <G key={index}>
          <G fill="none" stroke={color} strokeLinecap="round">
            <Circle cx={getItemAt(points, 0).x} cy={getItemAt(points, 0).y} r={3} />
            <Path d={path} strokeDasharray="1 5" strokeWidth={1.5} strokeOpacity={0.7} />
            <Path d={buildPolylinePath(points.slice(0, frameIndex + 1))} strokeWidth={2} />
          </G>
          <VesselPlan {...point} headingDeg={headingDeg} color={color} length={SHIP_LENGTH} />
        </G>
      ))}
    </Diagram>
  );
}
