import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { useHasTwoColumns } from '../../../components/frame/pane';
import { RadarDisplay } from '../../../components/radar/RadarDisplay';
import { createRadarProjection } from '../../../components/radar/radarProjection';
import { getRangeScaleNm, RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import type { PlottingProblem } from '../../../domain/plotting/plottingProblem';
import type { PlotSolution } from '../../../domain/plotting/solvePlot';
import { PLOT_COLORS } from '../../../styles/plotColors';
import { useTheme } from '../../../styles/theme';
import { buildConstruction, CONSTRUCTION_STEPS, type ConstructionStep } from './buildConstruction';
import { createCloseUpProjection } from './closeUpProjection';
import { PlotCloseUp } from './PlotCloseUp';

/** Keeps the text below the scope in view on a short screen. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.45;
const LABEL_FONT_SIZE = 15;

interface PlotScopeProps {
  problem: PlottingProblem;
  solution: PlotSolution;
  /** The last step drawn, which is drawn boldest. */
  step: ConstructionStep;
  description: string;
}

export const PlotScope = memo(function PlotScope({
  problem,
  solution,
  step,
  description,
}: PlotScopeProps) {
  const colors = PLOT_COLORS[useTheme().name];
  const { height } = useWindowDimensions();
  const isAboveText = !useHasTwoColumns();
  const rangeNm = getRangeScaleNm(solution);
  // On the whole scope, a side of the triangle is only about 30 points long.
  const isCloseUp = step !== 'echoes';
  const projection = isCloseUp
    ? createCloseUpProjection(problem, solution, step)
    : createRadarProjection(rangeNm);
  const construction = buildConstruction(problem, solution, projection);
  const layers = CONSTRUCTION_STEPS.slice(0, CONSTRUCTION_STEPS.indexOf(step) + 1)
    // The aspect's wedge would cover P in the later steps.
    .filter(name => name !== 'aspect' || name === step)
    .map(name => ({ name, ...construction[name] }));
  const frameProps = {
    description,
    ownCourseDeg: problem.ownCourseDeg,
    ringCount: rangeNm / RING_INTERVAL_NM,
    labels: layers
      // The later tangent would cross the CPA's label.
      .filter(({ name }) => name !== 'approach' || name === step)
      .flatMap(({ labels, color }) =>
        labels.map(label => ({ ...label, color: colors[color], fontSize: LABEL_FONT_SIZE })),
      ),
    children: layers.map(({ name, color, solidPath, dashedPath }) => (
      <G key={name} fill="none" stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
        {dashedPath !== undefined && <Path d={dashedPath} strokeDasharray="4 4" />}
        <Path testID={`plot-${name}`} d={solidPath} strokeWidth={name === step ? 2.8 : 1.6} />
      </G>
    )),
  };

  return (
    <View style={[styles.scope, isAboveText && { maxWidth: height * MAX_WIDTH_PER_WINDOW_HEIGHT }]}>
      {isCloseUp ? (
        <PlotCloseUp projection={projection} {...frameProps} />
      ) : (
        <RadarDisplay rangeNm={rangeNm} targets={[]} {...frameProps} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scope: { alignSelf: 'center', width: '100%' },
});
