import { FigureRow } from '../../../../components/common/FigureRow';
import { Notice } from '../../../../components/common/Notice';
import { PROBLEM_REMEDIES, type CheckReport } from '../../../../domain/anchor/phoneCheck';
import { SECOND_MS } from '../../../../domain/time';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

/** What "Check this phone" measured, and what to change. */
export function CheckReportView({ report: { fixes, problems } }: { report: CheckReport }) {
  const { t } = useTranslation('anchorReadiness');
  const { language } = useLanguage();
  return (
    <>
      {problems.length === 0 && (
        <Notice tone="success" title={t('check.passed')} message={t('check.passedMessage')} />
      )}
      {problems.map(problem => (
        <Notice
          key={problem}
          tone="danger"
          title={t(`problem.${problem}.title`)}
          message={t(`remedy.${PROBLEM_REMEDIES[problem]}`)}
        />
      ))}
      {fixes && (
        <FigureRow
          size="medium"
          figures={[
            { label: t('check.fixCount'), value: String(fixes.usableCount) },
            {
              label: t('check.longestGap'),
              value: formatTimeSpan(
                Math.round(fixes.longestGapMs / SECOND_MS) * SECOND_MS,
                language,
                { smallestUnit: 'second' },
              ),
            },
          ]}
        />
      )}
    </>
  );
}
