import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { JUMP_WARNING_DURATION_MS, type PositionJump } from '../../../domain/location/positionJump';
import { SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { PositionChooser } from '../../shared/position/PositionChooser';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function JumpNotice({ timeMs, distanceNm }: PositionJump) {
  const { t } = useTranslation('satellites');
  const { language } = useLanguage();
  const distance = useUnits('distance').formatText(distanceNm, 1);
  if (useNowMs(UPDATE_INTERVAL_MS) - timeMs > JUMP_WARNING_DURATION_MS) return null;
  return (
    <Notice
      tone="danger"
      title={t('jump.title')}
      message={t('jump.message', { distance, time: formatDate(timeMs, 'time', language) })}
    />
  );
}

/** Warns of a missing or unreliable fix, and takes a position by hand if location is unavailable. */
export function OwnPositionStatus(ownPosition: ResolvedPosition) {
  const { status, lastJump } = ownPosition.location;
  if (isLocationUnavailable(status)) return <PositionChooser {...ownPosition} />;
  return (
    <>
      {lastJump && <JumpNotice {...lastJump} />}
      <LocationNotice status={status} />
    </>
  );
}
