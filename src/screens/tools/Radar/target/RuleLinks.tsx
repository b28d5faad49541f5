import { useState } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Button } from '../../../../components/common/Button';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useOpenStudyItem } from '../../../../hooks/useOpenStudyItem';
import { useTranslation } from '../../../../i18n/useTranslation';

/** The same for every target: a report does not give the visibility, and its status can be wrong. */
const RULE_NUMBERS = [13, 14, 15, 18, 19] as const;

export function RuleLinks() {
  const { t } = useTranslation('radar');
  const openStudyItem = useOpenStudyItem();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label={t('rulesTitle')} onPress={() => setIsVisible(true)} />
      <BottomSheet
        isVisible={isVisible}
        title={t('rulesTitle')}
        onClose={() => setIsVisible(false)}
      >
        <AppText variant="caption" color="muted">
          {t('rulesNote')}
        </AppText>
        <ListGroup>
          {RULE_NUMBERS.map(ruleNumber => (
            <ListRow
              key={ruleNumber}
              leading={<Badge text={String(ruleNumber)} />}
              title={t(`condition.${ruleNumber}`)}
              subtitle={t(`rule.${ruleNumber}`)}
              onPress={() => {
                setIsVisible(false);
                openStudyItem({ type: 'rule', id: `rule-${ruleNumber}` });
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
