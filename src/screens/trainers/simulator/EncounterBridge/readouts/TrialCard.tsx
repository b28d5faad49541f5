import { AppText } from '../../../../../components/common/AppText';
import { predictTrialRangeNm } from '../../../../../domain/encounters/predictTrialRangeNm';
import { applyCommand, completeOrders } from '../../../../../domain/encounters/ship';
import { isHeadToWind } from '../../../../../domain/encounters/shipMotion';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { formatRangeNm } from '../../shared/formatReadings';
import { selectPassingNm, useBridgeSelector } from '../bridgeStore';
import { Reading, ReadoutCard } from './ReadoutCard';

/** The course that the helm previews, and the least range to any echo if it were ordered. */
export function TrialCard({ hasCpa, isCompact }: { hasCpa: boolean; isCompact: boolean }) {
  const { t } = useTranslation('simulator');
  const frame = useBridgeSelector(state => state.frame);
  const { trialTurnDeg, setup } = useBridgeSelector(state => state.session);
  const passingNm = useBridgeSelector(selectPassingNm);
  const own = applyCommand(frame.own, { turnDeg: trialTurnDeg });
  const echoes = frame.targets.filter(target => !target.record.isHiddenFromRadar);
  const rangeNm = predictTrialRangeNm(own, echoes, setup.windFromDeg);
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
      {isHeadToWind(completeOrders(own), setup.windFromDeg) && (
        <AppText variant="micro" color="warning" isCompact>
          {t('headToWind')}
        </AppText>
      )}
    </ReadoutCard>
  );
}
