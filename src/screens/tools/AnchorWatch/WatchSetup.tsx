import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { DEFAULT_RADIUS_M } from '../../../domain/anchor/alarmRadius';
import {
  classifyFix,
  createAnchorCircle,
  type AnchorCircle,
  type AnchorPlacement,
} from '../../../domain/anchor/anchorWatch';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useLocation } from '../../../hooks/useLocation';
import { useAppSelector } from '../../../hooks/useStore';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { CableRow } from './CableRow';
import { PlacementRow } from './PlacementRow';
import { RadiusControl } from './RadiusControl';
import { ReadinessNotices } from './ReadinessNotices';
import { StatusCard } from './StatusCard';
import { SwingPlot } from './SwingPlot';
import { WatchFooter } from './WatchFooter';

export function WatchSetup({ onArm }: { onArm(circle: AnchorCircle): void }) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const { status, fix } = useLocation();
  const previousRadiusM = useAppSelector(state => state.anchor.watch?.radiusM);
  const [radiusM, setRadiusM] = useState(previousRadiusM ?? DEFAULT_RADIUS_M);
  const [placement, setPlacement] = useState<AnchorPlacement | null>(null);
  const circle = fix && createAnchorCircle(fix, placement, radiusM);
  const fixClass = fix && circle && classifyFix(circle, fix);

  return (
    <Screen
      title={t('title')}
      subtitle={t('notArmed')}
      footer={
        <WatchFooter
          label={t('arm')}
          isDisabled={fixClass !== 'inside'}
          onPress={() => circle && onArm(circle)}
        />
      }
    >
      {isLocationUnavailable(status) && (
        <Notice tone="warning" title={t('disabled.title')} message={t('disabled.message')} />
      )}
      <LocationNotice status={status} isFullPage />
      {circle && fixClass && (
        <>
          <StatusCard
            status={fixClass === 'inside' ? 'ready' : fixClass}
            anchor={circle}
            fix={fix}
          />
          {fixClass === 'outside' && <Notice tone="warning" title={t('hint.radiusTooSmall')} />}
          <ReadinessNotices />
          <SwingPlot circle={circle} fix={fix} formatLength={formatLength} />
        </>
      )}
      {!isLocationUnavailable(status) && (
        <>
          <RadiusControl radiusM={radiusM} onChange={setRadiusM} />
          <ListGroup>
            <PlacementRow placement={placement} onChange={setPlacement} />
            <CableRow onChange={setRadiusM} />
          </ListGroup>
          <AppText variant="caption" color="muted">
            {t('advice')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
