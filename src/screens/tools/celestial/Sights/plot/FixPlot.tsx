import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Diagram, type DiagramLabel } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import { formatCoordinate } from '../../../../../domain/geodesy/formatPosition';
import { computeBearingDeg, computeDistanceNm } from '../../../../../domain/geodesy/greatCircle';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../../hooks/useUnits';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { RADIUS } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { buildSegmentPath } from '../../shared/AzimuthRose';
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
  const sheet = createPlottingSheet(round);
  const { drPoint, fixPoint, cockedHat } = sheet;
  const lines = round.sights
    .filter(({ sight }) => !sight.isExcluded)
    .map(({ line, observation }) => ({
      terminalPoint: sheet.getTerminalPoint(line),
      azimuthDeg: line.azimuthDeg,
      text: getBodyName(observation.body),
      color: getBodyColor(observation.body),
    }));
  const { calloutCenter, drLabelCenter, lineLabels } = layOutPlotLabels(lines, drPoint, fixPoint);
  const offsetTexts = round.fix && {
    distance: distanceUnits.formatText(computeDistanceNm(round.drPosition, round.fix.position), 1),
    bearing: formatBearing(computeBearingDeg(round.drPosition, round.fix.position)),
  };
  const gridLabels = buildGridLabels(sheet, colors.muted);
  const labels: DiagramLabel[] = [
    ...gridLabels,
    ...lineLabels,
    { ...drLabelCenter, text: 'DR', color: colors.text },
  ];
  if (calloutCenter && offsetTexts) {
    const { x, y } = calloutCenter;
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
      description={offsetTexts ? t('plotFixDescription', offsetTexts) : t('plotDescription')}
      labels={labels}
      isTextSizeFixed
      style={[styles.sheet, { backgroundColor: colors.card }]}
    >
      <Path d={buildGridPath(sheet)} stroke={colors.border} />
      {cockedHat.length === 3 && (
        <Path
          d={`M${cockedHat.map(({ x, y }) => `${x} ${y}`).join('L')}Z`}
          fill={colors.accent}
          fillOpacity={0.16}
        />
      )}
      {lines.map(({ terminalPoint, azimuthDeg, color }, index) => (
        <G key={index} stroke={color}>
          <Path d={buildSegmentPath(drPoint, terminalPoint)} strokeDasharray="3 3" />
          <Path
            d={buildSegmentPath(
              getPolarPoint(terminalPoint, HALF_LINE_LENGTH, azimuthDeg - 90),
              getPolarPoint(terminalPoint, HALF_LINE_LENGTH, azimuthDeg + 90),
            )}
            strokeWidth={2}
          />
        </G>
      ))}
      <Path d={gridLabels.map(buildLabelGroundPath).join('')} fill={colors.card} />
      {fixPoint && calloutCenter && (
        <G>
          <Path d={buildSegmentPath(drPoint, fixPoint)} stroke={colors.text} strokeWidth={1.5} />
          <Path d={buildSegmentPath(fixPoint, calloutCenter)} stroke={colors.muted} />
          <Rect
            x={calloutCenter.x - CALLOUT_SIZE.width / 2}
            y={calloutCenter.y - CALLOUT_SIZE.height / 2}
            {...CALLOUT_SIZE}
            rx={RADIUS.sm}
            fill={colors.slate}
            stroke={colors.border}
          />
        </G>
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
  sheet: { maxWidth: 520, alignSelf: 'center', borderRadius: RADIUS.md },
});
