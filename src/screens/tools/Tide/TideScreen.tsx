import type { StaticScreenProps } from '@react-navigation/native';
import { portCatalog } from '../../../catalog/ports';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { getShortPortName } from '../../../domain/tides/port';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { toggleFavouritePort } from '../../../store/tides/favouritePortsSlice';
import { TideScene } from './scene/TideScene';
import { TideDetails } from './TideDetails';
import { TideSelection } from './TideSelection';

function FavouriteButton({ portId }: { portId: string }) {
  const { t } = useTranslation('tides');
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => state.favouritePorts.includes(portId));
  return (
    <RoundButton
      icon={isFavourite ? 'star' : 'star-outline'}
      variant="header"
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => dispatch(toggleFavouritePort(portId))}
    />
  );
}

/** Opens at the route's `timeMs`, or else at the present. */
export function TideScreen({ route }: StaticScreenProps<{ portId: string; timeMs?: number }>) {
  const { portId, timeMs } = route.params;
  const port = portCatalog.getById(portId);
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  return (
    <TideSelection key={`${portId} ${timeMs}`} port={port} initialTimeMs={timeMs}>
      <InstrumentScreen
        title={getShortPortName(port, language)}
        onPressTitle={() => navigation.popTo('TidePorts')}
        actions={<FavouriteButton portId={portId} />}
        restingFraction={0.33}
        renderPicture={area => <TideScene area={area} port={port} />}
      >
        <TideDetails port={port} />
      </InstrumentScreen>
    </TideSelection>
  );
}
