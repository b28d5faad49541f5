import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { Screen } from '../../../../components/common/Screen';
import { SegmentedProgress } from '../../../../components/quiz/SegmentedProgress';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useQuestionLanguages } from '../../../../hooks/useQuestionLanguages';
import { useTranslation } from '../../../../i18n/useTranslation';
import { selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { ExitButton } from '../ExitButton';
import { AnswerTiles } from './AnswerTiles';
import { PlayersButton } from './HostRoundControls';
import { RoundControls, RoundTally, type RoundLayoutProps } from './RoundControls';
import { RoundFigure } from './RoundFigure';
import { RoundExplanation, RoundPrompt } from './RoundText';
import { TIMER_SIZE, TimerRing } from './TimerRing';

export function PortraitRound(props: RoundLayoutProps) {
  const { lobby, round, leaderboard } = props;
  const { index, question, outcome } = round;
  const { t } = useTranslation(['challenge', 'quiz']);
  const { questionLanguage } = useQuestionLanguages();
  const isHost = useActiveSelector(selectIsHost);
  const totalCount = lobby.settings.questionCount;
  return (
    <Screen
      title={t('quiz:questionPosition', { position: index + 1, totalCount })}
      actions={<ExitButton />}
      headerContent={
        <View style={[layout.row, styles.status]}>
          <View style={[layout.fill, layout.tightColumn]}>
            <View style={[layout.wrappedRow, styles.tally]}>
              <RoundTally lobby={lobby} round={round} />
              {isHost && (
                <AppText variant="caption" color="muted" isCompact>
                  {t('labelledCode', { code: lobby.code })}
                </AppText>
              )}
            </View>
            <SegmentedProgress doneCount={index + 1} totalCount={totalCount} />
          </View>
          {!outcome && <TimerRing lobby={lobby} round={round} />}
          {isHost && (
            <View style={styles.playersButton}>
              <PlayersButton lobby={lobby} />
            </View>
          )}
        </View>
      }
      footer={<RoundControls {...props} />}
    >
      {leaderboard || (
        <>
          {question.figure && (
            <RoundFigure figure={question.figure} isRevealed={outcome !== null} />
          )}
          <RoundPrompt round={round} />
          <LanguageScope language={questionLanguage} style={styles.tiles}>
            <AnswerTiles round={round} />
          </LanguageScope>
          <RoundExplanation round={round} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TIMER_SIZE },
  tally: { justifyContent: 'space-between', rowGap: 0 },
  playersButton: { marginHorizontal: -SPACING.xs },
  tiles: { flexGrow: 1 },
});
