import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { LanguageButton } from '../../../../components/frame/LanguageButton';
import { getSidePadding, usePane } from '../../../../components/frame/pane';
import { ScreenStatusBar } from '../../../../components/frame/ThemedStatusBar';
import { SegmentedProgress } from '../../../../components/quiz/SegmentedProgress';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useQuestionLanguages } from '../../../../hooks/useQuestionLanguages';
import { useTranslation } from '../../../../i18n/useTranslation';
import { selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { StageText } from '../../shared/StageText';
import { useStage } from '../../shared/useStage';
import { ExitButton } from '../ExitButton';
import { CodeTiles } from '../lobby/CodeTiles';
import { AnswerTiles } from './AnswerTiles';
import { PlayersButton } from './HostRoundControls';
import { RoundControls, RoundTally, type RoundLayoutProps } from './RoundControls';
import { RoundFigure } from './RoundFigure';
import { RoundExplanation, RoundPrompt } from './RoundText';
import { TIMER_SIZE, TimerRing } from './TimerRing';

const CODE_TILE_WIDTH = 30;

/** Fills a 16:9 window: the question and the controls on one side, all four answers on the other. */
export function LandscapeRound(props: RoundLayoutProps) {
  const { lobby, round, leaderboard } = props;
  const { index, question, outcome } = round;
  const styles = useStyles();
  const { t } = useTranslation(['quiz', 'challenge', 'common']);
  const { insets } = usePane();
  const { scale, isNarrow } = useStage();
  const { questionLanguage } = useQuestionLanguages();
  const navigation = useAppNavigation();
  const isHost = useActiveSelector(selectIsHost);
  const totalCount = lobby.settings.questionCount;
  const gap = SPACING.sm * scale;
  const gutter = { paddingHorizontal: gap };
  const headerStyle = [layout.tightRow, gutter, { gap, minHeight: TIMER_SIZE * scale }];
  const contentStyle = [styles.growing, gutter, { gap }];

  return (
    <View
      style={[
        styles.screen,
        getSidePadding(insets),
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScreenStatusBar />
      <View style={[styles.columns, { padding: gap }]}>
        <View style={[layout.fill, { gap }]}>
          <View style={headerStyle}>
            <IconButton
              icon="arrow-left"
              color="text"
              label={t('common:back')}
              onPress={navigation.goBack}
            />
            <View style={[layout.fill, { gap: gap / 2 }]}>
              <StageText role="heading" variant="subheading" isCompact>
                {t('questionPosition', { position: index + 1, totalCount })}
              </StageText>
              <SegmentedProgress doneCount={index + 1} totalCount={totalCount} />
            </View>
            <View style={styles.actions}>
              {isHost && <PlayersButton lobby={lobby} />}
              <ExitButton />
              <LanguageButton />
            </View>
          </View>
          <ScrollView contentContainerStyle={contentStyle}>
            <RoundPrompt round={round} />
            {question.figure && (
              <RoundFigure figure={question.figure} isRevealed={outcome !== null} />
            )}
            <RoundExplanation round={round} />
          </ScrollView>
          <View style={gutter}>
            <RoundControls {...props} />
          </View>
        </View>
        <View style={[layout.fill, { gap: gap / 2 }]}>
          <View style={headerStyle}>
            {isHost && !isNarrow && (
              <StageText variant="micro" color="muted" isCompact>
                {t('challenge:code').replace(' ', '\n')}
              </StageText>
            )}
            {isHost && <CodeTiles code={lobby.code} tileWidth={CODE_TILE_WIDTH * scale} />}
            <View style={styles.tally}>
              <RoundTally lobby={lobby} round={round} />
            </View>
            {!outcome && <TimerRing lobby={lobby} round={round} />}
          </View>
          <ScrollView contentContainerStyle={contentStyle}>
            {leaderboard || (
              <LanguageScope language={questionLanguage} style={styles.growing}>
                <AnswerTiles round={round} />
              </LanguageScope>
            )}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  columns: { flex: 1, flexDirection: 'row' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  tally: { flex: 1, alignItems: 'flex-end' },
  growing: { flexGrow: 1 },
}));
