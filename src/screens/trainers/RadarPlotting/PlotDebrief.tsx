import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { gradePlot, type PlotAnswers } from '../../../domain/plotting/gradePlot';
import { isUnlawfulTurn } from '../../../domain/plotting/isUnlawfulTurn';
import { countShortfall, TARGET_PERCENT } from '../../../domain/progress/score';
import { useAppDispatch } from '../../../hooks/useStore';
import { startRandomPlot } from '../../../store/plotting/playPlot';
import { layout } from '../../../styles/layout';
import { CitationLink } from '../../shared/CitationLink';
import { useScrollReset } from '../shared/useScrollReset';
import { CONSTRUCTION_STEPS, type ConstructionStep } from './buildConstruction';
import { PlotGrades } from './PlotGrades';
import { PlotScope } from './PlotScope';
import { SECTOR_CITATIONS, usePlotText, type SolvedProblem } from './usePlotText';

function StepExplanation({ step, ...solvedProblem }: SolvedProblem & { step: ConstructionStep }) {
  const { t } = useTranslation('plotting');
  const { figures } = usePlotText(solvedProblem);
  const { sector } = solvedProblem.solution.lawfulTurn;
  const title = t(`step.${step}`);
  return (
    <Card aria-live="polite" style={layout.tightColumn}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText>{t(`working.${step}`, figures)}</AppText>
      {step === 'newTrack' && (
        <>
          <AppText>{t(`lawfulTurn.${sector}`)}</AppText>
          <CitationLink citation={SECTOR_CITATIONS[sector]} />
        </>
      )}
    </Card>
  );
}

/** The grades, followed by each step of the construction. */
export function PlotDebrief({
  answers,
  ...solvedProblem
}: SolvedProblem & { answers: PlotAnswers }) {
  const { t } = useTranslation('plotting');
  const dispatch = useAppDispatch();
  const [drawnStepCount, setDrawnStepCount] = useState(0);
  const scrollRef = useScrollReset(drawnStepCount);
  const step = CONSTRUCTION_STEPS[drawnStepCount - 1];
  const isComplete = drawnStepCount === CONSTRUCTION_STEPS.length;
  const drawNextStep = () => setDrawnStepCount(drawnStepCount + 1);
  const startNextProblem = () => dispatch(startRandomPlot());

  if (!step) {
    const { problem, solution } = solvedProblem;
    const score = gradePlot(answers, solution);
    const isWrongSide = isUnlawfulTurn(
      problem.ownCourseDeg,
      answers.newCourseDeg,
      solution.lawfulTurn.side,
    );
    return (
      <ResultScreen
        title={t('title')}
        score={score}
        shortfallCount={
          isWrongSide ? Math.max(1, countShortfall(score, TARGET_PERCENT)) : undefined
        }
        footer={
          <>
            <Button icon="vector-triangle" label={t('drawTriangle')} onPress={drawNextStep} />
            <Button variant="text" label={t('nextProblem')} onPress={startNextProblem} />
          </>
        }
      >
        <PlotGrades {...solvedProblem} answers={answers} isWrongSide={isWrongSide} />
      </ResultScreen>
    );
  }
  return (
    <Screen
      title={t('title')}
      subtitle={t('stepPosition', {
        position: drawnStepCount,
        totalCount: CONSTRUCTION_STEPS.length,
      })}
      scrollRef={scrollRef}
      figure={
        <PlotScope
          {...solvedProblem}
          step={step}
          description={t('stepDescription', { title: t(`step.${step}`) })}
        />
      }
      footer={
        <View style={layout.row}>
          <IconButton
            icon="chevron-left"
            isRepeatable
            background="tint"
            label={t('previousStep')}
            onPress={() => setDrawnStepCount(drawnStepCount - 1)}
          />
          <Button
            style={layout.fill}
            label={t(isComplete ? 'nextProblem' : 'nextStep')}
            isRepeatable={!isComplete}
            onPress={isComplete ? startNextProblem : drawNextStep}
          />
        </View>
      }
    >
      <StepExplanation {...solvedProblem} step={step} />
    </Screen>
  );
}
