import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signalCatalog } from '../../../catalog/signals';
import { Grid } from '../../../components/common/Grid';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import type { SignalGroup } from '../../../domain/sounds/signal';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { SignalTile } from './SignalTile';

const TOPICS = ['manoeuvres', 'fog', 'distress'] as const;
type Topic = (typeof TOPICS)[number];

const GROUPS_BY_TOPIC: Record<Topic, SignalGroup[]> = {
  manoeuvres: ['manoeuvring', 'channel'],
  fog: ['underway', 'anchored'],
  distress: ['distress'],
};

export function SoundListScreen() {
  const { t } = useTranslation(['sounds', 'study']);
  const startQuiz = useStartQuiz();
  const [topic, setTopic] = useState<Topic>('manoeuvres');
  return (
    <Screen
      title={t('study:topic.SoundList')}
      subtitle={t('subtitle')}
      actions={<QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'sounds' })} />}
    >
      <Segments
        label={t('topic')}
        options={TOPICS.map(value => ({ value, label: t(`topic.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      {GROUPS_BY_TOPIC[topic].map(group => (
        <Section key={group} title={t(`group.${group}`)}>
          <Grid>
            {signalCatalog
              .listAll()
              .filter(signal => signal.group === group)
              .map(signal => (
                <SignalTile key={signal.id} signal={signal} />
              ))}
          </Grid>
        </Section>
      ))}
    </Screen>
  );
}
