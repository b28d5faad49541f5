import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { getItemAt } from '../../../domain/arrays';
import { getRuleKind } from '../../../domain/rules/rule';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { layout } from '../../../styles/layout';

interface RuleFooterProps {
  ruleId: string;
  onSelectRule(ruleId: string): void;
}

export function RuleFooter({ ruleId, onSelectRule }: RuleFooterProps) {
  const { t } = useTranslation('rules');
  const startQuiz = useStartQuiz();
  const rules = ruleHeadingCatalog.listAll();
  const index = rules.findIndex(rule => rule.id === ruleId);
  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="chevron-left"
        background="tint"
        label={t('previous')}
        isDisabled={index === 0}
        onPress={() => onSelectRule(getItemAt(rules, index - 1).id)}
      />
      <Button
        label={t(`quizMe.${getRuleKind(ruleId)}`)}
        onPress={() => startQuiz({ mode: 'rule', ruleId })}
        style={layout.fill}
      />
      <IconButton
        icon="chevron-right"
        background="tint"
        label={t('next')}
        isDisabled={index === rules.length - 1}
        onPress={() => onSelectRule(getItemAt(rules, index + 1).id)}
      />
    </View>
  );
}
