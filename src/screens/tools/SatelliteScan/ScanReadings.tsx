import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { countUsedSatellites, type Satellite } from '../../../domain/satellites/satellite';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLocation } from '../../../hooks/useLocation';
import { PositionSourcePill } from '../../shared/position/PositionSourcePill';
import { ScopeCaption, ScopeFigures } from '../shared/ScopePicture';
import { useAccuracyFigure } from '../shared/useAccuracyFigure';

interface ScanReadingsProps {
  ownPosition: ResolvedPosition;
  satellites: readonly Satellite[];
  isPredicted: boolean;
}

/** The counts and the accuracy are the phone's, whichever source gives the position. */
export function ScanReadings({ ownPosition, satellites, isPredicted }: ScanReadingsProps) {
  const { t } = useTranslation('satellites');
  const position = ownPosition.position ?? ownPosition.lastGoodFix;
  const accuracyFigure = useAccuracyFigure(useLocation().fix);
  const formatCount = (satelliteCount: number) =>
    satellites.length > 0 ? String(satelliteCount) : UNKNOWN_VALUE;
  const countFigures = isPredicted
    ? [{ label: t('predictedInView'), value: formatCount(satellites.length) }]
    : [
        { label: t('inView'), value: formatCount(satellites.length) },
        { label: t('usedInFix'), value: formatCount(countUsedSatellites(satellites)) },
      ];
  return (
    <>
      <ScopeFigures figures={[...countFigures, accuracyFigure]} />
      <ScopeCaption>
        <AppText variant="caption" color="muted" isCompact>
          {position && formatPosition(position)}
        </AppText>
        <PositionSourcePill {...ownPosition} />
      </ScopeCaption>
    </>
  );
}
