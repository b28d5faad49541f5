import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { type MorseDrill } from '../../../domain/morse/morseDrill';
import { DrillResult } from './DrillResult';
import { DrillRound } from './DrillRound';
import { DrillSetup } from './DrillSetup';
import { MessageTranslator } from './MessageTranslator';
import { MorseKeypad } from './MorseKeypad';

const MODES = ['encode', 'decode', 'drill'] as const;

export function MorseTrainerScreen() {
  const { t } = useTranslation(['morse', 'tools']);
  const [mode, setMode] = useState<(typeof MODES)[number]>('encode');
  // Each mode's state is held here so that it survives a change of mode.
  const [text, setText] = useState('');
  const [code, setCode] = useState('');
  const [drill, setDrill] = useState<MorseDrill | null>(null);

  function renderMode() {
    if (mode === 'encode')
      return <MessageTranslator mode={mode} input={text} onChangeInput={setText} />;
    if (mode === 'decode')
      return <MessageTranslator mode={mode} input={code} onChangeInput={setCode} />;
    if (!drill) return <DrillSetup onStart={setDrill} />;
    if (drill.roundIndex === drill.groups.length)
      return <DrillResult drill={drill} onRestart={() => setDrill(null)} />;
    return <DrillRound key={drill.roundIndex} drill={drill} onChange={setDrill} />;
  }

  return (
    <Screen
      title={t('tools:tool.MorseTrainer')}
      footer={mode === 'decode' && <MorseKeypad code={code} onChange={setCode} />}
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
