import { formatClockTime } from '../../../domain/clockZone';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { getInterferenceKind } from '../../../domain/interference/evidence';
import {
  getMeasuredEndMs,
  type InterferenceEntry,
} from '../../../domain/interference/interferenceLog';
import { useTranslation } from '../../../i18n/useTranslation';
import { useEvidenceText } from '../../shared/position/useEvidenceText';

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns a function that writes the log as a report, oldest entry first. */
export function useLogText() {
  const { t } = useTranslation('interference');
  const describeEvidence = useEvidenceText();

  function formatEntry(entry: InterferenceEntry): string {
    const { evidence, startMs, position } = entry;
    const endMs = getMeasuredEndMs(entry);
    return [
      (endMs === null ? [startMs] : [startMs, endMs]).map(formatTimestamp).join(' – '),
      t(`${getInterferenceKind(evidence)}.title`),
      describeEvidence(evidence, timeMs => formatClockTime(timeMs, 0, 'minutes')),
      ...(position ? [t('log.position', { position: formatPosition(position, 3) })] : []),
    ].join('\n');
  }

  return (log: readonly InterferenceEntry[]) =>
    [t('log.heading'), ...log.map(formatEntry).reverse()].join('\n\n');
}
