import { AppText } from '../../../components/common/AppText';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { countUsedSatellites, type Satellite } from '../../../domain/satellites/satellite';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLocationSelector } from '../../../hooks/useLocation';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { OwnSourcePill } from '../../shared/position/PositionSourcePill';
import { ScopeCaption, ScopeFigures, ScopePicture, type PlotFrame } from '../shared/ScopePicture';
import { useAccuracyFigure } from '../shared/useAccuracyFigure';
import { useReceivedSky } from './ReceivedSatellitesProvider';
import { SkyPlot } from './SkyPlot';

interface SkyProps {
  isPredicted: boolean;
  predictedSatellites: Satellite[] | null;
}

interface CountFiguresProps {
  isPredicted: boolean;
  inViewCount: number;
  usedCount: number;
}

/** The counts and the accuracy are the phone's, whichever source gives the position. */
function CountFigures(props: CountFiguresProps) {
  const { isPredicted, inViewCount, usedCount } = props;
  const { t } = useTranslation('satellites');
  const accuracyFigure = useAccuracyFigure(useLocationSelector(({ fix }) => fix?.accuracyM));
  const formatCount = (count: number) => (inViewCount > 0 ? String(count) : UNKNOWN_VALUE);
  const countFigures = isPredicted
    ? [{ label: t('predictedInView'), value: formatCount(inViewCount) }]
    : [
        { label: t('inView'), value: formatCount(inViewCount) },
        { label: t('usedInFix'), value: formatCount(usedCount) },
      ];
  return <ScopeFigures figures={[...countFigures, accuracyFigure]} />;
}

function useShownSatellites({ predictedSatellites }: SkyProps): Satellite[] {
  const receivedSatellites = useReceivedSky();
  return predictedSatellites ?? receivedSatellites;
}

function ScanFigures(props: SkyProps) {
  const satellites = useShownSatellites(props);
  return (
    <CountFigures
      isPredicted={props.isPredicted}
      inViewCount={satellites.length}
      usedCount={countUsedSatellites(satellites)}
    />
  );
}

function ScanPlot(props: SkyProps & PlotFrame) {
  return (
    <SkyPlot
      satellites={useShownSatellites(props)}
      size={props.size}
      minFontSize={props.minFontSize}
    />
  );
}

function PositionText() {
  const text = useOwnPositionSelector(({ position, lastGoodFix }) => {
    const knownPosition = position ?? lastGoodFix;
    return knownPosition && formatPosition(knownPosition);
  });
  return (
    <AppText variant="caption" color="muted" isCompact>
      {text}
    </AppText>
  );
}

export function ScanPicture({ area, ...skyProps }: SkyProps & { area: PictureArea }) {
  return (
    <ScopePicture
      area={area}
      readings={
        <>
          <ScanFigures {...skyProps} />
          <ScopeCaption>
            <PositionText />
            <OwnSourcePill />
          </ScopeCaption>
        </>
      }
      renderPlot={frame => <ScanPlot {...skyProps} {...frame} />}
    />
  );
}
