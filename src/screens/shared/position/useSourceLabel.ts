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

export type SourceSummary = ReturnType<typeof summarizeSource>;

/** Returns the values that a label needs. A further fix of the same receiver changes none. */
export function summarizeSource({ source, manualPosition, fix, lastGoodFix }: ResolvedPosition) {
  return {
    origin: source === 'manual' ? source : fix?.source,
    portId: manualPosition?.portId,
    isSuspect: fix?.isSuspect,
    uncertaintyM: fix?.source === 'deadReckoning' ? fix.accuracyM : 0,
    lastFixMs: fix ? undefined : lastGoodFix?.timeMs,
  } as const;
}

/** Names where a position comes from, with its age if it is not current. */
export function useSourceLabel(summary: SourceSummary): SourceLabel {
  const { origin, portId, isSuspect, uncertaintyM, lastFixMs } = summary;
  const { t } = useTranslation(['ownPosition', 'location']);
  const { getText } = useLanguage();
  const distance = useUnits('distance');
  const { formatAge } = useAgeText(!origin && lastFixMs !== undefined);

  if (origin === 'manual') {
    const port = portId && portCatalog.findById(portId);
    return port
      ? { text: getText(port, 'name'), icon: 'lighthouse', tone: 'primary' }
      : { text: t('location:typedPosition'), icon: 'map-marker', tone: 'primary' };
  }
  if (!origin) {
    const text =
      lastFixMs === undefined ? t('label.none') : t('label.lastFix', { age: formatAge(lastFixMs) });
    return { text, icon: 'crosshairs-question', tone: 'neutral' };
  }
  if (origin === 'deadReckoning') {
    const uncertainty = distance.formatText(Math.max(0.1, uncertaintyM / NAUTICAL_MILE_M), 1);
    return { text: t('label.reckoned', { uncertainty }), icon: 'math-compass', tone: 'warning' };
  }
  const text = t(`source.${origin}`);
  if (isSuspect) {
    return { text: t('label.suspect', { source: text }), icon: 'alert', tone: 'danger' };
  }
  return { text, icon: origin === 'ship' ? 'ferry' : 'crosshairs-gps', tone: 'success' };
}
