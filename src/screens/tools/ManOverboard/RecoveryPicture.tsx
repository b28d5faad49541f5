import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { normalizeSignedAngle } from '../../../domain/geodesy/angles';
import { computeRhumbLine } from '../../../domain/geodesy/rhumbLine';
import { hasSourceChanged, type Incident } from '../../../domain/manOverboard/incident';
import { formatBearing, formatCountdown } from '../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../domain/time';
import { NAUTICAL_MILE_M } from '../../../domain/units/convertUnits';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useNowMs } from '../../../hooks/useNowMs';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useShipData } from '../../../hooks/useShipData';
import { useUnits } from '../../../hooks/useUnits';
import { createUnitFormatter } from '../../../i18n/formatMeasure';
import { useLanguage } from '../../../i18n/useLanguage';
import { PositionSourcePill } from '../../shared/position/PositionSourcePill';
import { ScopeCaption, ScopeFigures, ScopePicture } from '../shared/ScopePicture';
import { RecoveryPlot } from './RecoveryPlot';

interface RecoveryPictureProps {
  area: PictureArea;
  incident: Incident;
}

/** Below one nautical mile, a range is in metres or feet. */
function useRangeParts(rangeNm: number | null) {
  const { language } = useLanguage();
  const distance = useUnits('distance');
  const length = createUnitFormatter('depth', useLengthUnit().unit, language);
  return rangeNm !== null && rangeNm < 1
    ? length.formatParts(rangeNm * NAUTICAL_MILE_M, 0)
    : distance.formatParts(rangeNm, 1);
}

/** The way back to the mark, advanced every second. */
export function RecoveryPicture({ area, incident: { timeMs, mark } }: RecoveryPictureProps) {
  const { t } = useTranslation('manOverboard');
  const nowMs = useNowMs(SECOND_MS);
  const ownPosition = useOwnPosition();
  const { fix } = ownPosition;
  const headingDeg = useShipData(snapshot => snapshot.headingDeg) ?? fix?.cogDeg ?? null;
  const line = fix && mark && computeRhumbLine(fix, mark);
  const bearingDeg = line?.courseDeg ?? null;
  const figures = [
    { label: t('bearing'), value: formatBearing(bearingDeg) },
    { label: t('range'), ...useRangeParts(line?.distanceNm ?? null) },
    { label: t('elapsed'), value: formatCountdown(nowMs - timeMs) },
  ];

  /** Worded as a relative bearing, so that it is not read as a helm order. */
  function describeSide(): string {
    if (bearingDeg === null || headingDeg === null) return '';
    const angleDeg = Math.round(normalizeSignedAngle(bearingDeg - headingDeg));
    if (angleDeg === 0) return t('side.ahead');
    if (Math.abs(angleDeg) === 180) return t('side.astern');
    return t(angleDeg < 0 ? 'side.port' : 'side.starboard', { angle: `${Math.abs(angleDeg)}°` });
  }

  function describeWarning(): string | null {
    if (!fix || !mark) return null;
    if (fix.source === 'deadReckoning') return t('reckoned');
    return hasSourceChanged(mark, fix) ? t('sourceChanged') : null;
  }

  const warning = describeWarning();
  return (
    <ScopePicture
      area={area}
      readings={
        <>
          <ScopeFigures figures={figures} />
          <ScopeCaption>
            <AppText variant="subheading" color="danger" isCompact>
              {describeSide()}
            </AppText>
            <PositionSourcePill {...ownPosition} source="gps" />
          </ScopeCaption>
          {warning !== null && (
            <AppText variant="caption" color="warning" isCompact>
              {warning}
            </AppText>
          )}
        </>
      }
    >
      <RecoveryPlot line={line} headingDeg={headingDeg} />
    </ScopePicture>
  );
}
