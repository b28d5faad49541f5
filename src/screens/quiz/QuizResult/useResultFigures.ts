import { examFormatCatalog } from '../../../catalog/questions';
import type { ResultFigure } from '../../../components/quiz/result/ResultFigures';
import { computePercent } from '../../../domain/progress/score';
import { serializeConfig, type Quiz } from '../../../domain/quiz/quiz';
import { scoreItems } from '../../../domain/quiz/scoreQuiz';
import { formatDecimal } from '../../../domain/text/formatNumbers';
import { MINUTE_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectQuizSessions } from '../../../store/progress/progressSelectors';

/** Compares a finished quiz with the earlier ones of its configuration, and gives an exam's time. */
export function useResultFigures({
  id,
  config,
  items,
  startedAtMs,
  finishedAtMs,
}: Quiz): ResultFigure[] {
  const { t } = useTranslation('result');
  const { language } = useLanguage();
  const sessions = useActiveSelector(selectQuizSessions);
  const configKey = serializeConfig(config);
  const earlierPercents = sessions
    .slice(sessions.findIndex(session => session.id === id) + 1)
    .filter(
      session =>
        session.config.mode === config.mode && serializeConfig(session.config) === configKey,
    )
    .map(computePercent);
  const percent = computePercent(scoreItems(items));
  const [previousPercent] = earlierPercents;
  const figures: ResultFigure[] = [];

  if (previousPercent !== undefined) {
    const change = Math.round(percent - previousPercent);
    figures.push({
      value:
        change === 0
          ? t('noChange')
          : t('change', {
              count: Math.abs(change),
              change: `${change > 0 ? '+' : ''}${formatDecimal(change, 0)}`,
            }),
      caption: t('previousScore', { percent: previousPercent }),
      isImprovement: change > 0,
    });
    if (percent > Math.max(...earlierPercents)) {
      figures.push({
        value: t('best'),
        caption: t('attemptCount', { count: earlierPercents.length + 1 }),
      });
    }
  }
  if (config.mode === 'exam' && finishedAtMs !== null) {
    const minuteCount = Math.max(1, Math.ceil((finishedAtMs - startedAtMs) / MINUTE_MS));
    figures.push({
      value: formatTimeCount(minuteCount, 'minute', language),
      caption: t('timeAllowed', {
        minuteCount: examFormatCatalog.getById(config.formatId).durationMinutes,
      }),
    });
  }
  return figures;
}
