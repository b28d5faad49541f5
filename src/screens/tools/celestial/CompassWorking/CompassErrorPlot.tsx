import { G, Path } from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { buildRingSectorPath, getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import type { CelestialBody } from '../../../../domain/celestial/body';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../styles/theme';
import { AzimuthRose, ROSE_CENTER, ROSE_RADIUS } from '../shared/AzimuthRose';

const TRUE_ARC_RADIUS = 78;
const COMPASS_ARC_RADIUS = 54;
const ARC_WIDTH = 3;
const TRUE_LABEL_BOX = { x: 42, y: 28, width: 76 };
const COMPASS_LABEL_BOX = { ...TRUE_LABEL_BOX, x: 2 * ROSE_CENTER.x - TRUE_LABEL_BOX.x };

interface CompassErrorPlotProps {
  body: CelestialBody;
  azimuthDeg: number;
  /** The true bearing of compass north. */
  errorDeg: number;
  description: string;
}

/** The bearing of a body from true north (outer arc) and from compass north (inner arc). */
export function CompassErrorPlot({ errorDeg, ...roseProps }: CompassErrorPlotProps) {
  const { t } = useTranslation('sights');
  const { colors } = useTheme();
  const { azimuthDeg } = roseProps;
  const buildArcPath = (radius: number, startDeg: number) =>
    buildRingSectorPath(ROSE_CENTER, radius, radius + ARC_WIDTH, startDeg, azimuthDeg);
  const labels = [
    {
      ...TRUE_LABEL_BOX,
      text: `${t('plotTrue')}\n${formatBearing(azimuthDeg, 1)}`,
      color: colors.headerHighlight,
    },
    {
      ...COMPASS_LABEL_BOX,
      text: `${t('plotCompass')}\n${formatBearing(azimuthDeg - errorDeg, 1)}`,
      color: colors.accent,
    },
  ];

  return (
    <AzimuthRose {...roseProps} labels={labels}>
      <G transform={`translate(${ROSE_CENTER.x} ${ROSE_CENTER.y}) rotate(${errorDeg})`}>
        <Path d={`M-8 0L0 ${-ROSE_RADIUS}L8 0Z`} fill={colors.accent} />
        <Path d={`M-8 0L0 ${ROSE_RADIUS}L8 0Z`} fill={colors.onSlateMuted} opacity={0.35} />
      </G>
      <Path d={buildArcPath(COMPASS_ARC_RADIUS, errorDeg)} fill={colors.accent} />
      <Path d={buildArcPath(TRUE_ARC_RADIUS, 0)} fill={colors.headerHighlight} />
      <Path
        d={buildLinePath([ROSE_CENTER, getPolarPoint(ROSE_CENTER, ROSE_RADIUS, 0)])}
        stroke={colors.headerHighlight}
        strokeWidth={1.5}
      />
    </AzimuthRose>
  );
}
