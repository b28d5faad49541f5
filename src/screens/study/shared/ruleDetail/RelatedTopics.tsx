import { useMemo } from 'react';
import { View } from 'react-native';
import { listStudyItems } from '../../../../catalog/studyItems';
import { Pill } from '../../../../components/common/Pill';
import { Section } from '../../../../components/common/Section';
import { listCitedRuleIds } from '../../../../domain/rules/citations';
import { formatCitation } from '../../../../domain/rules/formatCitation';
import type { Rule } from '../../../../domain/rules/rule';
import { getStudyItemKey } from '../../../../domain/studyItem';
import { useOpenStudyItem } from '../../../../hooks/useOpenStudyItem';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { STUDY_ITEM_ICONS } from '../StudyItemRow';

/** The rules that `rule` mentions, and the lights, shapes, signals and terms that cite it. */
export function RelatedTopics({ rule }: { rule: Rule }) {
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const openStudyItem = useOpenStudyItem();
  const ruleIds = useMemo(() => listCitedRuleIds(rule), [rule]);
  const items = listStudyItems().filter(item => item.citation?.ruleId === rule.id);
  if (ruleIds.length + items.length === 0) return null;

  return (
    <Section title={t('related')}>
      <View style={layout.wrappedRow}>
        {ruleIds.map(ruleId => (
          <Pill
            key={ruleId}
            label={formatCitation({ ruleId }, language)}
            onPress={() => openStudyItem({ type: 'rule', id: ruleId })}
          />
        ))}
        {items.map(item => (
          <Pill
            key={getStudyItemKey(item)}
            icon={STUDY_ITEM_ICONS[item.type]}
            label={getText(item, 'title')}
            onPress={() => openStudyItem(item)}
          />
        ))}
      </View>
    </Section>
  );
}
