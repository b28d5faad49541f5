import { useRef, useState } from 'react';
import { radioCallCatalog } from '../../../catalog/vhf';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Segments } from '../../../components/common/Segments';
import { InstrumentScreen, type SheetController } from '../../../components/frame/InstrumentScreen';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLocationSelector } from '../../../hooks/useLocation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { setIncident } from '../../../store/manOverboard/manOverboardSlice';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { RadioCallScript } from '../shared/RadioCallScript';
import { ImmediateActions } from './ImmediateActions';
import { MarkSummary } from './MarkSummary';
import { RecoveryPicture } from './RecoveryPicture';

const VIEWS = ['actions', 'mayday'] as const;

type GuidanceView = (typeof VIEWS)[number];

function LocationRemedy() {
  const status = useLocationSelector(location => location.status);
  return isLocationUnavailable(status) && <LocationNotice status={status} />;
}

export function ManOverboardScreen() {
  const { t } = useTranslation('manOverboard');
  const { getText } = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sheetRef = useRef<SheetController>(null);
  const incident = useAppSelector(state => state.manOverboard.incident);
  const [view, setView] = useState<GuidanceView>('actions');
  const [isConfirming, setIsConfirming] = useState(false);
  const maydayCall = radioCallCatalog.getById('mayday');
  useKeepAwake(useIsScreenActive());

  function openView(nextView: GuidanceView) {
    setView(nextView);
    sheetRef.current?.setExpanded(nextView === 'mayday');
  }

  function endIncident() {
    setIsConfirming(false);
    navigation.goBack();
    dispatch(setIncident(null));
  }

  return (
    <InstrumentScreen
      title={t('title')}
      sheetPalette="dark"
      sheetRef={sheetRef}
      restingFraction={0.42}
      renderPicture={area => incident && <RecoveryPicture area={area} incident={incident} />}
    >
      {incident && <MarkSummary {...incident} />}
      <Segments
        label={t('view')}
        options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={openView}
      />
      {view === 'actions' ? (
        <ImmediateActions />
      ) : (
        <>
          <AppText variant="label">{getText(maydayCall, 'procedure')}</AppText>
          <RadioCallScript call={maydayCall} />
        </>
      )}
      {incident && !incident.mark && <LocationRemedy />}
      <Button variant="outline" label={t('end')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="lifebuoy"
        title={t('end.title')}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        onConfirm={endIncident}
        onCancel={() => setIsConfirming(false)}
      />
    </InstrumentScreen>
  );
}
