import { StyleSheet, View } from 'react-native';
import { examFormatCatalog } from '../../../catalog/questions';
import { Badge } from '../../../components/common/Badge';
import { BlockList } from '../../../components/common/BlockList';
import { Grid } from '../../../components/common/Grid';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { PictureTile } from '../../../components/common/PictureTile';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import {
  countExamQuestions,
  hasSectionMarks,
  MOCK_FORMAT_ID,
} from '../../../domain/quiz/examFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../styles/metrics';
import { BilingualSwitch } from '../../shared/BilingualSwitch';
import { Thumbnail } from '../../shared/Thumbnail';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';
import { ActionTile } from './ActionTile';
import { CategoryList } from './CategoryList';
import { MockExamCard } from './MockExamCard';
import { OpenChallengeCard } from './OpenChallengeCard';
import { OpenQuizList } from './OpenQuizList';

export function QuizHomeScreen() {
  const { t } = useTranslation(['quiz', 'quizBuilder', 'shell', 'stats']);
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();

  return (
    <Screen
      isTabHome
      title={t('shell:tab.QuizTab')}
      isBandOverlapped
      actions={
        <IconButton
          icon="chart-line"
          color="onHeader"
          label={t('stats:title')}
          onPress={() => navigation.navigate('Stats')}
        />
      }
    >
      <OpenChallengeCard />
      <PaletteScope palette="dark">
        <MockExamCard format={examFormatCatalog.getById(MOCK_FORMAT_ID)} />
      </PaletteScope>
      <OpenQuizList />
      <View style={styles.actionTiles}>
        <ActionTile
          icon="tune-variant"
          title={t('quizBuilder:title')}
          subtitle={t('quizBuilder:subtitle')}
          onPress={() => navigation.navigate('QuizBuilder')}
        />
        <ActionTile
          icon="account-group"
          title={t('entry.ChallengeHome')}
          subtitle={t('entrySubtitle.ChallengeHome')}
          onPress={() => navigation.navigate('ChallengeHome')}
        />
      </View>
      <BlockList blockHeight={850}>
        <Section title={t('trainers')}>
          <Grid>
            {TRAINER_ENTRIES.map(({ routeName, trainer }) => (
              <PictureTile
                key={routeName}
                picture={<Thumbnail kind="trainer" id={trainer} />}
                title={t(`entry.${routeName}`)}
                subtitle={t(`entrySubtitle.${routeName}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Grid>
        </Section>
        <Section title={t('practice')}>
          <Grid columnCount={3} maxColumnCount={3}>
            <IconTile
              icon="timer-outline"
              title={t('mode.timed')}
              subtitle={t('modeSubtitle.timed')}
              onPress={() => startQuiz({ mode: 'timed' })}
            />
            <IconTile
              icon="target"
              title={t('mode.weak')}
              subtitle={t('modeSubtitle.weak')}
              onPress={() => startQuiz({ mode: 'weak' })}
            />
            <IconTile
              icon="cards-outline"
              title={t('entry.FlashcardDecks')}
              subtitle={t('entrySubtitle.FlashcardDecks')}
              onPress={() => navigation.navigate('FlashcardDecks')}
            />
          </Grid>
          <ListGroup>
            <BilingualSwitch />
          </ListGroup>
        </Section>
        <CategoryList />
        <Section title={t('otherExams')}>
          <ListGroup>
            {examFormatCatalog
              .listAll()
              .filter(format => format.id !== MOCK_FORMAT_ID && !format.successorId)
              .map(format => (
                <ListRow
                  key={format.id}
                  leading={
                    <Badge
                      icon={format.canGoBack ? 'clipboard-text-outline' : 'clipboard-clock-outline'}
                    />
                  }
                  title={getText(format, 'name')}
                  subtitle={[
                    t('questionCount', { count: countExamQuestions(format) }),
                    formatTimeCount(format.durationMinutes, 'minute', language),
                    hasSectionMarks(format)
                      ? t('everySection')
                      : t('passPercent', { percent: format.passPercent }),
                  ].join(' · ')}
                  onPress={() => navigation.navigate('ExamIntro', { formatId: format.id })}
                />
              ))}
          </ListGroup>
        </Section>
      </BlockList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionTiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
