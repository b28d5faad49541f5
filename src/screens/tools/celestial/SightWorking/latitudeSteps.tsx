import { formatCorrection, formatDegreesMinutes } from '../../../../domain/celestial/formatAngles';
import { formatCoordinate } from '../../../../domain/geodesy/formatPosition';
import { useTranslation } from '../../../../i18n/useTranslation';
import { WorkingStep } from '../shared/WorkingStep';

interface LatitudeStepProps {
  stepNumber: number;
  trueAltitudeDeg: number;
  decDeg: number;
  latDeg: number;
}

export function MeridianStep({ stepNumber, trueAltitudeDeg, decDeg, latDeg }: LatitudeStepProps) {
  const { t } = useTranslation('sights');
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.latitude')}
      formulas={['ZD = 90° − Ho']}
      lines={[
        { symbol: 'Ho', label: t('trueAltitude'), value: formatDegreesMinutes(trueAltitudeDeg) },
        {
          symbol: 'ZD',
          label: t('zenithDistance'),
          value: formatCoordinate(latDeg - decDeg, 'lat'),
        },
        { symbol: 'Dec', label: t('declination'), value: formatCoordinate(decDeg, 'lat') },
        {
          symbol: 'Lat',
          label: t('observedLatitude'),
          value: formatCoordinate(latDeg, 'lat'),
          isResult: true,
        },
      ]}
      explanation={t('step.meridianHint')}
    />
  );
}

export function PolarisStep({ stepNumber, trueAltitudeDeg, decDeg, latDeg }: LatitudeStepProps) {
  const { t } = useTranslation('sights');
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.latitude')}
      formulas={[`Lat ≈ Ho − p cos LHA; p = ${formatDegreesMinutes(90 - decDeg)}`]}
      lines={[
        { symbol: 'Ho', label: t('trueAltitude'), value: formatDegreesMinutes(trueAltitudeDeg) },
        {
          symbol: 'Corr',
          label: t('polarisCorrection'),
          value: formatCorrection(latDeg - trueAltitudeDeg),
        },
        {
          symbol: 'Lat',
          label: t('observedLatitude'),
          value: formatCoordinate(latDeg, 'lat'),
          isResult: true,
        },
      ]}
      explanation={t('step.polarisHint')}
    />
  );
}
