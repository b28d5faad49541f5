import type { StaticScreenProps } from '@react-navigation/native';
import type { SextantReading } from '../../../../domain/celestial/correctAltitude';
import { formatCorrection, formatDegreesMinutes } from '../../../../domain/celestial/formatAngles';
import type { MeridianBearing } from '../../../../domain/celestial/meridianAltitude';
import type { Observation } from '../../../../domain/celestial/observation';
import { reduceSight, type SightReduction } from '../../../../domain/celestial/reduceSight';
import { ARCMIN_PER_DEGREE } from '../../../../domain/geodesy/angles';
import { formatCoordinate, formatPosition } from '../../../../domain/geodesy/formatPosition';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../hooks/useUnits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ObservationWorking } from '../shared/ObservationWorking';
import { HourAngleStep, TriangleStep } from '../shared/triangleSteps';
import { WorkingStep } from '../shared/WorkingStep';
import { CorrectionsStep } from './CorrectionsStep';
import { InterceptPlot } from './InterceptPlot';
import { MeridianStep, PolarisStep } from './latitudeSteps';
import { StoredSightControls } from './StoredSightControls';

type SightWorkingProps = StaticScreenProps<{
  observation: Observation;
  reading: SextantReading;
  meridianBearing: MeridianBearing | null;
  /** Absent for the worked example, which is not stored. */
  sightId?: string;
}>;

function formatLineBearings({ lineBearingDeg }: SightReduction): string {
  return `${formatBearing(lineBearingDeg, 1)} / ${formatBearing(lineBearingDeg + 180, 1)}`;
}

function InterceptStep({
  stepNumber,
  reduction,
}: {
  stepNumber: number;
  reduction: SightReduction;
}) {
  const { t } = useTranslation('sights');
  const { skyPosition, corrections, interceptNm, terminalPoint } = reduction;
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.intercept')}
      lines={[
        {
          symbol: 'Ho',
          label: t('trueAltitude'),
          value: formatDegreesMinutes(corrections.trueAltitudeDeg),
        },
        {
          symbol: 'Hc',
          label: t('calculatedAltitude'),
          value: formatDegreesMinutes(skyPosition.altitudeDeg),
        },
        {
          symbol: 'Int',
          label: t('intercept'),
          value: formatCorrection(interceptNm / ARCMIN_PER_DEGREE),
          isResult: true,
        },
        {
          symbol: 'ITP',
          label: t('terminalPoint'),
          value: formatPosition(terminalPoint).replace(' ', '\n'),
        },
        { symbol: 'LOP', label: t('lineOfPosition'), value: formatLineBearings(reduction) },
      ]}
      explanation={t('step.interceptHint')}
    />
  );
}

export function SightWorkingScreen({ route }: SightWorkingProps) {
  const { t } = useTranslation('sights');
  const distanceUnits = useUnits('distance');
  const { observation, reading, meridianBearing, sightId } = route.params;
  const reduction = reduceSight(observation, reading, meridianBearing);
  const { skyPosition, corrections, interceptNm, latDeg, warning } = reduction;
  const { azimuthDeg, decDeg, horizontalParallaxDeg } = skyPosition;
  const latitudeProps =
    latDeg === null ? null : { latDeg, decDeg, trueAltitudeDeg: corrections.trueAltitudeDeg };
  const isMeridian = meridianBearing !== null;
  const directionKey = interceptNm < 0 ? 'intercept.away' : 'intercept.towards';
  const result =
    latDeg === null
      ? {
          label: t('intercept'),
          value: distanceUnits.formatText(Math.abs(interceptNm), 1),
          detail: t(directionKey, { azimuth: formatBearing(azimuthDeg, 1) }),
        }
      : { label: t('observedLatitude'), value: formatCoordinate(latDeg, 'lat') };

  return (
    <ObservationWorking
      observation={observation}
      warning={warning}
      result={result}
      plot={
        <InterceptPlot
          body={observation.body}
          azimuthDeg={azimuthDeg}
          interceptNm={interceptNm}
          description={t('interceptDescription', { bearings: formatLineBearings(reduction) })}
        />
      }
    >
      {sightId !== undefined && <StoredSightControls sightId={sightId} />}
      <CorrectionsStep
        stepNumber={1}
        reading={reading}
        corrections={corrections}
        horizontalParallaxDeg={horizontalParallaxDeg}
      />
      {isMeridian && latitudeProps && <MeridianStep stepNumber={2} {...latitudeProps} />}
      {!isMeridian && <HourAngleStep stepNumber={2} {...{ observation, skyPosition }} />}
      {!isMeridian && <TriangleStep stepNumber={3} {...{ observation, skyPosition }} />}
      {!isMeridian && <InterceptStep stepNumber={4} reduction={reduction} />}
      {!isMeridian && latitudeProps && <PolarisStep stepNumber={5} {...latitudeProps} />}
    </ObservationWorking>
  );
}
