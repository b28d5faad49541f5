import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SextantReading } from '../../../../domain/celestial/correctAltitude';
import {
  ARCMIN_PER_DEGREE,
  formatCorrection,
  formatDegreesMinutes,
} from '../../../../domain/celestial/formatAngles';
import type { Observation } from '../../../../domain/celestial/observation';
import { reduceSight } from '../../../../domain/celestial/reduceSight';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../hooks/useUnits';
import { ObservationWorking } from '../shared/ObservationWorking';
import { HourAngleStep, TriangleStep } from '../shared/triangleSteps';
import { WorkingStep } from '../shared/WorkingStep';
import { CorrectionsStep } from './CorrectionsStep';
import { InterceptPlot } from './InterceptPlot';

type SightWorkingProps = StaticScreenProps<{ observation: Observation; reading: SextantReading }>;

export function SightWorkingScreen({ route }: SightWorkingProps) {
  const { t } = useTranslation('sights');
  const distanceUnits = useUnits('distance');
  const { observation, reading } = route.params;
  const { skyPosition, corrections, interceptNm, terminalPoint, lineBearingDeg, warning } =
    reduceSight(observation, reading);
  const { altitudeDeg, azimuthDeg, horizontalParallaxDeg } = skyPosition;
  const bearings = `${formatBearing(lineBearingDeg, 1)} / ${formatBearing(lineBearingDeg + 180, 1)}`;
  const directionKey = interceptNm < 0 ? 'intercept.away' : 'intercept.towards';

  return (
    <ObservationWorking
      observation={observation}
      warning={warning}
      result={{
        label: t('intercept'),
        value: distanceUnits.formatText(Math.abs(interceptNm), 1),
        detail: t(directionKey, { azimuth: formatBearing(azimuthDeg, 1) }),
      }}
      plot={
        <InterceptPlot
          body={observation.body}
          azimuthDeg={azimuthDeg}
          interceptNm={interceptNm}
          description={t('interceptDescription', { bearings })}
        />
      }
    >
      <CorrectionsStep
        stepNumber={1}
        reading={reading}
        corrections={corrections}
        horizontalParallaxDeg={horizontalParallaxDeg}
      />
      <HourAngleStep stepNumber={2} observation={observation} skyPosition={skyPosition} />
      <TriangleStep stepNumber={3} observation={observation} skyPosition={skyPosition} />
      <WorkingStep
        stepNumber={4}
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
            value: formatDegreesMinutes(altitudeDeg),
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
          { symbol: 'LOP', label: t('lineOfPosition'), value: bearings },
        ]}
        explanation={t('step.interceptHint')}
      />
    </ObservationWorking>
  );
}
