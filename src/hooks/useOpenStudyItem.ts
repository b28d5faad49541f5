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
      case 'vessel':
        return navigation.push('VesselLights', { vesselId: id });
      case 'shape':
        return navigation.push('ShapeDetail', { shapeId: id });
      case 'signal':
        return navigation.push('SoundDetail', { signalId: id });
      case 'buoy':
        return navigation.push('BuoyDetail', { buoyId: id });
      case 'flag':
        return navigation.push('FlagDetail', { flagId: id });
      case 'distress':
        return navigation.push('DistressSignals', { signalId: id });
      case 'chapter':
        return navigation.push('ChapterReader', { chapterId: id, anchor });
    }
  };
}
