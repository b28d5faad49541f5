import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { getItemAt } from '../../../domain/arrays';
import { listCalendarDays } from '../../../domain/progress/activity';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useTranslation } from '../../../i18n/useTranslation';
import { ActivityCalendar } from './ActivityCalendar';

export function ActivitySection({ today }: { today: string }) {
  const { t } = useTranslation('stats');
  const activity = useActiveSelector(state => state.activity);
  const days = listCalendarDays(activity, today);
  const counts = {
    activeDayCount: days.filter(day => day.answerCount > 0).length,
    dayCount: days.length,
    todayCount: getItemAt(days, days.length - 1).answerCount,
  };
  return (
    <Section title={t('activity')}>
      <Card>
        <ActivityCalendar days={days} description={t('activityDescription')} />
        <AppText variant="caption" color="muted">
          {counts.activeDayCount > 0 ? t('activitySummary', counts) : t('noActivity')}
        </AppText>
      </Card>
    </Section>
  );
}
