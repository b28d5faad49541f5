import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { listTopics, type ClassReport } from '../../../domain/challenge/classReport';
import { computeAccuracy, sumScores } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from '../../shared/questionPicker/useTopicNames';

function ReportRow({ report: { id, heldAtMs, results } }: { report: ClassReport }) {
  const { t } = useTranslation(['challenge', 'common', 'quiz']);
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const getTopicNames = useTopicNames();
  const accuracy = computeAccuracy(sumScores(results.questions));
  const topicNames = listTopics(results.questions).map(topic =>
    getTopicNames(topic).shortName.replace(/ (?=\d)/, '\u00a0'),
  );
  return (
    <ListGroup>
      <ListRow
        leading={
          <ProgressRing fraction={accuracy ?? 0} size={56}>
            <AppText variant="micro" weight="bold" isCompact>
              {formatPercent(accuracy)}
            </AppText>
          </ProgressRing>
        }
        title={`${formatDate(heldAtMs, 'date', language)} · ${formatDate(heldAtMs, 'time', language)}`}
        subtitle={`${t('cadetCount', { count: results.players.length })} · ${t('quiz:questionCount', { count: results.questions.length })}`}
        onPress={() => navigation.navigate('ClassReport', { reportId: id })}
      >
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {topicNames.join(t('common:listSeparator'))}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}

export function PastClassesScreen() {
  const { t } = useTranslation('challenge');
  const reportsById = useAppSelector(state => state.classReports);
  return (
    <Screen title={t('pastClasses')} isScrollable={false}>
      <ScreenList
        data={Object.values(reportsById).sort((left, right) => right.heldAtMs - left.heldAtMs)}
        keyExtractor={report => report.id}
        renderItem={({ item }) => <ReportRow report={item} />}
        initialNumToRender={9}
        maxToRenderPerBatch={3}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('noPastClassesTitle')}
            message={t('noPastClassesMessage')}
          />
        }
      />
    </Screen>
  );
}
