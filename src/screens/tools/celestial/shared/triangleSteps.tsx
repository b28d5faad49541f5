import type { SkyPosition } from '../../../../domain/celestial/computeSkyPosition';
import {
  formatDegrees,
  formatDegreesMinutes,
  formatHourAngle,
} from '../../../../domain/celestial/formatAngles';
import type { Observation } from '../../../../domain/celestial/observation';
import { normalizeSignedAngle, toRadians } from '../../../../domain/geodesy/angles';
import { formatCoordinate } from '../../../../domain/geodesy/formatPosition';
import { formatBearing, formatDecimal } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { WorkingStep } from './WorkingStep';

function listTriangleFormulas({ altitudeDeg, azimuthDeg }: SkyPosition): string[] {
  return [
    'sin Hc = sin L sin D + cos L cos D cos LHA',
    `sin Hc = ${formatDecimal(Math.sin(toRadians(altitudeDeg)), 5)}`,
    'cos Z = (sin D − sin L sin Hc) / (cos L cos Hc)',
    `cos Z = ${formatDecimal(Math.cos(toRadians(azimuthDeg)), 5)}`,
  ];
}

interface StepProps {
  stepNumber: number;
  observation: Observation;
  skyPosition: SkyPosition;
}

export function HourAngleStep({ stepNumber, observation, skyPosition }: StepProps) {
  const { t } = useTranslation('sights');
  const { ghaDeg, shaDeg, lhaDeg } = skyPosition;
  const isStar = typeof observation.body !== 'string';
  const starLines = [
    { symbol: 'Aries', label: t('ariesGha'), value: formatHourAngle(ghaDeg - shaDeg) },
    { symbol: 'SHA', label: t('sha'), value: formatHourAngle(shaDeg) },
  ];
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.hourAngle')}
      lines={[
        ...(isStar ? starLines : []),
        { symbol: 'GHA', label: t('gha'), value: formatHourAngle(ghaDeg), isResult: isStar },
        {
          symbol: 'Long',
          label: t('longitude'),
          value: formatCoordinate(observation.position.lon, 'lon'),
        },
        { symbol: 'LHA', label: t('lha'), value: formatHourAngle(lhaDeg), isResult: true },
      ]}
      explanation={t('step.hourAngleHint')}
    />
  );
}

export function TriangleStep({ stepNumber, observation, skyPosition }: StepProps) {
  const { t } = useTranslation('sights');
  const { decDeg, lhaDeg, altitudeDeg, azimuthDeg } = skyPosition;
  const azimuthAngleDeg = Math.abs(normalizeSignedAngle(azimuthDeg));
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.triangle')}
      formulas={listTriangleFormulas(skyPosition)}
      lines={[
        {
          symbol: 'L',
          label: t('latitude'),
          value: formatCoordinate(observation.position.lat, 'lat'),
        },
        { symbol: 'D', label: t('declination'), value: formatCoordinate(decDeg, 'lat') },
        { symbol: 'LHA', label: t('lha'), value: formatHourAngle(lhaDeg) },
        {
          symbol: 'Hc',
          label: t('calculatedAltitude'),
          value: formatDegreesMinutes(altitudeDeg),
          isResult: true,
        },
        { symbol: 'Z', label: t('azimuthAngle'), value: formatDegrees(azimuthAngleDeg) },
        { symbol: 'Zn', label: t('azimuth'), value: formatBearing(azimuthDeg, 1), isResult: true },
      ]}
      explanation={t(lhaDeg > 180 ? 'step.triangleEastHint' : 'step.triangleWestHint')}
    />
  );
}
