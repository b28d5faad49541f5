import {
  computeRefractionFactor,
  STANDARD_ATMOSPHERE,
  type AltitudeCorrections,
  type SextantReading,
} from '../../../../domain/celestial/correctAltitude';
import {
  formatArcmin,
  formatCorrection,
  formatDegreesMinutes,
} from '../../../../domain/celestial/formatAngles';
import { formatDecimal } from '../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../hooks/useUnits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { WorkingStep } from '../shared/WorkingStep';

interface CorrectionsStepProps {
  stepNumber: number;
  reading: SextantReading;
  corrections: AltitudeCorrections;
  horizontalParallaxDeg: number;
}

export function CorrectionsStep({
  stepNumber,
  reading,
  corrections,
  horizontalParallaxDeg,
}: CorrectionsStepProps) {
  const { t } = useTranslation('sights');
  const height = useUnits('depth').formatText(reading.eyeHeightM, 1);
  const { indexCorrectionDeg, dipDeg, refractionDeg, semiDiameterDeg, parallaxDeg } = corrections;
  const { temperatureC, pressureHpa } = reading.atmosphere ?? STANDARD_ATMOSPHERE;
  const pressure = useUnits('pressure').formatText(pressureHpa, 1);
  const temperature = `${formatDecimal(temperatureC, 0)}°C`;
  const factorText = formatDecimal(computeRefractionFactor(reading.atmosphere), 2);
  const formulas = [
    'Dip = 1.76′ × √h',
    `R = f × 1′ / tan (Ha + 7.31 / (Ha + 4.4)); f = ${factorText}`,
  ];
  const parallaxFormula = `P ≈ HP × cos (Ha − R ± SD); HP = ${formatArcmin(horizontalParallaxDeg)}`;
  const lines = [
    {
      symbol: 'Hs',
      label: t('sextantAltitude'),
      value: formatDegreesMinutes(reading.sextantAltitudeDeg),
    },
    { symbol: 'IE', label: t('indexError'), value: formatCorrection(indexCorrectionDeg) },
    { symbol: 'Dip', label: t('dip', { height }), value: formatCorrection(dipDeg) },
    {
      symbol: 'Ha',
      label: t('apparentAltitude'),
      value: formatDegreesMinutes(corrections.apparentAltitudeDeg),
      isResult: true,
    },
    { symbol: 'R', label: t('refraction'), value: formatCorrection(refractionDeg) },
    semiDiameterDeg !== 0 && {
      symbol: 'SD',
      label: t(`semiDiameter.${reading.limb}`),
      value: formatCorrection(semiDiameterDeg),
    },
    parallaxDeg !== 0 && {
      symbol: 'P',
      label: t('parallax'),
      value: formatCorrection(parallaxDeg),
    },
    {
      symbol: 'Ho',
      label: t('trueAltitude'),
      value: formatDegreesMinutes(corrections.trueAltitudeDeg),
      isResult: true,
    },
  ];
  return (
    <WorkingStep
      stepNumber={stepNumber}
      title={t('step.corrections')}
      formulas={parallaxDeg === 0 ? formulas : [...formulas, parallaxFormula]}
      lines={lines.filter(line => line !== false)}
      explanation={t('step.correctionsHint', { temperature, pressure })}
    />
  );
}
