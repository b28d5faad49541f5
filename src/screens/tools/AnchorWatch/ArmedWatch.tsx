import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen, type SheetController } from '../../../components/frame/InstrumentScreen';
import { useHasTwoColumns, usePane } from '../../../components/frame/pane';
import {
  classifyFix,
  isCurrentFix,
  isOutsideCircle,
  locateAnchor,
  type AnchorPlacement,
  type AnchorWatch,
} from '../../../domain/anchor/anchorWatch';
import { SECOND_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLocation } from '../../../hooks/useLocation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { setAnchorPosition, setWatchRadius } from '../../../store/anchor/anchorSlice';
import { CableRow } from './CableRow';
import { DisarmButton } from './DisarmButton';
import { PlacementRow } from './PlacementRow';
import { PlacementSheet, type PlacementError } from './PlacementSheet';
import { DistanceTrace } from './plot/DistanceTrace';
import { RadiusControl } from './RadiusControl';
import { ReadinessStrip } from './readiness/ReadinessStrip';
import { useRadiusEditor } from './useRadiusEditor';
import { WatchFooter } from './WatchFooter';
import { hasKnownPosition } from './WatchReadout';
import { WatchScene } from './WatchScene';

/** The handle, the trace, the readiness strip and the buttons. */
const RESTING_SHEET_HEIGHT = 260;

export function ArmedWatch({ watch }: { watch: AnchorWatch }) {
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const { fix, status: locationStatus } = useLocation();
  const nowMs = useNowMs(SECOND_MS);
  const { lastTrustedFix, isJumped, track } = useActiveSelector(state => state.liveAnchor.swing);
  const radiusEditor = useRadiusEditor(watch.radiusM, radiusM => dispatch(setWatchRadius(radiusM)));
  const [isPlacing, setIsPlacing] = useState(false);
  const sheetRef = useRef<SheetController>(null);
  const restingFraction =
    (RESTING_SHEET_HEIGHT + usePane().insets.bottom) / useWindowDimensions().height;
  const hasSidePanel = useHasTwoColumns();
  useKeepAwake(useAppSelector(state => state.liveAnchor.faults.service));

  const fixClass = fix ? classifyFix(watch, fix) : 'missing';
  const status = fixClass === 'outside' && isJumped ? 'jumped' : fixClass;

  /** Refuses a circle without the vessel, which is a mistyped one and would only sound the alarm. */
  function applyPlacement(
    placement: AnchorPlacement | null,
    radiusM: number,
  ): PlacementError | null {
    if (!fix || !hasKnownPosition(status) || !isCurrentFix(fix, Date.now())) return 'hint.needsFix';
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

  const duration = formatTimeSpan(nowMs - watch.startedAtMs, language, {
    smallestUnit: 'second',
    grammaticalCase: 'genitive',
  });
  return (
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
          <ReadinessStrip locationStatus={locationStatus} isArmed />
          <WatchFooter>
            <DisarmButton />
          </WatchFooter>
        </>
      }
      sheetRef={sheetRef}
      sheetPalette="dark"
      restingFraction={restingFraction}
      renderPicture={area => (
        <WatchScene
          {...{ area, status, fix, track, nowMs, radiusEditor }}
          circle={watch}
          plottedFix={lastTrustedFix}
          onEditAnchor={() => setIsPlacing(true)}
        />
      )}
    >
      <DistanceTrace track={track} lat={watch.lat} lon={watch.lon} radiusM={watch.radiusM} />
      <RadiusControl {...radiusEditor} />
      <ListGroup>
        <PlacementRow anchor={watch} onPress={() => setIsPlacing(true)} />
        <CableRow hasAnchorPosition onApply={applyCable} />
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('armedFor', { duration })}
      </AppText>
      <PlacementSheet
        isVisible={isPlacing}
        onApply={placement => applyPlacement(placement, watch.radiusM)}
        onClose={() => setIsPlacing(false)}
      />
    </InstrumentScreen>
  );
}
