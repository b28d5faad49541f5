import type { TFunction } from 'i18next';
import type { Finding } from '../../../../domain/encounters/grading/finding';
import { formatRangeNm } from '../shared/formatReadings';

export function describeFinding(t: TFunction<'debrief'>, { kind, rangeNm }: Finding): string {
  return t(`finding.${kind}`, { range: rangeNm === undefined ? '' : formatRangeNm(rangeNm) });
}
