import { memo } from 'react';
import { FigureRow } from '../../../../components/common/FigureRow';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { MAX_OWN_ECHO_RANGE_NM } from '../../../../domain/radar/ownEcho';
import { isOtherVessel, type TrackedTarget } from '../../../../domain/radar/target';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useUnits } from '../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { useTargetFormats } from '../useTargetFormats';

const MemoizedReadingRow = memo(ReadingRow);

/** All that the target reports. A field that it has not sent is left out. */
export function TargetParticulars({ target }: { target: TrackedTarget }) {
  const { t } = useTranslation('radar');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const { listMotionFigures } = useTargetFormats();
  const { formatLength } = useLengthUnit();
  const depthUnits = useUnits('depth');
  const { report } = target;
  const { mmsi, lengthM, beamM, draughtM } = report;
  const isMarked = useAppSelector(state => state.preferences.shipProfile.mmsi === mmsi);
  const canMark = isOtherVessel(target) && target.rangeNm <= MAX_OWN_ECHO_RANGE_NM;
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
    ['reportAge', formatTimeSpan(target.ageMs, language, { smallestUnit: 'second' })],
  ] as const;

  return (
    <ListGroup>
      {target.risk !== 'aid' && (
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
          <MemoizedReadingRow key={name} label={t(`field.${name}`)} value={String(value)} />
        ))}
      {(isMarked || canMark) && (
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
