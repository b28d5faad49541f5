import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRadarSelector } from '../useRadar';
import { useTargetFormats } from '../useTargetFormats';
import { findTarget } from './useTarget';

/** Repeats the values that only the scope's labels give, since those have no room for large text. */
export function ScopeReadings({ targetId }: { targetId: string }) {
  const { t } = useTranslation('radar');
  const { formatCpaTime, formatMotion, formatRange } = useTargetFormats();
  const { cpaTime, cpaLimit, ownMotion } = useRadarSelector(snapshot => {
    const approach = findTarget(snapshot, targetId)?.approach;
    const { fix } = snapshot.ownPosition;
    return {
      cpaTime:
        approach && approach.tcpaMinutes >= 0 ? formatCpaTime(approach, snapshot.timeMs) : '',
      cpaLimit: formatRange(snapshot.settings.cpaLimitNm),
      ownMotion: fix ? formatMotion(fix) : '',
    };
  });
  return (
    <ListGroup>
      {cpaTime !== '' && <ReadingRow label={t('field.cpaTime')} value={cpaTime} />}
      <ReadingRow label={t('field.cpaLimit')} value={cpaLimit} />
      {ownMotion !== '' && <ReadingRow label={t('risk.ownShip')} value={ownMotion} />}
    </ListGroup>
  );
}
