import type { StaticScreenProps } from '@react-navigation/native';
import {
  checkCompass,
  getGyroErrorName,
  type CompassReading,
} from '../../../../domain/celestial/checkCompass';
import { formatDegrees, formatEastWest } from '../../../../domain/celestial/formatAngles';
import type { Observation } from '../../../../domain/celestial/observation';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ObservationWorking } from '../shared/ObservationWorking';
import { HourAngleStep, TriangleStep } from '../shared/triangleSteps';
import { WorkingStep, type WorkingLine } from '../shared/WorkingStep';
import { CompassErrorPlot } from './CompassErrorPlot';

type CompassWorkingProps = StaticScreenProps<{ observation: Observation; reading: CompassReading }>;

export function CompassWorkingScreen({ route }: CompassWorkingProps) {
  const { t } = useTranslation('sights');
  const { observation, reading } = route.params;
  const { skyPosition, errorDeg, deviationDeg, warning } = checkCompass(observation, reading);
  const isMagnetic = reading.compassType === 'magnetic';
  const errorLine = {
    label: t(`error.${reading.compassType}`),
    value: isMagnetic
      ? formatEastWest(errorDeg)
      : t(`gyro.${getGyroErrorName(errorDeg)}`, { angle: formatDegrees(Math.abs(errorDeg)) }),
  };
  const lines: WorkingLine[] = [
    { label: t('azimuth'), value: formatBearing(skyPosition.azimuthDeg, 1) },
    { label: t(`bearing.${reading.compassType}`), value: formatBearing(reading.bearingDeg, 1) },
    { ...errorLine, isResult: true },
  ];
  if (isMagnetic) {
    lines.push(
      { label: t('variation'), value: formatEastWest(reading.variationDeg) },
      { label: t('deviation'), value: formatEastWest(deviationDeg), isResult: true },
    );
  }
  const detail = isMagnetic ? `${t('deviation')} ${formatEastWest(deviationDeg)}` : undefined;

  return (
    <ObservationWorking
      observation={observation}
      warning={warning}
      result={{ ...errorLine, detail }}
      plot={
        <CompassErrorPlot
          body={observation.body}
          azimuthDeg={skyPosition.azimuthDeg}
          errorDeg={errorDeg}
          description={t('compassDescription')}
        />
      }
    >
      <HourAngleStep stepNumber={1} observation={observation} skyPosition={skyPosition} />
      <TriangleStep stepNumber={2} observation={observation} skyPosition={skyPosition} />
      <WorkingStep
        stepNumber={3}
        title={t('step.compare')}
        lines={lines}
        explanation={t(`step.${reading.compassType}Hint`)}
      />
    </ObservationWorking>
  );
}
