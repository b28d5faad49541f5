import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { useTextScale } from '../../../components/common/useTextScale';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { DEFAULT_RADIUS_M } from '../../../domain/anchor/alarmRadius';
import {
  classifyFix,
  isCurrentFix,
  locateAnchor,
  type AnchorCircle,
  type AnchorPlacement,
} from '../../../domain/anchor/anchorWatch';
import type { Position } from '../../../domain/geodesy/position';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useLocationSelector } from '../../../hooks/useLocation';
import { useServices } from '../../../hooks/useServices';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { CableRow } from './CableRow';
import { PlacementRow } from './PlacementRow';
import { PlacementSheet, type PlacementError } from './PlacementSheet';
import { RadiusControl } from './RadiusControl';
import { RadiusEditor } from './RadiusEditor';
import { PhoneCheckRow } from './readiness/PhoneCheckRow';
import { ReadinessStrip } from './readiness/ReadinessStrip';
import { readTimedFix, useTimedFix, type TimedFix } from './useTimedFix';
import { WatchFooter } from './WatchFooter';
import { EnlargedReadout, hasKnownPosition, type WatchStatus } from './WatchReadout';
import { WatchScene, type SceneFrameProps } from './WatchScene';

/** The handle, the offer of a check, the radius, the readiness strip and the buttons. */
const RESTING_SHEET_HEIGHT = 340;
const MAX_RESTING_FRACTION = 0.46;

const SETUP_STATUSES = { inside: 'ready', outside: 'tooSmall', weak: 'weak' } as const;

interface PlannedCircle {
  /** While null, the anchor follows the phone. */
  anchor: Position | null;
  radiusM: number;
}

interface WatchSetupProps {
  onArm(circle: AnchorCircle): void;
}

function resolveCircle(
  { anchor, radiusM }: PlannedCircle,
  { fix, nowMs }: TimedFix,
): { circle: AnchorCircle | null; status: WatchStatus } {
  if (!fix) return { circle: null, status: 'missing' };
  const circle = { ...locateAnchor(fix, anchor), radiusM };
  const status = isCurrentFix(fix, nowMs) ? SETUP_STATUSES[classifyFix(circle, fix)] : 'stale';
  return { circle, status };
}

function SetupScene({ plan, ...frameProps }: SceneFrameProps & { plan: PlannedCircle }) {
  const timedFix = useTimedFix();
  return (
    <WatchScene
      {...frameProps}
      {...timedFix}
      {...resolveCircle(plan, timedFix)}
      plottedFix={timedFix.fix}
    />
  );
}

function SetupReadout({ plan }: { plan: PlannedCircle }) {
  const timedFix = useTimedFix();
  return <EnlargedReadout {...timedFix} {...resolveCircle(plan, timedFix)} />;
}

function ArmButton({ plan, onArm }: WatchSetupProps & { plan: PlannedCircle }) {
  const { t } = useTranslation('anchor');
  const { locationTracker } = useServices();
  const isReady = resolveCircle(plan, useTimedFix()).status === 'ready';

  function handleArm() {
    // `isReady` comes from a timer, which a change of the clock can stall.
    const { circle, status } = resolveCircle(plan, readTimedFix(locationTracker));
    if (circle && status === 'ready') onArm(circle);
  }

  return <Button label={t('arm')} isDisabled={!isReady} onPress={handleArm} />;
}

export function WatchSetup({ onArm }: WatchSetupProps) {
  const { t } = useTranslation('anchor');
  const { locationTracker } = useServices();
  const locationStatus = useLocationSelector(location => location.status);
  const previousRadiusM = useAppSelector(state => state.anchor.watch?.radiusM);
  const [radiusM, setRadiusM] = useState(previousRadiusM ?? DEFAULT_RADIUS_M);
  const [anchor, setAnchor] = useState<Position | null>(null);
  const placementSheet = useSheetItem<true>();
  const windowHeight = useWindowDimensions().height;
  const hasLargeText = useTextScale() > MAX_COMPACT_TEXT_SCALE;
  const plan = { anchor, radiusM };

  /** A heading holds only at this moment, so the anchor stays there while the vessel falls back. */
  function applyPlacement(placement: AnchorPlacement | null): PlacementError | null {
    const { fix, nowMs } = readTimedFix(locationTracker);
    const { status } = resolveCircle(plan, { fix, nowMs });
    if (!placement || 'lat' in placement) setAnchor(placement);
    else if (fix && hasKnownPosition(status)) setAnchor(locateAnchor(fix, placement));
    else return 'hint.needsFix';
    return null;
  }

  function applyCable(nextRadiusM: number, placement: AnchorPlacement | null) {
    const error = placement && applyPlacement(placement);
    if (!error) setRadiusM(nextRadiusM);
    return error;
  }

  const openPlacementSheet = () => placementSheet.open(true);
  const buttons = (
    <WatchFooter>
      <ArmButton plan={plan} onArm={onArm} />
    </WatchFooter>
  );

  if (isLocationUnavailable(locationStatus)) {
    return (
      <Screen title={t('title')} subtitle={t('notArmed')} footer={buttons}>
        <Notice tone="warning" title={t('disabled.title')} message={t('disabled.message')} />
        <LocationNotice status={locationStatus} isFullPage />
      </Screen>
    );
  }
  return (
    <RadiusEditor radiusM={radiusM} onChange={setRadiusM}>
      <InstrumentScreen
        title={t('title')}
        footer={
          <>
            <ReadinessStrip isArmed={false} />
            {buttons}
          </>
        }
        sheetPalette="dark"
        restingFraction={Math.min(MAX_RESTING_FRACTION, RESTING_SHEET_HEIGHT / windowHeight)}
        renderPicture={area => (
          <SetupScene area={area} plan={plan} onEditAnchor={openPlacementSheet} />
        )}
      >
        {hasLargeText && <SetupReadout plan={plan} />}
        <PhoneCheckRow />
        <RadiusControl />
        <ListGroup>
          <PlacementRow anchor={anchor} onPress={openPlacementSheet} />
          <CableRow hasAnchorPosition={anchor !== null} onApply={applyCable} />
        </ListGroup>
        <AppText variant="caption" color="muted">
          {t('advice')}
        </AppText>
        {placementSheet.item && (
          <PlacementSheet
            isVisible={placementSheet.isVisible}
            onApply={applyPlacement}
            onClose={placementSheet.close}
          />
        )}
      </InstrumentScreen>
    </RadiusEditor>
  );
}
