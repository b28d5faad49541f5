import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { ScoreBar } from '../../../components/common/ScoreBar';
import { Section } from '../../../components/common/Section';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { groupItems } from '../../../domain/arrays';
import type { OralCard } from '../../../domain/oral/oralCard';
import { scoreOral } from '../../../domain/oral/oralProgress';
import type { OralSession } from '../../../domain/oral/oralSession';
import { computeAccuracy, TARGET_ACCURACY, type Score } from '../../../domain/progress/score';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { MissedPoints } from './MissedPoints';

/** Twice that of a bar, since the resting sheet is half of the window. */
const TOPIC_BLOCK_HEIGHT = 100;

function getVerdict(score: Score) {
  const accuracy = computeAccuracy(score);
  if (accuracy === null) return 'unanswered';
  if (accuracy === 1) return 'perfect';
  return accuracy >= TARGET_ACCURACY ? 'good' : 'poor';
}

export function OralReport({ session, cards }: { session: OralSession; cards: OralCard[] }) {
  const { t } = useTranslation(['oral', 'common']);
  const navigation = useAppNavigation();
  const score = scoreOral(session, cards);
  const topicScores = [...groupItems(cards, card => card.topic)]
    .map(([topic, topicCards]) => ({ topic, ...scoreOral(session, topicCards) }))
    .filter(({ totalCount }) => totalCount > 0);

  return (
    <ResultScreen
      title={t('report')}
      score={score}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <View>
        <AppText variant="subheading">{t('score', { ...score })}</AppText>
        <AppText color="muted">{t(`verdict.${getVerdict(score)}`)}</AppText>
      </View>
      {score.unreachedCount > 0 && (
        <Notice
          tone="warning"
          icon="timer-outline"
          title={t('unreached', { pointCount: score.unreachedCount })}
          message={t('unreachedMessage')}
        />
      )}
      <BlockList blockHeight={Math.max(1, topicScores.length) * TOPIC_BLOCK_HEIGHT}>
        {topicScores.length > 1 && (
          <Section title={t('scoreByTopic')}>
            <Card>
              <BlockList blockHeight={TOPIC_BLOCK_HEIGHT}>
                {topicScores.map(({ topic, correctCount, totalCount }) => (
                  <ScoreBar
                    key={topic}
                    label={t(`mode.${topic}`)}
                    valueText={`${correctCount}/${totalCount}`}
                    fraction={correctCount / totalCount}
                    meetsTarget={correctCount / totalCount >= TARGET_ACCURACY}
                  />
                ))}
              </BlockList>
            </Card>
          </Section>
        )}
        <MissedPoints session={session} cards={cards} />
      </BlockList>
    </ResultScreen>
  );
}
