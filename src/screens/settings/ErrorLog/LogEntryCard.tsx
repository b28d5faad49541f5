import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Disclosure, type ExpansionProps } from '../../../components/common/Disclosure';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { getErrorArea } from '../../../domain/errorLog/getErrorArea';
import type { LogEntry } from '../../../domain/errorLog/logEntry';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

export function LogEntryCard({ entry, ...expansionProps }: ExpansionProps & { entry: LogEntry }) {
  const { operation, occurrenceCount, description, stackFrames } = entry;
  const styles = useStyles();
  const { t } = useTranslation('errorLog');
  const time = formatDate(entry.lastOccurredAtMs, 'dateTime', useLanguage().language);
  return (
    <ListGroup>
      <Disclosure
        leading={<Badge icon="alert-circle-outline" tone="warning" />}
        title={t(`area.${getErrorArea(operation)}`)}
        subtitle={occurrenceCount > 1 ? t('repeated', { time, occurrenceCount }) : time}
        {...expansionProps}
      >
        <LanguageScope language="en" style={styles.details}>
          <AppText selectable variant="label">
            {description}
          </AppText>
          <AppText selectable variant="caption" color="muted">
            {[operation, ...stackFrames].join('\n')}
          </AppText>
        </LanguageScope>
      </Disclosure>
    </ListGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  details: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.page,
  },
}));
