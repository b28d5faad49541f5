import { ListRow } from '../../components/common/ListRow';
import { useListItem } from '../../components/frame/ListDetailLayout';
import type { Vessel } from '../../domain/lights/vessel';
import { localizeCitation } from '../../domain/rules/localizeCitation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/useLanguage';
import { Thumbnail } from './Thumbnail';
import { ThumbnailFrame } from './ThumbnailFrame';

export function VesselRow({ vessel }: { vessel: Vessel }) {
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const itemProps = useListItem(vessel.id, () =>
    navigation.push('VesselLights', { vesselId: vessel.id }),
  );
  return (
    <ListRow
      title={getText(vessel, 'name')}
      subtitle={localizeCitation(vessel.citation, language)}
      leading={
        <ThumbnailFrame>
          <Thumbnail kind="vessel" id={vessel.id} />
        </ThumbnailFrame>
      }
      {...itemProps}
    />
  );
}
