import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { FittedPicture } from '../../../components/frame/FittedPicture';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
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
import { layout } from '../../../styles/layout';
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

  const frameProps = {
    title: t('title'),
    subtitle: t('notArmed'),
    footer: (
      <WatchFooter
        label={t('arm')}
        isDisabled={fixClass !== 'inside'}
        onPress={() => circle && onArm(circle)}
      />
    ),
  };

  if (isLocationUnavailable(status)) {
    return (
      <Screen {...frameProps}>
        <Notice tone="warning" title={t('disabled.title')} message={t('disabled.message')} />
        <LocationNotice status={status} isFullPage />
      </Screen>
    );
  }
  return (
    <InstrumentScreen
      {...frameProps}
      sheetPalette="dark"
      pictureAspectRatio={1}
      restingFraction={0.5}
      renderPicture={area =>
        circle ? (
          <FittedPicture area={area} aspectRatio={1}>
            <SwingPlot circle={circle} fix={fix} formatLength={formatLength} />
          </FittedPicture>
        ) : (
          <FittedPicture area={area} aspectRatio={1}>
            <View style={layout.centered}>
              <Icon name="anchor" size={64} color="track" />
            </View>
          </FittedPicture>
        )
      }
    >
      <LocationNotice status={status} />
      {circle && fixClass && (
        <>
          <StatusCard
            status={fixClass === 'inside' ? 'ready' : fixClass}
            anchor={circle}
            fix={fix}
          />
          {fixClass === 'outside' && <Notice tone="warning" title={t('hint.radiusTooSmall')} />}
          <ReadinessNotices />
        </>
      )}

      <RadiusControl radiusM={radiusM} onChange={setRadiusM} />
      <ListGroup>
        <PlacementRow placement={placement} onChange={setPlacement} />
        <CableRow onChange={setRadiusM} />
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('advice')}
      </AppText>
    </InstrumentScreen>
  );
}
