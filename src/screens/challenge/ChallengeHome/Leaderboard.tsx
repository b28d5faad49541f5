import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import type { Standing } from '../../../domain/challenge/standings';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOwnNick } from '../../../store/challenge/challengeSelectors';

interface LeaderboardProps {
  standings: readonly Standing[];
  /** The questions that have closed so far. */
  questionCount: number;
  showsLatestPoints?: boolean;
}

export function Leaderboard({ standings, questionCount, showsLatestPoints }: LeaderboardProps) {
  const { t } = useTranslation('challenge');
  const ownNick = useAppSelector(selectOwnNick);
  return (
    <Section title={t('leaderboard')}>
      <ListGroup>
        {standings.map(({ rank, nick, score, correctCount, latestPoints }) => (
          <ListRow
            key={nick}
            leading={<Badge text={String(rank)} tone={rank === 1 ? 'primary' : 'neutral'} />}
            title={nick}
            subtitle={t('correctCount', { correctCount, totalCount: questionCount })}
            trailing={
              <>
                {nick === ownNick && <Pill label={t('you')} />}
                <View style={styles.points}>
                  <AppText variant="subheading" isCompact>
                    {score}
                  </AppText>
                  {showsLatestPoints && latestPoints > 0 && (
                    <AppText
                      variant="caption"
                      color="success"
                      isCompact
                    >{`+${latestPoints}`}</AppText>
                  )}
                </View>
              </>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  points: { alignItems: 'flex-end' },
});
