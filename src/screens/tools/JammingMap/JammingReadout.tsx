import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Position } from '../../../domain/geodesy/position';
import { findJammingCell, type ProjectedCell } from '../../../domain/jamming/jammingCells';
import { LevelSwatch } from '../../../map/jamming/LevelSwatch';
import { ReadoutRow } from '../../shared/map/ReadoutRow';

interface JammingReadoutProps {
  cells: readonly ProjectedCell[];
  position: Position | null;
}

export function JammingReadout({ cells, position }: JammingReadoutProps) {
  const { t } = useTranslation('jamming');
  if (!position) {
    return (
      <ReadoutRow
        symbol={<Icon name="gesture-tap" size={30} color="muted" />}
        caption={t('tapHint')}
      >
        <AppText variant="heading" isCompact>
          {t('tapTitle')}
        </AppText>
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
      <AppText variant="heading" isCompact>
        {t(`reading.${level}`)}
      </AppText>
      <AppText variant="caption" isCompact>
        {cell && level !== 'unobserved'
          ? t('counts', { degraded: cell.degradedCount, total: cell.aircraftCount })
          : t('definition.unobserved')}
      </AppText>
    </ReadoutRow>
  );
}
