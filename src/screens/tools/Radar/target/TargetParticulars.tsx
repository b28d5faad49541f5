import { FigureRow } from '../../../../components/common/FigureRow';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import type { TargetReport } from '../../../../domain/radar/target';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useUnits } from '../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { useRadarSelector } from '../useRadar';
import { useTargetFormats } from '../useTargetFormats';
import { findTarget } from './useTarget';

function ReportAgeRow({ targetId }: { targetId: string }) {
  const { t } = useTranslation('radar');
  const { language } = useLanguage();
  const ageText = useRadarSelector(snapshot =>
    formatTimeSpan(findTarget(snapshot, targetId)?.ageMs ?? 0, language, {
      smallestUnit: 'second',
    }),
  );
  return <ReadingRow label={t('field.reportAge')} value={ageText} />;
}

interface TargetParticularsProps {
  targetId: string;
  report: TargetReport;
  hasMotion: boolean;
  canBeOwnShip: boolean;
}

/** All that the target reports. A field that it has not sent is left out. */
export function TargetParticulars(props: TargetParticularsProps) {
  const { targetId, report, hasMotion, canBeOwnShip } = props;
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const { listMotionFigures } = useTargetFormats();
  const { formatLength } = useLengthUnit();
  const depthUnits = useUnits('depth');
  const { mmsi, lengthM, beamM, draughtM } = report;
  const isMarked = useAppSelector(state => state.preferences.shipProfile.mmsi === mmsi);
  const fields = [
    ['mmsi', mmsi],
    ['callSign', report.callSign],
    ['imoNumber', report.imoNumber],
    ['length', lengthM && formatLength(lengthM)],
    ['beam', beamM && formatLength(beamM)],
    ['draught', draughtM && depthUnits.formatText(draughtM, 1)],
    ['destination', report.destination],
    ['safetyText', report.safetyText],
    ['position', formatPosition(report, 3)],
    ['source', report.source && t(`source.${report.source}`)],
  ] as const;

  return (
    <ListGroup>
      {hasMotion && (
        <FigureRow
          figures={[
            ...listMotionFigures(report.sogKn, report.cogDeg),
            { label: t('heading'), value: formatBearing(report.headingDeg) },
          ]}
        />
      )}
      {fields
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <ReadingRow key={name} label={t(`field.${name}`)} value={String(value)} />
        ))}
      <ReportAgeRow targetId={targetId} />
      {(isMarked || canBeOwnShip) && (
        <SwitchRow
          title={t('markOwnShip')}
          subtitle={t('markOwnShipHint')}
          isOn={isMarked}
          onChange={isOn =>
            dispatch(updatePreferences({ shipProfile: { mmsi: isOn ? mmsi : null } }))
          }
        />
      )}
    </ListGroup>
  );
}
