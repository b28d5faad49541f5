import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import type { Finding } from '../../../../domain/encounters/grading/finding';
import { parseCitation } from '../../../../domain/rules/citations';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { describeFinding } from './describeFinding';

const VERDICT_BADGES = {
  pass: { icon: 'check', tone: 'success' },
  remark: { icon: 'exclamation', tone: 'warning' },
  fail: { icon: 'close', tone: 'danger' },
} as const;

/** Each row opens the paragraph that it cites. */
export function FindingList({ findings }: { findings: readonly Finding[] }) {
  const { t } = useTranslation('debrief');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {findings.map(finding => {
        const { kind, criterion, verdict, citation } = finding;
        const paragraph = parseCitation(citation);
        return (
          <ListRow
            key={kind + citation}
            title={`${t(`criterion.${criterion}`)}: ${t(`verdict.${verdict}`)}`}
            subtitle={describeFinding(t, finding)}
            leading={<Badge size={32} {...VERDICT_BADGES[verdict]} />}
            onPress={paragraph && (() => navigation.push('RuleDetail', paragraph))}
          >
            <AppText variant="caption" weight="semibold" color="primary">
              {localizeCitation(citation, language)}
            </AppText>
          </ListRow>
        );
      })}
    </ListGroup>
  );
}
