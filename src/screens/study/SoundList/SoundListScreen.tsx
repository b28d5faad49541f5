import { useState } from 'react';
import { signalCatalog } from '../../../catalog/signals';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { ListDetailLayout } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import type { Signal, SignalGroup } from '../../../domain/sounds/signal';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { SoundDetailView } from '../shared/soundDetail/SoundDetailView';
import { TileList } from '../shared/TileList';
import { SignalTile } from './SignalTile';

const TOPICS = ['manoeuvres', 'fog', 'distress'] as const;
type Topic = (typeof TOPICS)[number];

const GROUPS_BY_TOPIC: Record<Topic, SignalGroup[]> = {
  manoeuvres: ['manoeuvring', 'channel'],
  fog: ['underway', 'anchored'],
  distress: ['distress'],
};

function listTopicSignals(topic: Topic): Signal[] {
  return GROUPS_BY_TOPIC[topic].flatMap(group =>
    signalCatalog.listAll().filter(signal => signal.group === group),
  );
}

export function SoundListScreen() {
  const { t } = useTranslation(['sounds', 'study']);
  const startQuiz = useStartQuiz();
  const [topic, setTopic] = useState<Topic>('manoeuvres');
  const [selectedId, setSelectedId] = useState<string>();
  const signals = listTopicSignals(topic);
  const signalId = (signals.find(({ id }) => id === selectedId) ?? getItemAt(signals, 0)).id;
  return (
    <ListDetailLayout
      selectedId={signalId}
      onSelect={setSelectedId}
      renderDetail={() => <SoundDetailView key={signalId} signalId={signalId} />}
    >
      <Screen
        title={t('study:topic.SoundList')}
        subtitle={t('subtitle')}
        actions={
          <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'sounds' })} />
        }
      >
        <Segments
          label={t('topic')}
          options={TOPICS.map(value => ({ value, label: t(`topic.${value}`) }))}
          value={topic}
          onChange={setTopic}
        />
        <TileList
          items={signals}
          getSectionTitle={signal => t(`group.${signal.group}`)}
          renderTile={signal => <SignalTile key={signal.id} signal={signal} />}
        />
      </Screen>
    </ListDetailLayout>
  );
}
