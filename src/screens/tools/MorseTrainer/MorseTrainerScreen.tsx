import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { type MorseDrill } from '../../../domain/morse/morseDrill';
import { useDraftText } from '../../../hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { discardDraft } from '../../../store/drafts/draftsSlice';
import { saveMorseDrill } from '../../../store/morse/morseDrillSlice';
import { DRILL_DRAFT_ID } from './DrillAnswerForm';
import { DrillResult } from './DrillResult';
import { DrillRound } from './DrillRound';
import { DrillSetup } from './DrillSetup';
import { DrillVerdict } from './DrillVerdict';
import { MessageTranslator } from './MessageTranslator';
import { MorseKeypad } from './MorseKeypad';

const MODES = ['encode', 'decode', 'drill'] as const;

export function MorseTrainerScreen() {
  const { t } = useTranslation(['morse', 'tools']);
  const [text, setText] = useDraftText('morseText');
  const [code, setCode] = useDraftText('morseCode');
  const dispatch = useAppDispatch();
  const drill = useAppSelector(state => state.morseDrill.drill);
  const [mode, setMode] = useState<(typeof MODES)[number]>(drill ? 'drill' : 'encode');

  function setDrill(nextDrill: MorseDrill | null) {
    dispatch(discardDraft(DRILL_DRAFT_ID));
    dispatch(saveMorseDrill(nextDrill));
  }

  function renderMode() {
    if (mode === 'encode')
      return <MessageTranslator mode={mode} input={text} onChangeInput={setText} />;
    if (mode === 'decode')
      return <MessageTranslator mode={mode} input={code} onChangeInput={setCode} />;
    if (!drill) return <DrillSetup onStart={setDrill} />;
    return <DrillRound key={drill.roundIndex} drill={drill} onChange={setDrill} />;
  }

  if (mode === 'drill' && drill && drill.roundIndex === drill.groups.length) {
    return <DrillResult drill={drill} onDismiss={() => setDrill(null)} />;
  }
  const isRoundAnswered =
    mode === 'drill' && drill !== null && drill.answers[drill.roundIndex] !== undefined;
  return (
    <Screen
      title={t('tools:tool.MorseTrainer')}
      isFooterEdgeToEdge={isRoundAnswered}
      footer={
        isRoundAnswered ? (
          <DrillVerdict drill={drill} onChange={setDrill} />
        ) : (
          mode === 'decode' && <MorseKeypad code={code} onChange={setCode} />
        )
      }
    >
      <Segments
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {renderMode()}
    </Screen>
  );
}
