import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useShipData } from '../../../hooks/useShipData';
import { useTranslation } from '../../../i18n/useTranslation';

export function ShipInstrumentsRow() {
  const { t } = useTranslation('ship');
  const navigation = useAppNavigation();
  const status = useShipData(snapshot => snapshot.status);
  return (
    <ListRow
      leading={<Badge icon="wifi" tone={status === 'receiving' ? 'success' : 'primary'} />}
      title={t('instruments.title')}
      subtitle={t(status === 'off' ? 'instruments.subtitle' : `status.${status}`)}
      onPress={() => navigation.navigate('ShipInstruments')}
    />
  );
}
