import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import type { CelestialBody } from '../../../../domain/celestial/body';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { AzimuthRose, ROSE_CENTER, ROSE_RADIUS } from '../shared/AzimuthRose';

const SQUARE_SIZE = 24;
/** The longest intercept that keeps its terminal point clear of the body's marker. */
const MAX_INTERCEPT_SQUARE_COUNT = 3;
const RIGHT_ANGLE_SIZE = 9;
const LABEL_DISTANCE = 21;
const TERMINAL_LABEL_DISTANCE = 26;

/** Returns the smallest of 1, 2, 5, 10, 20… miles a square at which the intercept fits. */
function chooseSquareNm(interceptNm: number): number {
  const minSquareNm = Math.max(1, Math.abs(interceptNm) / MAX_INTERCEPT_SQUARE_COUNT);
  const decade = 10 ** Math.floor(Math.log10(minSquareNm));
  return decade * ([1, 2, 5].find(factor => factor * decade >= minSquareNm) ?? 10);
}

/** Returns the chord that crosses `bearingDeg` at right angles, `distance` from the centre. */
function buildChordPath(distance: number, bearingDeg: number): string {
  const midpoint = getPolarPoint(ROSE_CENTER, distance, bearingDeg);
  const halfLength = Math.sqrt(ROSE_RADIUS ** 2 - distance ** 2);
  return buildLinePath([
    getPolarPoint(midpoint, halfLength, bearingDeg - 90),
    getPolarPoint(midpoint, halfLength, bearingDeg + 90),
  ]);
}

const GRID_PATH = createRange((2 * ROSE_RADIUS) / SQUARE_SIZE)
  .map(index => index * SQUARE_SIZE - ROSE_RADIUS)
  .map(distance => buildChordPath(distance, 0) + buildChordPath(distance, 90))
  .join('');

interface InterceptPlotProps {
  body: CelestialBody;
  azimuthDeg: number;
  /** Positive is towards the body. */
  interceptNm: number;
  description: string;
}

/** A plotting sheet centred on the DR position, with the intercept and the line of position. */
export function InterceptPlot({ interceptNm, ...roseProps }: InterceptPlotProps) {
  const { t } = useTranslation('sights');
  const { colors } = useTheme();
  const { azimuthDeg } = roseProps;
  // About half of a label's distance from its point is its own size.
  const distanceScale = (1 + useTextScale()) / 2;
  const squareNm = chooseSquareNm(interceptNm);
  const length = (Math.abs(interceptNm) / squareNm) * SQUARE_SIZE;
  const directionDeg = interceptNm < 0 ? azimuthDeg + 180 : azimuthDeg;
  const terminalPoint = getPolarPoint(ROSE_CENTER, length, directionDeg);
  const corner = getPolarPoint(terminalPoint, RIGHT_ANGLE_SIZE * Math.SQRT2, directionDeg - 45);
  const rightAnglePath = [directionDeg, directionDeg - 90]
    .map(bearingDeg =>
      buildLinePath([corner, getPolarPoint(terminalPoint, RIGHT_ANGLE_SIZE, bearingDeg)]),
    )
    .join('');
  const labels = [
    {
      ...getPolarPoint(ROSE_CENTER, LABEL_DISTANCE * distanceScale, directionDeg - 130),
      text: 'DR',
      color: colors.onSlate,
    },
    {
      ...getPolarPoint(terminalPoint, TERMINAL_LABEL_DISTANCE * distanceScale, directionDeg + 45),
      text: 'ITP',
      color: colors.onSlate,
    },
  ];

  return (
    <>
      <AzimuthRose {...roseProps} labels={labels}>
        <Path d={GRID_PATH} stroke={colors.onSlateMuted} strokeOpacity={0.2} />
        <Path d={rightAnglePath} stroke={colors.onSlateMuted} />
        <Path
          d={buildChordPath(length, directionDeg)}
          stroke={colors.headerHighlight}
          strokeWidth={2.5}
        />
        <Path
          d={buildLinePath([ROSE_CENTER, terminalPoint])}
          stroke={colors.accent}
          strokeWidth={4}
        />
        <Circle cx={terminalPoint.x} cy={terminalPoint.y} r={4.5} fill={colors.accent} />
      </AzimuthRose>
      <AppText variant="micro" color="onSlateMuted" isCentered style={styles.scale}>
        {t('plotScale', { squareNm })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ scale: { paddingBottom: SPACING.sm } });
