import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { getMasteryStatus } from '../../../domain/progress/mastery';
import { createCustomConfig } from '../../../domain/quiz/quiz';
import type { RuleHeading } from '../../../domain/rules/rule';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectRuleMasteries } from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { PartBar } from './PartBar';
import { RuleRow } from './RuleRow';
import { usePartScroll } from './usePartScroll';

/** With a row's share of the headings and of the frame. */
const ROW_HEIGHT = 85;

function isSameSection(rule: RuleHeading, other: RuleHeading | undefined): boolean {
  return rule.part === other?.part && rule.section === other.section;
}

/** Every rule and annex with its mastery, under a bar of the parts. */
export function RuleIndex() {
  const { t } = useTranslation(['rules', 'study']);
  const startQuiz = useStartQuiz();
  const navigation = useAppNavigation();
  const readRuleIds = useActiveSelector(state => state.readRuleIds);
  const masteries = useActiveSelector(selectRuleMasteries);
  const { scrollRef, scrollProps, currentPart, selectPart, setPartTop } = usePartScroll();
  const rules = ruleHeadingCatalog.listAll();
  return (
    <Screen
      title={t('study:topic.RuleList')}
      isScrollable={false}
      headerContent={<PartBar currentPart={currentPart} onSelect={selectPart} />}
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
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        contentContainerStyle={[layout.contentWidth, styles.list]}
      >
        <BlockList initialIndex={0} blockHeight={ROW_HEIGHT}>
          {masteries.map(({ rule, ...mastery }, index) => {
            const previousRule = rules[index - 1];
            const isFirst = !isSameSection(rule, previousRule);
            const startsPart = rule.part !== previousRule?.part;
            return (
              <Fragment key={rule.id}>
                {isFirst && (
                  <View
                    onLayout={
                      startsPart
                        ? event => setPartTop(rule.part, event.nativeEvent.layout.y)
                        : undefined
                    }
                    style={styles.headings}
                  >
                    {startsPart && (
                      <AppText role="heading" variant="subheading">
                        {t(`part.${rule.part}`)}
                      </AppText>
                    )}
                    {rule.section && (
                      <AppText variant="caption" color="muted">
                        {t(`section.${rule.section}`)}
                      </AppText>
                    )}
                  </View>
                )}
                <RuleRow
                  rule={rule}
                  fraction={mastery.fraction}
                  status={getMasteryStatus(mastery)}
                  isRead={readRuleIds.includes(rule.id)}
                  isFirst={isFirst}
                  isLast={!isSameSection(rule, rules[index + 1])}
                />
              </Fragment>
            );
          })}
        </BlockList>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  headings: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
