import { AppText } from '../../../../../components/common/AppText';
import { getTrialRangeNm } from '../../../../../domain/encounters/predictTrialRangeNm';
import { completeOrders } from '../../../../../domain/encounters/ship';
import { isHeadToWind } from '../../../../../domain/encounters/shipMotion';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { formatRangeNm } from '../../shared/formatReadings';
import { selectPassingNm, selectTrial, useBridgeSelector } from '../bridgeStore';
import { Reading, ReadoutCard } from './ReadoutCard';

/** The course that the helm previews, and the least range to any echo if it were ordered. */
export function TrialCard({ hasCpa, isCompact }: { hasCpa: boolean; isCompact: boolean }) {
  const { t } = useTranslation('simulator');
  const { own, stepsByEcho } = useBridgeSelector(selectTrial);
  const windFromDeg = useBridgeSelector(({ session }) => session.setup.windFromDeg);
  const passingNm = useBridgeSelector(selectPassingNm);
  const rangeNm = Math.min(...stepsByEcho.map(getTrialRangeNm));
  const rangeTone = rangeNm < passingNm ? 'danger' : 'success';
  const tone = hasCpa ? rangeTone : undefined;
  return (
    <ReadoutCard tone={tone} isDashed>
      <AppText variant="micro" weight="semibold" color={tone} isCompact>
        {t('trial', { course: formatBearing(own.orderedHeadingDeg) })}
      </AppText>
      {hasCpa && (
        <Reading
          label={t('cpa')}
          size={isCompact ? 'small' : 'large'}
          tone={tone}
          selectText={() => formatRangeNm(rangeNm)}
        />
      )}
      {isHeadToWind(completeOrders(own), windFromDeg) && (
        <AppText variant="micro" color="warning" isCompact>
          {t('headToWind')}
        </AppText>
      )}
    </ReadoutCard>
  );
}
