import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import { Diagram, type DiagramLabel } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import { useContentWidth } from '../../../../../components/frame/useContentWidth';
import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import { formatCoordinate } from '../../../../../domain/geodesy/formatPosition';
import { computeBearingDeg, computeDistanceNm } from '../../../../../domain/geodesy/greatCircle';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../../hooks/useUnits';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { RADIUS } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { useBodyName } from '../../shared/useBodyName';
import { useBodyColor } from '../useBodyColor';
import { CALLOUT_SIZE, layOutPlotLabels } from './layOutPlotLabels';
import {
  createPlottingSheet,
  SHEET_HEIGHT,
  SHEET_WIDTH,
  type PlottingSheet,
} from './plottingSheet';

const HALF_LINE_LENGTH = SHEET_WIDTH + SHEET_HEIGHT;
const MAX_DISPLAY_WIDTH = 520;

function buildGridPath({ parallels, meridians }: PlottingSheet): string {
  return [
    ...parallels.map(({ y }) => `M0 ${y}H${SHEET_WIDTH}`),
    ...meridians.map(({ x }) => `M${x} 0V${SHEET_HEIGHT}`),
  ].join('');
}

function buildGridLabels({ parallels, meridians }: PlottingSheet, color: string): DiagramLabel[] {
  return [
    ...parallels
      .filter(({ y }) => y > 18 && y < SHEET_HEIGHT - 18)
      .map(({ lat, y }) => ({ x: 28, y: y - 8, text: formatCoordinate(lat, 'lat', 0) })),
    ...meridians
      .filter(({ x }) => x > 30 && x < SHEET_WIDTH - 30)
      .map(({ lon, x }) => ({ x, y: SHEET_HEIGHT - 10, text: formatCoordinate(lon, 'lon', 0) })),
  ].map(label => ({ ...label, color, fontSize: 10, weight: 'regular' }));
}

/** Returns a box that hides the lines behind a grid label. */
function buildLabelGroundPath({ x, y }: DiagramLabel): string {
  return `M${x - 23} ${y - 6}h46v12h-46Z`;
}

interface FixPlotProps {
  round: ReducedRound;
  coloredBodyIds: readonly string[];
}

/** The lines of position in use, run up to one time, with their intercepts and the fix. */
export function FixPlot({ round, coloredBodyIds }: FixPlotProps) {
  const { t } = useTranslation('starFix');
  const { colors } = useTheme();
  const distanceUnits = useUnits('distance');
  const getBodyName = useBodyName();
  const getBodyColor = useBodyColor(coloredBodyIds);
  const displayWidth = Math.min(useContentWidth(), MAX_DISPLAY_WIDTH);
  const sheet = createPlottingSheet(round);
  const { drPoint, fixPoint, cockedHat } = sheet;
  const lines = round.sights
    .filter(({ sight }) => !sight.isExcluded)
    .map(({ line, observation }) => {
      const terminalPoint = sheet.getTerminalPoint(line);
      return {
        terminalPoint,
        points: [-90, 90].map(turnDeg =>
          getPolarPoint(terminalPoint, HALF_LINE_LENGTH, line.azimuthDeg + turnDeg),
        ),
        text: getBodyName(observation.body),
        color: getBodyColor(observation.body),
      };
    });
  const { callout, drLabel, lineLabels } = layOutPlotLabels(lines, drPoint, fixPoint);
  const offsetTexts = round.fix && {
    distance: distanceUnits.formatText(computeDistanceNm(round.drPosition, round.fix.position), 1),
    bearing: formatBearing(computeBearingDeg(round.drPosition, round.fix.position)),
  };
  const gridLabels = buildGridLabels(sheet, colors.muted);
  const labels: DiagramLabel[] = [
    ...gridLabels,
    ...lineLabels.map(label => ({ ...label, width: SHEET_WIDTH })),
  ];
  if (drLabel) labels.push({ x: drLabel.x, y: drLabel.y, text: 'DR', color: colors.text });
  if (callout && offsetTexts) {
    const { x, y } = callout;
    const style = { x, color: colors.onSlate, width: SHEET_WIDTH };
    labels.push(
      { ...style, y: y - 8, text: t('fix', offsetTexts), fontSize: 13, weight: 'bold' },
      { ...style, y: y + 9, text: t('fromDr', offsetTexts), fontSize: 10, weight: 'regular' },
    );
  }

  return (
    <Diagram
      width={SHEET_WIDTH}
      height={SHEET_HEIGHT}
      displayWidth={displayWidth}
      description={offsetTexts ? t('plotFixDescription', offsetTexts) : t('plotDescription')}
      labels={labels}
      isTextSizeFixed
      style={[styles.sheet, { backgroundColor: colors.card }]}
    >
      <Path d={buildGridPath(sheet)} stroke={colors.border} />
      {cockedHat.length === 3 && (
        <Path d={`${buildLinePath(cockedHat)}Z`} fill={colors.accent} fillOpacity={0.16} />
      )}
      {lines.map(({ terminalPoint, points, color }, index) => (
        <Fragment key={index}>
          <Path d={buildLinePath([drPoint, terminalPoint])} stroke={color} strokeDasharray="3 3" />
          <Path d={buildLinePath(points)} stroke={color} strokeWidth={2} />
        </Fragment>
      ))}
      <Path d={gridLabels.map(buildLabelGroundPath).join('')} fill={colors.card} />
      {fixPoint && callout && (
        <>
          <Path d={buildLinePath([drPoint, fixPoint])} stroke={colors.text} strokeWidth={1.5} />
          <Path d={buildLinePath([fixPoint, callout])} stroke={colors.muted} />
          <Rect
            x={callout.x - CALLOUT_SIZE.width / 2}
            y={callout.y - CALLOUT_SIZE.height / 2}
            {...CALLOUT_SIZE}
            rx={RADIUS.sm}
            fill={colors.slate}
            stroke={colors.border}
          />
        </>
      )}
      <Circle
        cx={drPoint.x}
        cy={drPoint.y}
        r={5.5}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <Circle cx={drPoint.x} cy={drPoint.y} r={1.5} fill={colors.text} />
      {fixPoint && (
        <Circle
          cx={fixPoint.x}
          cy={fixPoint.y}
          r={5.5}
          fill={colors.accent}
          stroke={colors.page}
          strokeWidth={1.5}
        />
      )}
    </Diagram>
  );
}

const styles = StyleSheet.create({
  sheet: { alignSelf: 'center', borderRadius: RADIUS.md },
});
