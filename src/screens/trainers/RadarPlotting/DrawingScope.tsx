import { useMemo } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { useObservable } from '../../../components/common/useObservable';
import { ConstructionView } from '../../../components/construction/ConstructionView';
import type { Projection } from '../../../components/construction/fitProjection';
import { ShapeGroup } from '../../../components/construction/ShapeGroup';
import type { Point } from '../../../components/diagrams/polarGeometry';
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
  storedValues: AnswerValues<PlotAnswerName>;
  /** The start of the line being drawn. */
  startNm: PlaneVector | undefined;
  observedDrag: Observable<Drag | undefined>;
  formatLineTo(pencil: Point): AnswerTexts;
}

/** The part of the scope that each move of the finger renders. */
function ScopeDrawing(props: ScopeDrawingProps) {
  const { plot, stage, area, projection, storedValues, startNm, observedDrag, formatLineTo } =
    props;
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
  const backdrop = <ScopeBackdrop plot={plot} area={area} projection={projection} />;
  return (
    <>
      <ConstructionView
        area={area}
        projection={projection}
        layers={[shapes]}
        drawnCount={0}
        colors={colors}
        backgroundColor={colors.paper}
        description={t('scopeDescription')}
        formatPhrase={formatPhrase}
        renderBackdrop={() => backdrop}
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
        >
          {backdrop}
          <ShapeGroup shapes={shapes} projection={projection} colors={colors} />
        </Magnifier>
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

  return (
    <GestureDetector gesture={gesture}>
      {/* On Android, Gesture Handler ignores touches on a view that has no background. */}
      <LeftToRight collapsable={false} style={{ backgroundColor: colors.paper }}>
        <ScopeDrawing
          {...{ plot, stage, area, projection, storedValues, startNm, formatLineTo }}
          observedDrag={drag}
        />
      </LeftToRight>
    </GestureDetector>
  );
}
