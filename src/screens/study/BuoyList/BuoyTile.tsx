import type { BuoyView } from '../../../components/buoys/BuoyControls';
import { BuoyLightFigure } from '../../../components/buoys/BuoyLightFigure';
import { PictureTile } from '../../../components/common/PictureTile';
import { useListItem } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import type { Buoy, LightRhythm } from '../../../domain/buoys/buoy';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useLanguage } from '../../../i18n/useLanguage';
import { Thumbnail } from '../../shared/Thumbnail';

function NightPicture({ rhythm }: { rhythm: LightRhythm }) {
  return <BuoyLightFigure rhythm={rhythm} isActive={useIsScreenActive()} isThumbnail />;
}

interface BuoyTileProps {
  buoy: Buoy;
  view: BuoyView;
}

export function BuoyTile({ buoy, view }: BuoyTileProps) {
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const rhythm = getItemAt(buoy.rhythms, 0);
  const itemProps = useListItem(buoy.id, () =>
    navigation.push('BuoyDetail', { buoyId: buoy.id, view }),
  );
  return (
    <PictureTile
      title={getText(buoy, 'shortName')}
      subtitle={rhythm.notation}
      picture={
        view === 'day' ? <Thumbnail kind="buoy" id={buoy.id} /> : <NightPicture rhythm={rhythm} />
      }
      {...itemProps}
    />
  );
}
