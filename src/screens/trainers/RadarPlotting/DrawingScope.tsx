import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { useObservable } from '../../../components/common/useObservable';
import type { Projection } from '../../../components/construction/fitProjection';
import { buildShapePaths } from '../../../components/construction/shapePaths';
import { useShapeLabels } from '../../../components/construction/useShapeLabels';
import { Diagram } from '../../../components/diagrams/Diagram';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../components/diagrams/ShapeCanvas';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import type { Observable } from '../../../domain/observable';
import {
  listPlotAnswers,
  PLOT_STAGES,
  type PlotAnswerName,
  type PlotStage,
} from '../../../domain/plotting/plotAnswers';
import {
  buildDrawingShapes,
  describeSide,
  formatDrawnLine,
  locateDrawnLines,
} from '../../../domain/plotting/plotDrawing';
import { listScopeMarks } from '../../../domain/plotting/plotSteps';
import { readAnswers, type AnswerTexts } from '../../../domain/problems/answerFields';
import type { AnswerValues } from '../../../domain/problems/problem';
import type { Shape } from '../../../domain/problems/shapes';
import { subtractVectors, ZERO_VECTOR, type PlaneVector } from '../../../domain/radar/planeVector';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateDraft } from '../../../store/drafts/draftsSlice';
import { PLOT_DRAFT_ID } from '../../../store/plotting/plottingSlice';
import { SCOPE_COLORS } from '../../../styles/constructionColors';
import { useTheme } from '../../../styles/theme';
import { useProblemText } from '../shared/problemFrame/useProblemText';
import { fitPlot } from './fitPlot';
import { Magnifier } from './Magnifier';
import { ScopeBackdrop } from './ScopeBackdrop';
import { usePencilDrag, type Drag } from './usePencilDrag';
import type { SolvedPlot } from './usePlotText';

const DRAWN_NAMES = PLOT_STAGES.flatMap(stage => stage.drawnNames);

interface DrawingScopeProps {
  plot: SolvedPlot;
  stage: PlotStage;
  area: PictureArea;
}

interface ScopeDrawingProps extends DrawingScopeProps {
  projection: Projection;
  /** SVG elements, for the magnifier. */
  backdrop: ReactNode;
  storedValues: AnswerValues<PlotAnswerName>;
  /** The start of the line being drawn. */
  startNm: PlaneVector | undefined;
  observedDrag: Observable<Drag | undefined>;
  formatLineTo(pencil: Point): AnswerTexts;
}

/** No line is drawn over a symbol. */
function orderMarksLast(shapes: readonly Shape[]): Shape[] {
  return [
    ...shapes.filter(shape => shape.type !== 'mark'),
    ...shapes.filter(shape => shape.type === 'mark'),
  ];
}

/** The part of the scope that each move of the finger renders. */
function ScopeDrawing(props: ScopeDrawingProps) {
  const { plot, stage, area, projection, backdrop } = props;
  const { storedValues, startNm, observedDrag, formatLineTo } = props;
  const { problem, solution } = plot;
  const { t } = useTranslation('plotting');
  const colors = SCOPE_COLORS[useTheme().name];
  const { formatPhrase } = useProblemText();
  const drag = useObservable(observedDrag);
  const stageAnswers = listPlotAnswers(solution, stage.drawnNames);
  const values = {
    ...storedValues,
    ...(drag && readAnswers(stageAnswers, formatLineTo(drag.pencil))),
  };
  const shapes = [
    ...buildDrawingShapes(problem, solution, values, stage),
    ...listScopeMarks(problem, stage.id === 'relativeTrack'),
  ];
  const { listLabels } = useShapeLabels(shapes, { area, projection, colors, formatPhrase });
  const paths = buildShapePaths(orderMarksLast(shapes), { projection, colors });
  return (
    <>
      <Diagram
        width={area.width}
        height={area.height}
        displayWidth={area.width}
        description={t('scopeDescription')}
        isTextSizeFixed
        labels={listLabels(shapes)}
        renderCanvas={() => <ShapeCanvas shapes={paths} />}
      />
      {drag && startNm && (
        <Magnifier
          area={area}
          backgroundColor={colors.paper}
          focus={drag.pencil}
          avoidedPoints={[
            drag.finger,
            ...[solution.pointONm, ZERO_VECTOR].map(projection.getPoint),
          ]}
          reading={formatPhrase(describeSide(startNm, projection.getVector(drag.pencil)))}
          backdrop={backdrop}
          shapes={paths}
        />
      )}
    </>
  );
}

/** The scope on which a finger draws the line of `stage`. Lifting it stores the line in the draft. */
export function DrawingScope({ plot, stage, area }: DrawingScopeProps) {
  const { solution } = plot;
  const colors = SCOPE_COLORS[useTheme().name];
  const dispatch = useAppDispatch();
  const projection = useMemo(
    () => fitPlot(plot, stage.id === 'pointW' ? 'aroundO' : 'whole', area),
    [area, plot, stage],
  );
  const drawnAnswers = useMemo(() => listPlotAnswers(solution, DRAWN_NAMES), [solution]);
  const storedValues = useAppSelector(
    state => readAnswers(drawnAnswers, state.drafts[PLOT_DRAFT_ID] ?? {}),
    shallowEqual,
  );
  const { startNm, endNm } = locateDrawnLines(solution, storedValues)[stage.id];
  const formatLineTo = (pencil: Point) =>
    startNm ? formatDrawnLine(stage, subtractVectors(projection.getVector(pencil), startNm)) : {};
  const { gesture, drag } = usePencilDrag({
    isEnabled: startNm !== undefined,
    handle: endNm && projection.getPoint(endNm),
    onRelease: pencil =>
      dispatch(updateDraft({ draftId: PLOT_DRAFT_ID, texts: formatLineTo(pencil) })),
  });

  const backdrop = <ScopeBackdrop plot={plot} area={area} projection={projection} />;

  return (
    <GestureDetector gesture={gesture}>
      {/* On Android, Gesture Handler ignores touches on a view that has no background. */}
      <LeftToRight collapsable={false} style={{ backgroundColor: colors.paper }}>
        <Svg width={area.width} height={area.height} style={StyleSheet.absoluteFill}>
          {backdrop}
        </Svg>
        <ScopeDrawing
          {...{ plot, stage, area, projection, backdrop, storedValues, startNm, formatLineTo }}
          observedDrag={drag}
        />
      </LeftToRight>
    </GestureDetector>
  );
}
