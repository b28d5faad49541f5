import { useTranslation } from 'react-i18next';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { groupItems } from '../../../domain/arrays';
import { createCustomConfig } from '../../../domain/quiz/quiz';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useAppSelector } from '../../../hooks/useStore';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { RuleGroup } from './RuleGroup';

export function RuleListScreen() {
  const { t } = useTranslation(['rules', 'study']);
  const startQuiz = useStartQuiz();
  const navigation = useAppNavigation();
  const readRuleIds = useAppSelector(state => state.readRuleIds);
  const rules = ruleHeadingCatalog.listAll();
  return (
    <Screen
      title={t('study:topic.RuleList')}
      subtitle={t('readCount', { readCount: readRuleIds.length, totalCount: rules.length })}
      actions={
        <>
          <QuizMeButton
            onPress={() =>
              startQuiz(
                createCustomConfig({ topics: rules.map(({ id }) => ({ kind: 'rule', id })) }),
              )
            }
          />
          <RoundButton
            icon="magnify"
            variant="header"
            label={t('study:search')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    >
      {[...groupItems(rules, rule => rule.part)].map(([part, partRules]) => (
        <Section key={part} title={t(`part.${part}`)}>
          {[...groupItems(partRules, rule => rule.section)].map(([section, sectionRules]) => (
            <RuleGroup
              key={section ?? part}
              title={section && t(`section.${section}`)}
              rules={sectionRules}
              readRuleIds={readRuleIds}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
