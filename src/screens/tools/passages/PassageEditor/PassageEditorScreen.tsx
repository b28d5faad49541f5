import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../../components/frame/pane';
import type { Position } from '../../../../domain/geodesy/position';
import { getWeatherLevel } from '../../../../domain/passages/assessWeather';
import { moveWaypoint, splitLeg } from '../../../../domain/passages/editWaypoints';
import type { Leg } from '../../../../domain/passages/legs';
import {
  createWaypoint,
  MAX_WAYPOINT_COUNT,
  type Waypoint,
} from '../../../../domain/passages/passage';
import { parseDraft } from '../../../../domain/passages/passageDraft';
import { useAppSelector } from '../../../../hooks/useStore';
import { listTrackPositions } from '../../../../map/route/routeLayout';
import type { HandleDrag, MapHandle } from '../../../../map/useHandleDrag';
import { useMapCamera } from '../../../../map/useMapCamera';
import { getDetailsDraftId } from '../../../../store/passages/passageDraftsSlice';
import { ROUTE_FIT_PADDING, RouteMap } from '../shared/RouteMap';
import { usePassageFormats } from '../shared/usePassageFormats';
import { ChartControls } from './ChartControls';
import { EditorFooter } from './EditorFooter';
import { ReportList } from './report/ReportList';
import { DetailsSheet } from './sheets/DetailsSheet';
import { WaypointSheet } from './sheets/WaypointSheet';
import { usePassageEditor } from './usePassageEditor';
import { usePassageReport } from './usePassageReport';

/** Leaves room around a single waypoint in which to tap the second. */
const SINGLE_WAYPOINT_MARGIN_DEG = 1;
const FITTED_CHORD_COUNT = 16;
const RESTING_FRACTION = 0.415;
/** About 25 NM across a phone. */
const LANDFALL_RESOLUTION = 2 ** -18;

function listFittedPositions(waypoints: readonly Position[], legs: readonly Leg[]): Position[] {
  if (legs.length > 0) return listTrackPositions(legs, FITTED_CHORD_COUNT);
  return waypoints.flatMap(({ lat, lon }) => [
    { lat, lon: lon - SINGLE_WAYPOINT_MARGIN_DEG },
    { lat, lon: lon + SINGLE_WAYPOINT_MARGIN_DEG },
  ]);
}

/** Returns the waypoint that a handle edits. For a leg, it is the one at its end. */
function getWaypointIndex({ kind, index }: MapHandle): number {
  return kind === 'leg' ? index + 1 : index;
}

function applyDrag(waypoints: Waypoint[], { handle, position }: HandleDrag): Waypoint[] {
  if (handle.kind === 'waypoint') return moveWaypoint(waypoints, handle.index, position);
  return waypoints.length < MAX_WAYPOINT_COUNT
    ? splitLeg(waypoints, handle.index, position)
    : waypoints;
}

/** An unused `passageId` starts a new passage. */
export function PassageEditorScreen({ route }: StaticScreenProps<{ passageId: string }>) {
  const { passageId } = route.params;
  const { formatTitle } = usePassageFormats();
  const editor = usePassageEditor(passageId);
  const { passage, draft, updateDraft } = editor;
  const [drag, setDrag] = useState<HandleDrag | null>(null);
  const waypoints = useMemo(
    () => (drag ? applyDrag(draft.waypoints, drag) : draft.waypoints),
    [draft.waypoints, drag],
  );
  const plan = useMemo(
    () => parseDraft({ ...draft, waypoints }, passage),
    [draft, passage, waypoints],
  );
  const report = usePassageReport(passageId, waypoints, plan);
  // The chart follows a drag first, and the list when there is time.
  const deferredReport = useDeferredValue(report);
  // The rows edit the waypoints that they show, so stale ones would revert the previous edit.
  const listedReport = drag || deferredReport.waypoints === waypoints ? deferredReport : report;
  const { legs, assessments } = report;
  const legStyles = useMemo(
    () => legs.map((_, index) => getWeatherLevel(assessments[index])),
    [assessments, legs],
  );
  const fittedPositions = useMemo(() => listFittedPositions(waypoints, legs), [legs, waypoints]);
  const camera = useMapCamera(fittedPositions, useHeaderInset(), ROUTE_FIT_PADDING);
  const sheetRef = useRef<SheetController>(null);

  // Texts that were being typed when the app closed reopen their sheet.
  const hasTypedDetails = useAppSelector(state => getDetailsDraftId(passageId) in state.drafts);
  const [isEditingDetails, setIsEditingDetails] = useState(hasTypedDetails);
  const openDetails = useCallback(() => setIsEditingDetails(true), []);
  const [waypointSheet, setWaypointSheet] = useState({
    draft,
    index: draft.waypoints.length,
    isVisible: false,
  });
  const openWaypoint = useCallback(
    (index: number) => setWaypointSheet({ draft, index, isVisible: true }),
    [draft],
  );
  const editedIndex = waypointSheet.isVisible ? waypointSheet.index : undefined;

  const { centerOn } = camera;
  const showPosition = useCallback(
    (position: Position) => {
      sheetRef.current?.setExpanded(false);
      centerOn(position, LANDFALL_RESOLUTION);
    },
    [centerOn],
  );

  function appendWaypoint(waypoint: Waypoint) {
    if (draft.waypoints.length < MAX_WAYPOINT_COUNT)
      updateDraft({ waypoints: [...draft.waypoints, waypoint] });
  }

  return (
    <>
      <InstrumentScreen
        title={formatTitle(draft)}
        onPressTitle={openDetails}
        picturePalette="inherit"
        hasHeaderScrim
        isScrollable={false}
        restingFraction={RESTING_FRACTION}
        sheetRef={sheetRef}
        renderPicture={({ insets }) => (
          <RouteMap
            camera={camera}
            insets={insets}
            waypoints={waypoints}
            legs={legs}
            landIntervals={report.landIntervals}
            assessments={assessments}
            limits={plan}
            legStyles={legStyles}
            selectedIndex={drag ? getWaypointIndex(drag.handle) : editedIndex}
            isUnderWay={false}
            onPressPosition={position => appendWaypoint(createWaypoint(position))}
            handleEvents={{
              onPress: handle => openWaypoint(getWaypointIndex(handle)),
              onDragChange: setDrag,
              onDrop: finalDrag =>
                updateDraft({ waypoints: applyDrag(draft.waypoints, finalDrag) }),
            }}
          />
        )}
        overlay={
          <ChartControls
            camera={camera}
            isFull={draft.waypoints.length >= MAX_WAYPOINT_COUNT}
            onTypePosition={() => openWaypoint(draft.waypoints.length)}
            onAdd={appendWaypoint}
            onUndo={editor.canUndo ? editor.undoChange : undefined}
          />
        }
        footer={<EditorFooter editor={editor} onEditDetails={openDetails} />}
      >
        <ReportList
          report={listedReport}
          draft={draft}
          onChange={updateDraft}
          onEditDetails={openDetails}
          onEditWaypoint={openWaypoint}
          onShowPosition={showPosition}
          onDelete={passage && editor.removePassage}
        />
      </InstrumentScreen>
      <DetailsSheet
        passageId={passageId}
        draft={draft}
        onChange={updateDraft}
        isVisible={isEditingDetails}
        onClose={() => setIsEditingDetails(false)}
      />
      <WaypointSheet
        {...waypointSheet}
        passageId={passageId}
        onChange={updateDraft}
        onMove={camera.resumeFitting}
        onClose={() => setWaypointSheet({ ...waypointSheet, isVisible: false })}
      />
    </>
  );
}
