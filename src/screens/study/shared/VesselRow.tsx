import { ListRow } from '../../../components/common/ListRow';
import { NightThumbnail } from '../../../components/lights/NightThumbnail';
import type { Vessel } from '../../../domain/lights/vessel';
import { localizeCitation } from '../../../domain/rules/localizeCitation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { ThumbnailFrame } from './ThumbnailFrame';

export function VesselRow({ vessel }: { vessel: Vessel }) {
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={getText(vessel, 'name')}
      subtitle={localizeCitation(vessel.citation, language)}
      leading={
        <ThumbnailFrame>
          <NightThumbnail vessel={vessel} />
        </ThumbnailFrame>
      }
      onPress={() => navigation.push('VesselLights', { vesselId: vessel.id })}
    />
  );
}
