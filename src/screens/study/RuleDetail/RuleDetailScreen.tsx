import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { markRuleRead } from '../../../store/study/readRulesSlice';
import { RuleDetailView } from '../shared/ruleDetail/RuleDetailView';
import type { RuleDetailParams } from '../shared/ruleDetail/ruleLocation';

export function RuleDetailScreen({ route: { params } }: StaticScreenProps<RuleDetailParams>) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    dispatch(markRuleRead(params.ruleId));
  }, [dispatch, params.ruleId]);

  return (
    <RuleDetailView
      params={params}
      onSelectRule={ruleId => navigation.setParams({ ruleId, label: undefined, search: undefined })}
    />
  );
}
