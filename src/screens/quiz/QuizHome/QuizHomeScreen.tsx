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
import { useLanguage } from '../../../i18n/useLanguage';
import { useMenuEntries } from '../../shared/useMenuEntries';
import { CategoryList } from './CategoryList';
import { OpenQuizList } from './OpenQuizList';
import { StatsPanel } from './StatsPanel';

const PRACTICE_ENTRIES = [{ routeName: 'FlashcardDecks', icon: 'cards-outline' }] as const;
const TRAINER_ENTRIES = [
  { routeName: 'EncounterList', icon: 'ferry' },
  { routeName: 'OralHome', icon: 'account-voice' },
  { routeName: 'RadarPlotting', icon: 'vector-triangle' },
] as const;
const GROUP_ENTRIES = [{ routeName: 'ChallengeHome', icon: 'account-group-outline' }] as const;

export function QuizHomeScreen() {
  const { t } = useTranslation(['quiz', 'shell']);
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();
  const trainers = useMenuEntries(TRAINER_ENTRIES);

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
                t('minuteCount', { count: format.durationMinutes }),
                t('passPercent', { percent: format.passPercent }),
              ].join(' · ')}
              onPress={() => navigation.navigate('ExamIntro', { formatId: format.id })}
            />
          ))}
          {useMenuEntries(GROUP_ENTRIES).map(({ routeName, icon, open }) => (
            <ListRow
              key={routeName}
              leading={<Badge icon={icon} />}
              title={t(`entry.${routeName}`)}
              subtitle={t(`entrySubtitle.${routeName}`)}
              onPress={open}
            />
          ))}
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
          {useMenuEntries(PRACTICE_ENTRIES).map(({ routeName, icon, open }) => (
            <IconTile
              key={routeName}
              icon={icon}
              title={t(`entry.${routeName}`)}
              subtitle={t(`entrySubtitle.${routeName}`)}
              onPress={open}
            />
          ))}
        </Grid>
      </Section>
      {trainers.length > 0 && (
        <Section title={t('trainers')}>
          <Grid columnCount={3}>
            {trainers.map(({ routeName, icon, open }) => (
              <IconTile
                key={routeName}
                icon={icon}
                title={t(`entry.${routeName}`)}
                subtitle={t(`entrySubtitle.${routeName}`)}
                onPress={open}
              />
            ))}
          </Grid>
        </Section>
      )}
      <CategoryList />
    </Screen>
  );
}
