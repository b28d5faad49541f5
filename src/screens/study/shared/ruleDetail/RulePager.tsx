import { View } from 'react-native';
import { ruleHeadingCatalog } from '../../../../catalog/rules';
import { Button } from '../../../../components/common/Button';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';

const INDEX_OFFSETS = [
  ['previous', -1],
  ['next', 1],
] as const;

interface RulePagerProps {
  ruleId: string;
  onSelect(ruleId: string): void;
}

export function RulePager({ ruleId, onSelect }: RulePagerProps) {
  const { t } = useTranslation('rules');
  const rules = ruleHeadingCatalog.listAll();
  const index = rules.findIndex(rule => rule.id === ruleId);
  return (
    <View style={layout.tightRow}>
      {INDEX_OFFSETS.map(([direction, offset]) => {
        const target = rules[index + offset];
        return (
          <Button
            key={direction}
            variant="outline"
            label={t(direction)}
            isDisabled={!target}
            onPress={() => target && onSelect(target.id)}
            style={layout.fill}
          />
        );
      })}
    </View>
  );
}
