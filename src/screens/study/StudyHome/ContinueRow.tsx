import { ruleHeadingCatalog } from '../../../catalog/rules';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** Reopens the rule that was read last, if there is one. */
export function ContinueRow() {
  const { t } = useTranslation('plan');
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const ruleId = useAppSelector(({ readRuleIds }) => readRuleIds[readRuleIds.length - 1]);
  const rule = ruleId && ruleHeadingCatalog.findById(ruleId);
  if (!rule) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<Badge icon="book-open-variant" />}
        title={t('continue', { citation: formatCitation({ ruleId }, language) })}
        subtitle={getText(rule, 'title')}
        onPress={() => navigation.navigate('RuleDetail', { ruleId })}
      />
    </ListGroup>
  );
}
