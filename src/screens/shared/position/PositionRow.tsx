import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { useSourceLabel } from './useSourceLabel';

interface PositionRowProps extends ResolvedPosition {
  onPress(): void;
}

/** A row of a `ListGroup` that shows a position and its source. */
export function PositionRow({ onPress, ...resolvedPosition }: PositionRowProps) {
  const { t } = useTranslation('location');
  const { text, icon, tone } = useSourceLabel(resolvedPosition);
  const { position } = resolvedPosition;
  return (
    <ListRow
      leading={<Badge icon={icon} tone={tone} />}
      title={position ? text : t('gpsPosition')}
      subtitle={position ? formatPosition(position) : t('noPosition')}
      trailing={
        <AppText variant="label" color="primary" isCompact>
          {t('changePosition')}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
