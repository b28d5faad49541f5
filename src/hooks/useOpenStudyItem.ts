import type { StudyItemRef } from '../domain/studyItem';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens an item's screen, at `anchor` if one is given. */
export function useOpenStudyItem(): (item: StudyItemRef, anchor?: string) => void {
  const navigation = useAppNavigation();
  return ({ type, id }, anchor) => {
    switch (type) {
      case 'rule':
        return navigation.push('RuleDetail', { ruleId: id, label: anchor });
      case 'term':
        return navigation.push('Glossary', { termId: id });
    }
  };
}
