import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';

export function ShipProfileRow() {
  const { t } = useTranslation('ship');
  const navigation = useAppNavigation();
  const { name, callSign, mmsi } = useAppSelector(state => state.preferences.shipProfile);
  return (
    <ListRow
      leading={<Badge icon="ferry" />}
      title={t('profile.title')}
      subtitle={[name, callSign, mmsi].filter(Boolean).join(' · ') || t('profile.subtitle')}
      onPress={() => navigation.navigate('ShipProfile')}
    />
  );
}
