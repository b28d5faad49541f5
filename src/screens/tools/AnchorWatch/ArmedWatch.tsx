import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { FittedPicture } from '../../../components/frame/FittedPicture';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { classifyFix, type AnchorWatch } from '../../../domain/anchor/anchorWatch';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { SECOND_MS } from '../../../domain/time';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useLocation } from '../../../hooks/useLocation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { disarmWatch, setWatchRadius } from '../../../store/anchor/anchorSlice';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { CableRow } from './CableRow';
import { GapNotice } from './GapNotice';
import { RadiusControl } from './RadiusControl';
import { ReadinessNotices } from './ReadinessNotices';
import { StatusCard } from './StatusCard';
import { SwingPlot } from './SwingPlot';
import { WatchFooter } from './WatchFooter';

/** A thousandth of a minute is about 2 m. */
const POSITION_FRACTION_DIGIT_COUNT = 3;

export function ArmedWatch({ watch }: { watch: AnchorWatch }) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const dispatch = useAppDispatch();
  const { fix, status: locationStatus } = useLocation();
  const { language } = useLanguage();
  const nowMs = useNowMs(SECOND_MS);
  const { swing, gap, faults } = useAppSelector(state => state.liveAnchor);
  const [isConfirmingDisarm, setIsConfirmingDisarm] = useState(false);
  const status = fix ? classifyFix(watch, fix) : 'missing';
  useKeepAwake(faults.service);

  return (
    <InstrumentScreen
      title={t('title')}
      subtitle={t('armedFor', {
        duration: formatTimeSpan(nowMs - watch.startedAtMs, language, {
          smallestUnit: 'second',
          grammaticalCase: 'genitive',
        }),
      })}
      footer={
        <WatchFooter
          variant="outline"
          label={t('disarm')}
          onPress={() => setIsConfirmingDisarm(true)}
        />
      }
      sheetPalette="dark"
      pictureAspectRatio={1}
      restingFraction={0.5}
      renderPicture={area => (
        <FittedPicture area={area} aspectRatio={1}>
          <SwingPlot
            circle={watch}
            fix={swing.lastUsableFix}
            track={swing.track}
            isStale={status === 'missing' || status === 'weak'}
            formatLength={formatLength}
          />
        </FittedPicture>
      )}
    >
      <StatusCard status={status} anchor={watch} fix={fix} />
      {isLocationUnavailable(locationStatus) && <LocationNotice status={locationStatus} />}
      {gap && <GapNotice {...gap} />}
      <ReadinessNotices />

      <RadiusControl
        radiusM={watch.radiusM}
        onChange={radiusM => dispatch(setWatchRadius(radiusM))}
      />
      <ListGroup>
        <ListRow
          leading={<Badge icon="anchor" />}
          title={t('position')}
          subtitle={formatPosition(watch, POSITION_FRACTION_DIGIT_COUNT)}
        />
        <CableRow onChange={radiusM => dispatch(setWatchRadius(radiusM))} />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirmingDisarm}
        isDestructive
        icon="shield-off-outline"
        title={t('disarm.title')}
        message={t('disarm.message')}
        confirmLabel={t('disarm.confirm')}
        cancelLabel={t('disarm.cancel')}
        onConfirm={() => dispatch(disarmWatch())}
        onCancel={() => setIsConfirmingDisarm(false)}
      />
    </InstrumentScreen>
  );
}
