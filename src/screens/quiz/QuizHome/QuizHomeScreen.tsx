import { useTranslation } from 'react-i18next';
import { examFormatCatalog, questionSummaryCatalog } from '../../../catalog/questions';
import { Badge } from '../../../components/common/Badge';
import { Grid } from '../../../components/common/Grid';
import { IconTile } from '../../../components/common/IconTile';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { countExamQuestions } from '../../../domain/quiz/examFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';
import { CategoryList } from './CategoryList';
import { OpenQuizList } from './OpenQuizList';
import { StatsPanel } from './StatsPanel';

export function QuizHomeScreen() {
  const { t } = useTranslation(['quiz', 'quizBuilder', 'shell']);
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();

  return (
    <Screen
      isTabHome
      title={t('shell:tab.QuizTab')}
      subtitle={t('questionCount', { count: questionSummaryCatalog.listAll().length })}
      headerContent={<StatsPanel />}
    >
      <OpenQuizList />
      <Section title={t('exams')}>
        <ListGroup>
          {examFormatCatalog.listAll().map(format => (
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
                t('passPercent', { percent: format.passPercent }),
              ].join(' · ')}
              onPress={() => navigation.navigate('ExamIntro', { formatId: format.id })}
            />
          ))}
          <ListRow
            leading={<Badge icon="tune-variant" />}
            title={t('quizBuilder:title')}
            subtitle={t('quizBuilder:subtitle')}
            onPress={() => navigation.navigate('QuizBuilder')}
          />
          <ListRow
            leading={<Badge icon="account-group-outline" />}
            title={t('entry.ChallengeHome')}
            subtitle={t('entrySubtitle.ChallengeHome')}
            onPress={() => navigation.navigate('ChallengeHome')}
          />
        </ListGroup>
      </Section>
      <Section title={t('practice')}>
        <Grid columnCount={3}>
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
      </Section>
      <Section title={t('trainers')}>
        <Grid columnCount={3}>
          {TRAINER_ENTRIES.map(({ routeName, icon }) => (
            <IconTile
              key={routeName}
              icon={icon}
              title={t(`entry.${routeName}`)}
              subtitle={t(`entrySubtitle.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Grid>
      </Section>
      <CategoryList />
    </Screen>
  );
}
