import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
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
import { SECOND_MS } from '../../../domain/time';
import { useLocation } from '../../../hooks/useLocation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppSelector } from '../../../hooks/useStore';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { CableRow } from './CableRow';
import { PlacementRow } from './PlacementRow';
import { PlacementSheet, type PlacementError } from './PlacementSheet';
import { RadiusControl } from './RadiusControl';
import { PhoneCheckRow } from './readiness/PhoneCheckRow';
import { ReadinessStrip } from './readiness/ReadinessStrip';
import { useRadiusEditor } from './useRadiusEditor';
import { WatchFooter } from './WatchFooter';
import { hasKnownPosition, type WatchStatus } from './WatchReadout';
import { WatchScene } from './WatchScene';

/** The handle, the offer of a check, the radius, the readiness strip and the buttons. */
const RESTING_SHEET_HEIGHT = 340;
const MAX_RESTING_FRACTION = 0.46;

const SETUP_STATUSES = { inside: 'ready', outside: 'tooSmall', weak: 'weak' } as const;

export function WatchSetup({ onArm }: { onArm(circle: AnchorCircle): void }) {
  const { t } = useTranslation('anchor');
  const { status: locationStatus, fix } = useLocation();
  const nowMs = useNowMs(SECOND_MS);
  const previousRadiusM = useAppSelector(state => state.anchor.watch?.radiusM);
  const [radiusM, setRadiusM] = useState(previousRadiusM ?? DEFAULT_RADIUS_M);
  const radiusEditor = useRadiusEditor(radiusM, setRadiusM);
  // While null, the anchor follows the phone.
  const [anchor, setAnchor] = useState<Position | null>(null);
  const [isPlacing, setIsPlacing] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const circle = fix && { ...locateAnchor(fix, anchor), radiusM };

  function getStatus(): WatchStatus {
    if (!fix || !circle) return 'missing';
    if (!isCurrentFix(fix, nowMs)) return 'stale';
    return SETUP_STATUSES[classifyFix(circle, fix)];
  }
  const status = getStatus();

  /** A heading holds only at this moment, so the anchor stays there while the vessel falls back. */
  function applyPlacement(placement: AnchorPlacement | null): PlacementError | null {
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

  function handleArm() {
    // `nowMs` comes from a timer, which a change of the clock can stall.
    if (fix && circle && isCurrentFix(fix, Date.now())) onArm(circle);
  }

  const buttons = (
    <WatchFooter>
      <Button label={t('arm')} isDisabled={status !== 'ready'} onPress={handleArm} />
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
    <InstrumentScreen
      title={t('title')}
      footer={
        <>
          <ReadinessStrip locationStatus={locationStatus} isArmed={false} />
          {buttons}
        </>
      }
      sheetPalette="dark"
      restingFraction={Math.min(MAX_RESTING_FRACTION, RESTING_SHEET_HEIGHT / windowHeight)}
      renderPicture={area => (
        <WatchScene
          {...{ area, status, circle, fix, nowMs, radiusEditor }}
          plottedFix={fix}
          onEditAnchor={() => setIsPlacing(true)}
        />
      )}
    >
      <PhoneCheckRow />
      <RadiusControl {...radiusEditor} />
      <ListGroup>
        <PlacementRow anchor={anchor} onPress={() => setIsPlacing(true)} />
        <CableRow hasAnchorPosition={anchor !== null} onApply={applyCable} />
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('advice')}
      </AppText>
      <PlacementSheet
        isVisible={isPlacing}
        onApply={applyPlacement}
        onClose={() => setIsPlacing(false)}
      />
    </InstrumentScreen>
  );
}
