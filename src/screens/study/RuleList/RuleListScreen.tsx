import { useState } from 'react';
import { ListDetailLayout } from '../../../components/frame/ListDetailLayout';
import { useAppDispatch } from '../../../hooks/useStore';
import { markRuleRead } from '../../../store/study/readRulesSlice';
import { RuleDetailView } from '../shared/ruleDetail/RuleDetailView';
import { RuleIndex } from './RuleIndex';

const FIRST_RULE_ID = 'rule-1';

export function RuleListScreen() {
  const dispatch = useAppDispatch();
  const [selectedId, setSelectedId] = useState(FIRST_RULE_ID);

  /** The initial selection is not the user's, so it does not count as read. */
  function selectRule(ruleId: string) {
    setSelectedId(ruleId);
    dispatch(markRuleRead(ruleId));
  }

  return (
    <ListDetailLayout
      selectedId={selectedId}
      onSelect={selectRule}
      renderDetail={() => (
        <RuleDetailView params={{ ruleId: selectedId }} onSelectRule={selectRule} />
      )}
    >
      <RuleIndex />
    </ListDetailLayout>
  );
}
