import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import type { Position } from '../../../../domain/geodesy/position';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../../../../domain/passages/passage';
import { parseDraft, type PassageDraft } from '../../../../domain/passages/passageDraft';
import { useAppStore } from '../../../../hooks/useStore';
import { useMapCamera } from '../../../../map/useMapCamera';
import { getDetailsDraftId } from '../../../../store/passages/passageDraftsSlice';
import { usePassageFormats } from '../shared/usePassageFormats';
import { ChartControls } from './ChartControls';
import { EditorChart } from './EditorChart';
import { EditorFooter } from './EditorFooter';
import { ReportList } from './report/ReportList';
import { DetailsSheet } from './sheets/DetailsSheet';
import { WaypointSheet } from './sheets/WaypointSheet';
import { usePassageEditor } from './usePassageEditor';
import { omitWeather, usePassageReport } from './usePassageReport';

const RESTING_FRACTION = 0.415;
/** About 25 NM across a phone. */
const LANDFALL_RESOLUTION = 2 ** -18;
const MAX_EAGER_WAYPOINT_COUNT = 300;
const MOUNT_STAGES = { chart: 0, report: 1, list: 2 };

/** A long route's chart, report and list each take a task, so that none blocks input for long. */
function useMountStage(waypointCount: number): number {
  const [stage, setStage] = useState(
    waypointCount > MAX_EAGER_WAYPOINT_COUNT ? MOUNT_STAGES.chart : MOUNT_STAGES.list,
  );
  useEffect(() => {
    if (stage === MOUNT_STAGES.list) return undefined;
    const timer = setTimeout(() => setStage(stage + 1), 0);
    return () => clearTimeout(timer);
  }, [stage]);
  return stage;
}

/** An unused `passageId` starts a new passage. */
export function PassageEditorScreen({ route }: StaticScreenProps<{ passageId: string }>) {
  const { passageId } = route.params;
  const { formatTitle } = usePassageFormats();
  const editor = usePassageEditor(passageId);
  const { passage, draft, updateDraft } = editor;
  const [previewWaypoints, setPreviewWaypoints] = useState<Waypoint[] | null>(null);
  const [isReportStale, setIsReportStale] = useState(false);
  const waypoints = previewWaypoints ?? draft.waypoints;
  const plan = useMemo(
    () => parseDraft({ ...draft, waypoints }, passage),
    [draft, passage, waypoints],
  );
  const stage = useMountStage(waypoints.length);
  const report = usePassageReport(passageId, waypoints, stage >= MOUNT_STAGES.report ? plan : null);
  const camera = useMapCamera();
  const store = useAppStore();
  const sheetRef = useRef<SheetController>(null);

  // Texts that were being typed when the app closed reopen their sheet.
  const [isEditingDetails, setIsEditingDetails] = useState(
    () => getDetailsDraftId(passageId) in store.getState().drafts,
  );
  const openDetails = useCallback(() => setIsEditingDetails(true), []);
  const [waypointSheet, setWaypointSheet] = useState<{
    draft: PassageDraft;
    index: number;
    isVisible: boolean;
  }>();
  const openWaypoint = useCallback(
    (index: number) => setWaypointSheet({ draft, index, isVisible: true }),
    [draft],
  );
  const editedIndex = waypointSheet?.isVisible ? waypointSheet.index : undefined;

  const showPosition = useCallback(
    (position: Position) => {
      sheetRef.current?.setExpanded(false);
      camera.centerOn(position, LANDFALL_RESOLUTION);
    },
    [camera],
  );

  function appendWaypoint(waypoint: Waypoint) {
    if (draft.waypoints.length < MAX_WAYPOINT_COUNT)
      updateDraft({ waypoints: [...draft.waypoints, waypoint] });
  }

  function previewRoute(draggedWaypoints: Waypoint[] | null) {
    setPreviewWaypoints(draggedWaypoints);
    setIsReportStale(false);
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
          <EditorChart
            camera={camera}
            insets={insets}
            report={report}
            draft={draft}
            onChange={updateDraft}
            editedIndex={editedIndex}
            onAdd={appendWaypoint}
            onEditWaypoint={openWaypoint}
            onDragStep={() => setIsReportStale(true)}
            onPreview={previewRoute}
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
        {stage === MOUNT_STAGES.list && (
          <ReportList
            report={isReportStale ? omitWeather(report) : report}
            draft={draft}
            onChange={updateDraft}
            onEditDetails={openDetails}
            onEditWaypoint={openWaypoint}
            onShowPosition={showPosition}
            onDelete={passage && editor.removePassage}
          />
        )}
      </InstrumentScreen>
      <DetailsSheet
        passageId={passageId}
        draft={draft}
        onChange={updateDraft}
        isVisible={isEditingDetails}
        onClose={() => setIsEditingDetails(false)}
      />
      {waypointSheet && (
        <WaypointSheet
          {...waypointSheet}
          passageId={passageId}
          onChange={updateDraft}
          onMove={camera.resumeFitting}
          onClose={() => setWaypointSheet({ ...waypointSheet, isVisible: false })}
        />
      )}
    </>
  );
}
