import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { Segments } from '../../../components/common/Segments';
import { getItemAt } from '../../../domain/arrays';
import { listPlotAnswers, PLOT_STAGES, type PlotStage } from '../../../domain/plotting/plotAnswers';
import { areAnswersComplete, type AnswerTexts } from '../../../domain/problems/answerFields';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { useTranslation } from '../../../i18n/useTranslation';
import { submitPlot } from '../../../store/plotting/playPlot';
import { PLOT_DRAFT_ID } from '../../../store/plotting/plottingSlice';
import { AnswerFields } from '../shared/problemFrame/AnswerFields';
import { ProblemFrame } from '../shared/problemFrame/ProblemFrame';
import { WorkedExampleButton } from '../shared/problemFrame/WorkedExampleButton';
import { DrawingScope } from './DrawingScope';
import { ObservationTable } from './ObservationTable';
import { usePlotText, type SolvedPlot } from './usePlotText';

/** The scope, the fields and the table together. */
const TABLE_BLOCK_HEIGHT = 900;

export function PlotExercise({
  plot,
  initialTexts,
}: {
  plot: SolvedPlot;
  initialTexts: AnswerTexts;
}) {
  const { t } = useTranslation(['plotting', 'problems']);
  const dispatch = useAppDispatch();
  const { figures, givens, getLabel } = usePlotText(plot);
  const [stage, setStage] = useState<PlotStage>(PLOT_STAGES[0]);
  const { isSubmitted, recordSubmission } = useSubmission(PLOT_DRAFT_ID);
  const scrollRef = useScrollReset(stage.id);
  const hasPointW = useAppSelector(state =>
    areAnswersComplete(
      listPlotAnswers(plot.solution, ['pointWDeg', 'pointWNm']),
      state.drafts[PLOT_DRAFT_ID] ?? {},
    ),
  );
  const stageIndex = PLOT_STAGES.indexOf(stage);
  const isLastStage = stageIndex === PLOT_STAGES.length - 1;
  const formProps = { draftId: PLOT_DRAFT_ID, initialTexts, getLabel };

  function showStage(index: number) {
    Keyboard.dismiss();
    setStage(getItemAt(PLOT_STAGES, index));
  }

  function submitAnswers() {
    const incompleteStage = dispatch(submitPlot());
    Keyboard.dismiss();
    recordSubmission();
    if (incompleteStage) setStage(incompleteStage);
  }

  return (
    <ProblemFrame
      title={t('title')}
      actions={<WorkedExampleButton kind="radar-plot" />}
      task={stage.id === 'newVector' && !hasPointW ? t('pointWMissing') : t(`task.${stage.id}`)}
      givens={givens}
      restingFraction={0.45}
      scrollRef={scrollRef}
      renderPicture={area => <DrawingScope plot={plot} stage={stage} area={area} />}
      sheetHeader={
        <Segments
          label={t('stages')}
          options={PLOT_STAGES.map(({ id }, index) => ({ value: index, label: t(`stage.${id}`) }))}
          value={stageIndex}
          onChange={showStage}
        />
      }
      footer={
        isLastStage ? (
          <Button icon="check" label={t('problems:submit')} onPress={submitAnswers} />
        ) : (
          <Button label={t('nextStep')} onPress={() => showStage(stageIndex + 1)} />
        )
      }
    >
      <AnswerFields
        {...formProps}
        answers={listPlotAnswers(plot.solution, stage.typedNames)}
        isSubmitted={isSubmitted}
      />
      <AppText variant="caption" color="muted">
        {t(`hint.${stage.id}`, figures)}
      </AppText>
      <BlockList blockHeight={TABLE_BLOCK_HEIGHT}>
        <ObservationTable problem={plot.problem} />
        <ListGroup>
          <Disclosure title={t('typeLine')}>
            <AnswerFields
              {...formProps}
              answers={listPlotAnswers(plot.solution, stage.drawnNames)}
              isSubmitted={false}
            />
          </Disclosure>
        </ListGroup>
      </BlockList>
    </ProblemFrame>
  );
}
