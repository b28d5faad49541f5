import { useState } from 'react';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { type MorseDrill } from '../../../domain/morse/morseDrill';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { discardDraft } from '../../../store/drafts/draftsSlice';
import { saveMorseDrill } from '../../../store/morse/morseDrillSlice';
import { CodeTable } from './CodeTable';
import { DRAFT_IDS } from './draftIds';
import { DrillResult } from './DrillResult';
import { DrillRound } from './DrillRound';
import { DrillSetup } from './DrillSetup';
import { DrillVerdict } from './DrillVerdict';
import { MessageTranslator } from './MessageTranslator';
import { MorseKeypad } from './MorseKeypad';
import { OutputSettings } from './OutputSettings';

const MODES = ['encode', 'decode', 'drill'] as const;

export function MorseTrainerScreen() {
  const { t } = useTranslation(['morse', 'tools']);
  const dispatch = useAppDispatch();
  const drill = useAppSelector(state => state.morseDrill.drill);
  const [mode, setMode] = useState<(typeof MODES)[number]>(drill ? 'drill' : 'encode');

  function setDrill(nextDrill: MorseDrill | null) {
    dispatch(discardDraft(DRAFT_IDS.drill));
    dispatch(saveMorseDrill(nextDrill));
  }

  function renderMode() {
    if (mode !== 'drill') {
      return (
        <>
          <MessageTranslator mode={mode} />
          <OutputSettings />
          <CodeTable />
        </>
      );
    }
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
          mode === 'decode' && <MorseKeypad />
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
