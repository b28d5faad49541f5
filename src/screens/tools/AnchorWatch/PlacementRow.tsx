import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Position } from '../../../domain/geodesy/position';
import { useTranslation } from '../../../i18n/useTranslation';

/** A thousandth of a minute is about 2 m. */
const POSITION_FRACTION_DIGIT_COUNT = 3;

interface PlacementRowProps {
  /** Null for an anchor at the current fix. */
  anchor: Position | null;
  onPress(): void;
}

export function PlacementRow({ anchor, onPress }: PlacementRowProps) {
  const { t } = useTranslation('anchor');
  return (
    <ListRow
      leading={<Badge icon="anchor" />}
      title={t('position')}
      subtitle={anchor ? formatPosition(anchor, POSITION_FRACTION_DIGIT_COUNT) : t('offset.none')}
      onPress={onPress}
    />
  );
}
