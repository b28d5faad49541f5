import { ListRow } from '../../components/common/ListRow';
import type { Vessel } from '../../domain/lights/vessel';
import { localizeCitation } from '../../domain/rules/localizeCitation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/useLanguage';
import { Thumbnail } from './Thumbnail';
import { ThumbnailFrame } from './ThumbnailFrame';

export interface VesselRowProps {
  vessel: Vessel;
  isSelected?: boolean;
  /** Replaces navigation to the vessel's screen. */
  onSelect?(vesselId: string): void;
}

export function VesselRow({ vessel, isSelected, onSelect }: VesselRowProps) {
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={getText(vessel, 'name')}
      subtitle={localizeCitation(vessel.citation, language)}
      leading={
        <ThumbnailFrame>
          <Thumbnail kind="vessel" id={vessel.id} />
        </ThumbnailFrame>
      }
      isSelected={isSelected}
      trailing={onSelect ? false : undefined}
      onPress={() =>
        onSelect ? onSelect(vessel.id) : navigation.push('VesselLights', { vesselId: vessel.id })
      }
    />
  );
}
