import { useRef, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { ListGroup } from '../../../components/common/ListGroup';
import { RoundButton } from '../../../components/common/RoundButton';
import { useTextScale } from '../../../components/common/useTextScale';
import { InstrumentScreen, type SheetController } from '../../../components/frame/InstrumentScreen';
import { useHasSidePanel, usePane } from '../../../components/frame/pane';
import {
  classifyFix,
  isCurrentFix,
  isOutsideCircle,
  locateAnchor,
  type AnchorPlacement,
  type AnchorWatch,
} from '../../../domain/anchor/anchorWatch';
import type { Fix } from '../../../domain/location/fix';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useActiveSubscription } from '../../../hooks/useActiveSubscription';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useServices } from '../../../hooks/useServices';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { setAnchorPosition, setWatchRadius } from '../../../store/anchor/anchorSlice';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';
import { CableRow } from './CableRow';
import { DisarmButton } from './DisarmButton';
import { PlacementRow } from './PlacementRow';
import { PlacementSheet, type PlacementError } from './PlacementSheet';
import { DistanceTrace } from './plot/DistanceTrace';
import { RadiusControl } from './RadiusControl';
import { RadiusEditor } from './RadiusEditor';
import { ReadinessStrip } from './readiness/ReadinessStrip';
import { readTimedFix, useTimedFix } from './useTimedFix';
import { WatchFooter } from './WatchFooter';
import { EnlargedReadout, hasKnownPosition, type WatchStatus } from './WatchReadout';
import { WatchScene, type SceneFrameProps } from './WatchScene';

/** The handle, the trace, the readiness strip and the buttons. */
const RESTING_SHEET_HEIGHT = 260;
/** With the enlarged readout in place of the trace. */
const ENLARGED_SHEET_HEIGHT = 286;
const PANEL_BLOCK_HEIGHT = 80;

function getStatus(watch: AnchorWatch, fix: Fix | null, isJumped: boolean): WatchStatus {
  const fixClass = fix ? classifyFix(watch, fix) : 'missing';
  return fixClass === 'outside' && isJumped ? 'jumped' : fixClass;
}

function ArmedScene({ watch, ...frameProps }: SceneFrameProps & { watch: AnchorWatch }) {
  const timedFix = useTimedFix();
  const { isJumped, track } = useActiveSelector(state => state.liveAnchor.swing);
  const { trustedAnchorFix } = useAppStore();
  const subscribeToFix = useActiveSubscription(trustedAnchorFix.subscribe);
  const trustedFix = useSyncExternalStore(subscribeToFix, trustedAnchorFix.get);
  return (
    <WatchScene
      {...frameProps}
      {...timedFix}
      status={getStatus(watch, timedFix.fix, isJumped)}
      circle={watch}
      plottedFix={trustedFix}
      track={track}
    />
  );
}

function ArmedReadout({ watch }: { watch: AnchorWatch }) {
  const timedFix = useTimedFix();
  const isJumped = useActiveSelector(state => state.liveAnchor.swing.isJumped);
  const status = getStatus(watch, timedFix.fix, isJumped);
  return <EnlargedReadout {...timedFix} status={status} circle={watch} />;
}

export function ArmedWatch({ watch }: { watch: AnchorWatch }) {
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const { locationTracker } = useServices();
  const isJumped = useActiveSelector(state => state.liveAnchor.swing.isJumped);
  const placementSheet = useSheetItem<true>();
  const sheetRef = useRef<SheetController>(null);
  const windowHeight = useWindowDimensions().height;
  const hasLargeText = useTextScale() > MAX_COMPACT_TEXT_SCALE;
  const restingHeight = hasLargeText ? ENLARGED_SHEET_HEIGHT : RESTING_SHEET_HEIGHT;
  const restingFraction = (restingHeight + usePane().insets.bottom) / windowHeight;
  const hasSidePanel = useHasSidePanel();
  // The resting sheet shows only its first block.
  const blockHeight = hasSidePanel ? PANEL_BLOCK_HEIGHT : windowHeight;
  useKeepAwake(useAppSelector(state => state.liveAnchor.faults.service));

  /** Refuses a circle without the vessel, which is a mistyped one and would only sound the alarm. */
  function applyPlacement(
    placement: AnchorPlacement | null,
    radiusM: number,
  ): PlacementError | null {
    const { fix, nowMs } = readTimedFix(locationTracker);
    const isPositionKnown = hasKnownPosition(getStatus(watch, fix, isJumped));
    if (!fix || !isPositionKnown || !isCurrentFix(fix, nowMs)) return 'hint.needsFix';
    const anchor = locateAnchor(fix, placement);
    if (isOutsideCircle({ ...anchor, radiusM }, fix)) return 'hint.radiusTooSmall';
    dispatch(setAnchorPosition(anchor));
    return null;
  }

  function applyCable(radiusM: number, placement: AnchorPlacement | null) {
    const error = placement && applyPlacement(placement, radiusM);
    if (!error) dispatch(setWatchRadius(radiusM));
    return error;
  }

  const openPlacementSheet = () => placementSheet.open(true);
  return (
    <RadiusEditor radiusM={watch.radiusM} onChange={radiusM => dispatch(setWatchRadius(radiusM))}>
      <InstrumentScreen
        title={t('title')}
        actions={
          !hasSidePanel && (
            <RoundButton
              variant="header"
              icon="tune-variant"
              label={t('adjust')}
              onPress={() => sheetRef.current?.setExpanded(true)}
            />
          )
        }
        footer={
          <>
            <ReadinessStrip isArmed />
            <WatchFooter>
              <DisarmButton />
            </WatchFooter>
          </>
        }
        sheetRef={sheetRef}
        sheetPalette="dark"
        restingFraction={restingFraction}
        renderPicture={area => (
          <ArmedScene area={area} watch={watch} onEditAnchor={openPlacementSheet} />
        )}
      >
        {hasLargeText && <ArmedReadout watch={watch} />}
        <BlockList blockHeight={blockHeight}>
          <DistanceTrace lat={watch.lat} lon={watch.lon} radiusM={watch.radiusM} />
          {/* One block, which a new track point skips in one step. */}
          <>
            <RadiusControl />
            <ListGroup>
              <PlacementRow anchor={watch} onPress={openPlacementSheet} />
              <CableRow hasAnchorPosition onApply={applyCable} />
            </ListGroup>
            <AppText variant="caption" color="muted">
              {t('armedSince', { time: formatDate(watch.startedAtMs, 'dateTime', language) })}
            </AppText>
          </>
        </BlockList>
        {placementSheet.item && (
          <PlacementSheet
            isVisible={placementSheet.isVisible}
            onApply={placement => applyPlacement(placement, watch.radiusM)}
            onClose={placementSheet.close}
          />
        )}
      </InstrumentScreen>
    </RadiusEditor>
  );
}
