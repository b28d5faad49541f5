import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { ChartBackdrop, COAST_HEIGHT } from '../../../../components/construction/ChartBackdrop';
import {
  ConstructionView,
  type ConstructionProgress,
} from '../../../../components/construction/ConstructionView';
import {
  fitProjection,
  getUncoveredBox,
  listFramedPoints,
  type Projection,
} from '../../../../components/construction/fitProjection';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import type { Problem } from '../../../../domain/problems/problem';
import { listRectanglePoints, type Shape } from '../../../../domain/problems/shapes';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CHART_COLORS } from '../../../../styles/constructionColors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { useProblemText } from '../problemFrame/useProblemText';

const NO_SHAPES: Shape[] = [];
/** A wrong answer that would shrink the solution below this share of its size runs off the picture. */
const MIN_SCALE_FRACTION = 0.5;
const SCALE_BAR_HEIGHT = 18;
const MAX_SCALE_BAR_WIDTH = 110;
const SCALE_BAR_LENGTHS_NM = [10, 5, 2, 1];

/** The part of a chart between its coast and its scale bar. */
function getOpenWaterArea({ insets, ...size }: PictureArea): PictureArea {
  return {
    ...size,
    insets: { ...insets, top: insets.top + COAST_HEIGHT, bottom: insets.bottom + SCALE_BAR_HEIGHT },
  };
}

function fitProblem(
  { backdrop, shapes, steps }: Problem,
  attemptShapes: readonly Shape[],
  area: PictureArea,
): Projection {
  const box = getUncoveredBox(area);
  if (backdrop === 'graph') return fitProjection(listRectanglePoints(0, 0, 1, 1), box, true);
  const points = listFramedPoints([...shapes, ...steps.flatMap(step => step.shapes ?? [])]);
  const narrow = fitProjection(points, box);
  const wide = fitProjection([...points, ...listFramedPoints(attemptShapes)], box);
  return wide.scale >= MIN_SCALE_FRACTION * narrow.scale ? wide : narrow;
}

function ScaleBar({
  pointsPerNm,
  insets: { left, right, bottom },
}: {
  pointsPerNm: number;
  insets: PictureArea['insets'];
}) {
  const styles = useStyles();
  const { t } = useTranslation('problems');
  const { formatPhrase } = useProblemText();
  const lengthNm =
    SCALE_BAR_LENGTHS_NM.find(candidateNm => candidateNm * pointsPerNm <= MAX_SCALE_BAR_WIDTH) ?? 1;
  return (
    <LeftToRight aria-hidden style={[layout.tightRow, styles.legend, { left, right, bottom }]}>
      <View style={[styles.bar, { width: lengthNm * pointsPerNm }]}>
        <View style={styles.filledHalf} />
      </View>
      <AppText variant="micro" color="muted" isCompact>
        {formatPhrase({ figure: String(lengthNm), unit: 'mile' })}
      </AppText>
      <View style={layout.fill} />
      <AppText variant="micro" color="muted" isCompact>
        {t('practiceChart')}
      </AppText>
    </LeftToRight>
  );
}

interface ProblemPictureProps extends ConstructionProgress {
  problem: Problem;
  area: PictureArea;
  description: string;
  /** The cadet's wrong line, which is drawn after the last step. */
  attemptShapes?: readonly Shape[];
}

export function ProblemPicture({
  problem,
  area,
  attemptShapes = NO_SHAPES,
  ...viewProps
}: ProblemPictureProps) {
  const colors = CHART_COLORS[useTheme().name];
  const { formatPhrase } = useProblemText();
  const hasScale = problem.backdrop === 'chart';
  const construction = useMemo(() => {
    const plotArea = hasScale ? getOpenWaterArea(area) : area;
    return {
      area: plotArea,
      projection: fitProblem(problem, attemptShapes, plotArea),
      layers: [
        problem.shapes,
        ...problem.steps.map(step => step.shapes ?? NO_SHAPES),
        attemptShapes,
      ],
    };
  }, [area, attemptShapes, hasScale, problem]);
  return (
    <>
      <ConstructionView
        {...construction}
        {...viewProps}
        colors={colors}
        backgroundColor={colors.paper}
        formatPhrase={formatPhrase}
        renderBackdrop={isFree => (
          <ChartBackdrop backdrop={problem.backdrop} area={area} colors={colors} isFree={isFree} />
        )}
      />
      {hasScale && <ScaleBar pointsPerNm={construction.projection.scale} insets={area.insets} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { position: 'absolute', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  bar: { height: 6, borderWidth: 1, borderColor: colors.muted },
  filledHalf: { width: '50%', height: '100%', backgroundColor: colors.muted },
}));
