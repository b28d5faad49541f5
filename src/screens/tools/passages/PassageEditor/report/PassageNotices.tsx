import { View } from 'react-native';
import { Notice } from '../../../../../components/common/Notice';
import { Pill } from '../../../../../components/common/Pill';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import type { Position } from '../../../../../domain/geodesy/position';
import { findLandfall } from '../../../../../domain/passages/landCrossing';
import {
  MAX_NAME_LENGTH,
  MAX_WAYPOINT_COUNT,
  MIN_WAYPOINT_COUNT,
} from '../../../../../domain/passages/passage';
import { createEmptyPlan } from '../../../../../domain/passages/passageDraft';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { HarbourNotices } from '../../shared/HarbourNotices';
import { TaskProgress } from '../../shared/TaskProgress';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { DraftProps } from '../usePassageEditor';
import type { PassageReport } from '../usePassageReport';

interface PassageNoticesProps extends DraftProps {
  report: PassageReport;
  nowMs: number;
  onShowPosition(position: Position): void;
}

/** Whatever the user has to correct or check. Without a fault or a warning it renders nothing. */
export function PassageNotices({
  report,
  draft,
  nowMs,
  onChange,
  onShowPosition,
}: PassageNoticesProps) {
  const { t } = useTranslation(['passages', 'routeFiles']);
  const { formatDeparture, formatDistance, formatWaypointName } = usePassageFormats();
  const { plan, waypoints, legs, landIntervals, landProgress } = report;
  const hasRoute = waypoints.length >= MIN_WAYPOINT_COUNT;
  const landLegIndex = landIntervals.findIndex(intervals => intervals?.length);
  const landLeg = legs[landLegIndex];
  const landfall = findLandfall(landLeg, landIntervals[landLegIndex]);

  return (
    <>
      {!hasRoute && (
        <Notice icon="gesture-tap" title={t('hint.title')} message={t('hint.message')} />
      )}
      {hasRoute && !plan && <Notice tone="danger" title={t('invalidDetails')} />}
      {waypoints.length >= MAX_WAYPOINT_COUNT && (
        <Notice title={t('routeFull', { max: MAX_WAYPOINT_COUNT })} />
      )}
      {landProgress !== null && <TaskProgress label={t('land.checking')} fraction={landProgress} />}
      {landLeg && landfall && (
        <Notice
          tone="danger"
          icon="terrain"
          title={t('land.title', {
            count: landIntervals.filter(intervals => intervals?.length).length,
          })}
          message={t('land.message', {
            position: formatPosition(landfall.position),
            distance: formatDistance(landfall.distanceNm),
            name: formatWaypointName(landLeg.start, landLegIndex),
          })}
        >
          <View style={layout.wrappedRow}>
            <Pill
              icon="magnify-plus-outline"
              label={t('land.show')}
              onPress={() => onShowPosition(landfall.position)}
            />
          </View>
        </Notice>
      )}
      <HarbourNotices
        waypoints={waypoints}
        onChange={movedWaypoints => onChange({ waypoints: movedWaypoints })}
      />
      {draft.departAtMs < nowMs && (
        <Notice
          tone="warning"
          icon="calendar-alert"
          title={t('past.title')}
          message={formatDeparture(draft.departAtMs)}
        >
          <View style={layout.wrappedRow}>
            <Pill
              icon="clock-outline"
              label={t('past.action')}
              onPress={() => onChange({ departAtMs: createEmptyPlan(nowMs).departAtMs })}
            />
          </View>
        </Notice>
      )}
      {draft.importWarnings?.map(warning => (
        <Notice
          key={warning}
          tone="warning"
          title={t('routeFiles:check')}
          message={t(`routeFiles:warning.${warning}`, { maxNameLength: MAX_NAME_LENGTH })}
        />
      ))}
    </>
  );
}
