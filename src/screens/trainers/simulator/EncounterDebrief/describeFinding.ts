import type { TFunction } from 'i18next';
import { formatRangeNm } from '../../../../components/encounters/formatReadings';
import type { Finding } from '../../../../domain/encounters/grading/finding';

export function describeFinding(t: TFunction<'debrief'>, { kind, rangeNm }: Finding): string {
  return t(`finding.${kind}`, { range: rangeNm === undefined ? '' : formatRangeNm(rangeNm) });
}
