import { useState } from 'react';
import { vesselCatalog } from '../../../catalog/vessels';
import { AppText } from '../../../components/common/AppText';
import { hasMergedLamps } from '../../../components/lights/hasMergedLamps';
import { createRange } from '../../../domain/arrays';
import { createLightsDrill } from '../../../domain/lights/lightsDrill';
import { getVerdict } from '../../../domain/quiz/verdict';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { recordTrainerResult } from '../../../store/progress/recordTrainerResult';
import { layout } from '../../../styles/layout';
import { QuestionFrame } from '../../shared/questionFrame/QuestionFrame';
import { buildRoundQuestion, scoreAnswers, type DrillAnswer } from './drillRounds';
import { LightsDrillResult } from './LightsDrillResult';
import { LightsVerdict } from './LightsVerdict';

/** A vessel does not return within this many rounds. */
const RECENT_ROUND_COUNT = 10;

let drill: ReturnType<typeof createLightsDrill> | undefined;

function drawRound(recentIds: readonly string[]) {
  drill ??= createLightsDrill(vesselCatalog.listAll(), view => !hasMergedLamps(view));
  return drill(recentIds, Math.random);
}

/** Asks until it is closed. Each answer is recorded at once, so leaving loses none. */
export function LightsDrillScreen() {
  const { t } = useTranslation(['quiz', 'result']);
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [round, setRound] = useState(() => drawRound([]));
  const [choice, setChoice] = useState<number | null>(null);
  const [answers, setAnswers] = useState<DrillAnswer[]>([]);
  const [isResultShown, setIsResultShown] = useState(false);
  const isAnswered = choice !== null;
  const position = answers.length + Number(!isAnswered);

  function chooseOption(optionIndex: number) {
    const answer = {
      vessel: round.view.vessel,
      verdict: getVerdict(optionIndex, round.correctIndexes),
    };
    haptics.playFeedback(answer.verdict === 'correct' ? 'success' : 'error');
    dispatch(
      recordTrainerResult({
        trainer: 'lights',
        itemId: answer.vessel.id,
        ...scoreAnswers([answer]),
      }),
    );
    setChoice(optionIndex);
    setAnswers([...answers, answer]);
  }

  function startNextRound() {
    const recentIds = answers.slice(-RECENT_ROUND_COUNT).map(({ vessel }) => vessel.id);
    setRound(drawRound(recentIds));
    setChoice(null);
  }

  if (isResultShown)
    return <LightsDrillResult answers={answers} onContinue={() => setIsResultShown(false)} />;
  return (
    <QuestionFrame
      key={position}
      title={t('entry.LightsDrill')}
      onClose={answers.length > 0 ? () => setIsResultShown(true) : undefined}
      status={
        <>
          <AppText variant="caption" color="muted" isCompact style={layout.fill}>
            {t('lightsDrill.round', { position })}
          </AppText>
          {answers.length > 0 && (
            <AppText variant="caption" color="muted" isCompact>
              {t('result:topicScore', { ...scoreAnswers(answers) })}
            </AppText>
          )}
        </>
      }
      question={buildRoundQuestion(round)}
      optionOrder={createRange(round.options.length)}
      choice={choice}
      correctIndexes={isAnswered ? round.correctIndexes : undefined}
      onChoose={isAnswered ? undefined : chooseOption}
      isFooterEdgeToEdge
      footer={
        isAnswered && <LightsVerdict round={round} answers={answers} onNext={startNextRound} />
      }
    />
  );
}
