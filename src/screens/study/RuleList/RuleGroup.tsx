import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { getRuleNumeral, type RuleHeading } from '../../../domain/rules/rule';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';

interface RuleGroupProps {
  title?: string;
  rules: readonly RuleHeading[];
  readRuleIds: readonly string[];
}

export function RuleGroup({ title, rules, readRuleIds }: RuleGroupProps) {
  const { t } = useTranslation('rules');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const readMark = (
    <View role="img" aria-label={t('read')}>
      <Icon name="check-circle" size={20} color="success" />
    </View>
  );
  return (
    <>
      {title !== undefined && (
        <AppText variant="label" color="muted">
          {title}
        </AppText>
      )}
      <ListGroup>
        {rules.map(rule => (
          <ListRow
            key={rule.id}
            leading={<Badge text={getRuleNumeral(rule.id)} />}
            title={getText(rule, 'title')}
            trailing={readRuleIds.includes(rule.id) ? readMark : undefined}
            onPress={() => navigation.navigate('RuleDetail', { ruleId: rule.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
