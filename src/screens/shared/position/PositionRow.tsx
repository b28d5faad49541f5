import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../../catalog/ports';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';

interface PositionRowProps extends ResolvedPosition {
  onPress(): void;
}

/** A row of a `ListGroup` that shows a position and its source. */
export function PositionRow({
  source,
  manualPosition,
  position,
  location,
  onPress,
}: PositionRowProps) {
  const { t } = useTranslation('location');
  const { language, getText } = useLanguage();

  function describeSource(): { icon: IconName; title: string } {
    if (source === 'manual') {
      const port = manualPosition?.portId && portCatalog.findById(manualPosition.portId);
      return port
        ? { icon: 'lighthouse', title: getText(port, 'name') }
        : { icon: 'map-marker', title: t('typedPosition') };
    }
    if (position && !location.fix && location.lastFix) {
      const time = formatDate(location.lastFix.timeMs, 'weekdayTime', language);
      return { icon: 'crosshairs-question', title: t('lastFix', { time }) };
    }
    return { icon: 'crosshairs-gps', title: t('gpsPosition') };
  }

  const { icon, title } = describeSource();
  return (
    <ListRow
      leading={<Badge icon={icon} />}
      title={title}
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
