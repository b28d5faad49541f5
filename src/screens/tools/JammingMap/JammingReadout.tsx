import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Position } from '../../../domain/geodesy/position';
import { findJammingCell, type ProjectedCell } from '../../../domain/jamming/jammingCells';
import { useTranslation } from '../../../i18n/useTranslation';
import { ReadoutRow } from '../../shared/map/ReadoutRow';
import { useChartedPosition } from '../../shared/map/useChartedPosition';
import { LevelSwatch } from './LevelSwatch';

interface JammingReadoutProps {
  cells: readonly ProjectedCell[];
  /** Null means the ship's position. */
  selection: Position | null;
}

export function JammingReadout({ cells, selection }: JammingReadoutProps) {
  const { t } = useTranslation('jamming');
  const ownPosition = useChartedPosition();
  const position = selection ?? ownPosition;
  if (!position) {
    return (
      <ReadoutRow
        symbol={<Icon name="gesture-tap" size={30} color="muted" />}
        caption={t('tapHint')}
      >
        <AppText variant="heading">{t('tapTitle')}</AppText>
      </ReadoutRow>
    );
  }

  const cell = findJammingCell(cells, position);
  const level = cell?.level ?? 'unobserved';
  return (
    <ReadoutRow
      symbol={<LevelSwatch level={level} size={40} />}
      caption={formatPosition(position, 0)}
    >
      <AppText variant="heading">{t(`reading.${level}`)}</AppText>
      <AppText variant="caption">
        {cell && level !== 'unobserved'
          ? t('counts', { degraded: cell.degradedCount, total: cell.aircraftCount })
          : t('definition.unobserved')}
      </AppText>
    </ReadoutRow>
  );
}
