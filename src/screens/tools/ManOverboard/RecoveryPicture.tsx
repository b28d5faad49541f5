import { lruMemoize } from '@reduxjs/toolkit';
import { AppText } from '../../../components/common/AppText';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { normalizeSignedAngle } from '../../../domain/geodesy/angles';
import { computeRhumbLine } from '../../../domain/geodesy/rhumbLine';
import { hasSourceChanged, type Incident } from '../../../domain/manOverboard/incident';
import { formatBearing, formatCountdown } from '../../../domain/text/formatNumbers';
import { NAUTICAL_MILE_M } from '../../../domain/units/convertUnits';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useShipData } from '../../../hooks/useShipData';
import { useUnits } from '../../../hooks/useUnits';
import { createUnitFormatter } from '../../../i18n/formatMeasure';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { OwnSourcePill } from '../../shared/position/PositionSourcePill';
import { ScopeCaption, ScopeFigures, ScopePicture } from '../shared/ScopePicture';
import { RecoveryGrid, RecoveryMarks } from './RecoveryPlot';
import { useElapsedMs } from './useElapsedMs';

interface RecoveryPictureProps {
  area: PictureArea;
  incident: Incident;
}

type MarkProps = Pick<Incident, 'mark'>;

/** The figures, the caption and the plot share the result. */
const getRhumbLine = lruMemoize(computeRhumbLine);

/** Returns null if own position or `mark` is unknown. */
function useLineToMark(mark: Incident['mark']) {
  return useOwnPositionSelector(({ fix }) => fix && mark && getRhumbLine(fix, mark));
}

function useHeadingDeg(): number | null {
  const cogDeg = useOwnPositionSelector(({ fix }) => fix?.cogDeg ?? null);
  return useShipData(snapshot => snapshot.headingDeg) ?? cogDeg;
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

function RecoveryFigures({ timeMs, mark }: Incident) {
  const { t } = useTranslation('manOverboard');
  const elapsedMs = useElapsedMs(timeMs);
  const line = useLineToMark(mark);
  const figures = [
    { label: t('bearing'), value: formatBearing(line?.courseDeg ?? null) },
    { label: t('range'), ...useRangeParts(line?.distanceNm ?? null) },
    { label: t('elapsed'), value: formatCountdown(elapsedMs) },
  ];
  return <ScopeFigures figures={figures} />;
}

function MarkSide({ mark }: MarkProps) {
  const { t } = useTranslation('manOverboard');
  const bearingDeg = useLineToMark(mark)?.courseDeg ?? null;
  const headingDeg = useHeadingDeg();

  /** Worded as a relative bearing, so that it is not read as a helm order. */
  function describeSide(): string {
    if (bearingDeg === null || headingDeg === null) return '';
    const angleDeg = Math.round(normalizeSignedAngle(bearingDeg - headingDeg));
    if (angleDeg === 0) return t('side.ahead');
    if (Math.abs(angleDeg) === 180) return t('side.astern');
    return t(angleDeg < 0 ? 'side.port' : 'side.starboard', { angle: `${Math.abs(angleDeg)}°` });
  }

  return (
    <AppText variant="subheading" color="danger" isCompact>
      {describeSide()}
    </AppText>
  );
}

function SourceWarning({ mark }: MarkProps) {
  const { t } = useTranslation('manOverboard');
  const messageKey = useOwnPositionSelector(({ fix }) => {
    if (!fix || !mark) return null;
    if (fix.source === 'deadReckoning') return 'reckoned';
    return hasSourceChanged(mark, fix) ? 'sourceChanged' : null;
  });
  if (!messageKey) return null;
  return (
    <AppText variant="caption" color="warning" isCompact>
      {t(messageKey)}
    </AppText>
  );
}

function LiveMarks({ mark, size }: MarkProps & { size: number }) {
  return <RecoveryMarks line={useLineToMark(mark)} headingDeg={useHeadingDeg()} size={size} />;
}

/** The way back to the mark, advanced every second. */
export function RecoveryPicture({ area, incident }: RecoveryPictureProps) {
  const { mark } = incident;
  return (
    <ScopePicture
      area={area}
      readings={
        <>
          <RecoveryFigures {...incident} />
          <ScopeCaption>
            <MarkSide mark={mark} />
            <OwnSourcePill source="gps" />
          </ScopeCaption>
          <SourceWarning mark={mark} />
        </>
      }
      renderPlot={({ size, minFontSize }) => (
        <>
          <RecoveryGrid minFontSize={minFontSize} />
          <LiveMarks mark={mark} size={size} />
        </>
      )}
    />
  );
}
