import { SEARCHABLE_TOOLS } from '../catalog/tools';
import { addQueryToAnchor } from '../domain/books/chapterAnchor';
import { findMatchedPhrase } from '../domain/search/createExcerpt';
import type { SearchMatch } from '../domain/search/searchMatch';
import type { StudyItemRef } from '../domain/studyItem';
import { useAppNavigation } from './useAppNavigation';

type OpenStudyItem = (item: StudyItemRef, anchor?: string, match?: SearchMatch) => void;

/** Returns a function that opens an item's screen, at `anchor` and showing `match` if given. */
export function useOpenStudyItem(): OpenStudyItem {
  const navigation = useAppNavigation();
  return ({ type, id }, anchor, match) => {
    switch (type) {
      case 'rule':
        return navigation.push('RuleDetail', {
          ruleId: id,
          label: anchor,
          search: match?.isTitleMatch ? undefined : match,
        });
      case 'term':
        return navigation.push('Glossary', { termId: id, match });
      case 'vessel':
        return navigation.push('VesselLights', { vesselId: id, match });
      case 'shape':
        return navigation.push('ShapeDetail', { shapeId: id, match });
      case 'signal':
        return navigation.push('SoundDetail', { signalId: id, match });
      case 'buoy':
        return navigation.push('BuoyDetail', { buoyId: id, match });
      case 'flag':
        return navigation.push('FlagDetail', { flagId: id, match });
      case 'distress':
        return navigation.push('DistressSignals', { signalId: id, match });
      case 'lifeSaving':
        return navigation.push('LifeSavingSignals', { signalId: id, match });
      case 'chapter':
        return navigation.push('ChapterReader', {
          chapterId: id,
          anchor:
            anchor && match
              ? addQueryToAnchor(anchor, findMatchedPhrase(match.text, match.query)?.text ?? '')
              : anchor,
          searchLanguage: match?.language,
        });
      case 'tool': {
        const tool = SEARCHABLE_TOOLS.find(candidate => candidate.id === id);
        return (
          tool && navigation.navigate('ToolsTab', { screen: tool.id, initial: false, pop: true })
        );
      }
    }
  };
}
