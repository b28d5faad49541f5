import { portCatalog } from '../../../catalog/ports';
import type { IconName } from '../../../components/common/Icon';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { NAUTICAL_MILE_M } from '../../../domain/units/convertUnits';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../styles/colors';
import { useAgeText } from './useAgeText';

export interface SourceLabel {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** Names where a position comes from, with its age if it is not current. */
export function useSourceLabel(resolvedPosition: ResolvedPosition): SourceLabel {
  const { source, manualPosition, fix, lastGoodFix } = resolvedPosition;
  const { t } = useTranslation(['ownPosition', 'location']);
  const { getText } = useLanguage();
  const distance = useUnits('distance');
  const { formatAge } = useAgeText(source === 'gps' && !fix && lastGoodFix !== null);

  if (source === 'manual') {
    const port = manualPosition?.portId && portCatalog.findById(manualPosition.portId);
    return port
      ? { text: getText(port, 'name'), icon: 'lighthouse', tone: 'primary' }
      : { text: t('location:typedPosition'), icon: 'map-marker', tone: 'primary' };
  }
  if (!fix) {
    const text = lastGoodFix
      ? t('label.lastFix', { age: formatAge(lastGoodFix.timeMs) })
      : t('label.none');
    return { text, icon: 'crosshairs-question', tone: 'neutral' };
  }
  if (fix.source === 'deadReckoning') {
    const uncertainty = distance.formatText(Math.max(0.1, fix.accuracyM / NAUTICAL_MILE_M), 1);
    return { text: t('label.reckoned', { uncertainty }), icon: 'math-compass', tone: 'warning' };
  }
  const text = t(`source.${fix.source}`);
  if (fix.isSuspect) {
    return { text: t('label.suspect', { source: text }), icon: 'alert', tone: 'danger' };
  }
  return { text, icon: fix.source === 'ship' ? 'ferry' : 'crosshairs-gps', tone: 'success' };
}
