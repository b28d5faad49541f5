import { Circle, G } from 'react-native-svg';
import type { Buoy } from '../../domain/buoys/buoy';
import { DRAWING_WIDTH } from '../../domain/drawings/drawing';
import { useTranslation } from '../../i18n/useTranslation';
import { DRAWING_COLORS } from '../../styles/drawingColors';
import { DAY_BACKDROP_COLORS } from '../../styles/markColors';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';
import { DrawingShapeView } from '../diagrams/DrawingShapeView';
import { BuoySymbol } from './BuoySymbol';
import { PASSING_PLANS, PLAN_HEIGHT } from './passingPlans';

/** A mark on a chart, with the track of a vessel that passes it correctly. */
export function PassingPlan({ buoy }: { buoy: Buoy }) {
  const { t } = useTranslation('buoys');
  const themeName = useTheme().name;
  const palette = DRAWING_COLORS[themeName];
  const { shapes, labels, markPoint, isMirrored } = PASSING_PLANS[buoy.passing];
  const getShownX = (x: number) => (isMirrored ? DRAWING_WIDTH - x : x);
  const markX = getShownX(markPoint.x);
  return (
    <Diagram
      width={DRAWING_WIDTH}
      height={PLAN_HEIGHT}
      description={t('planDescription', { passing: t(`passing.${buoy.passing}`) })}
      labels={labels.map(({ key, x, y }) => ({
        x: getShownX(x),
        y,
        text: t(`plan.${key}`),
        color: palette.ink,
      }))}
      style={{ borderRadius: RADIUS.md, backgroundColor: palette.water }}
    >
      <G transform={[isMirrored ? -1 : 1, 0, 0, 1, getShownX(0), 0]}>
        {shapes.map((shape, index) => (
          <DrawingShapeView key={index} shape={shape} palette={palette} />
        ))}
      </G>
      {/* The disc keeps a black mark visible on the water of the dark themes. */}
      <Circle
        cx={markX}
        cy={markPoint.y}
        r={24}
        fill={DAY_BACKDROP_COLORS[themeName].horizon}
        stroke={palette.muted}
      />
      <BuoySymbol buoy={buoy} x={markX} y={markPoint.y + 17} scale={0.42} />
    </Diagram>
  );
}
