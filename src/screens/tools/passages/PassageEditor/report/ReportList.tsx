import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Section } from '../../../../../components/common/Section';
import type { Position } from '../../../../../domain/geodesy/position';
import { MINUTE_MS } from '../../../../../domain/time';
import { useNowMs } from '../../../../../hooks/useNowMs';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { AttributionLink } from '../../../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../../../shared/feeds/FeedStatus';
import { GridSpacingLabel } from '../../../../shared/feeds/GridSpacingLabel';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { WaypointList } from '../../shared/WaypointList';
import type { DraftProps } from '../usePassageEditor';
import type { PassageReport } from '../usePassageReport';
import { DepartureAdvice } from './DepartureAdvice';
import { DepartureStrip } from './DepartureStrip';
import { PassageActions } from './PassageActions';
import { PassageNotices } from './PassageNotices';
import { PassageTotals } from './PassageTotals';
import { PortTides } from './PortTides';
import { WaypointRow } from './WaypointRow';

interface ReportListProps extends DraftProps {
  report: PassageReport;
  onEditDetails(): void;
  onEditWaypoint(index: number): void;
  onShowPosition(position: Position): void;
  /** Undefined for a passage that was never saved. */
  onDelete: (() => void) | undefined;
}

/** The editor's sheet: the totals, the departure and the actions, and then each waypoint. */
export const ReportList = memo(function ReportList({
  report,
  draft,
  onChange,
  onEditDetails,
  onEditWaypoint,
  onShowPosition,
  onDelete,
}: ReportListProps) {
  const { t } = useTranslation('passages');
  const { formatOffset } = usePassageFormats();
  const nowMs = useNowMs(MINUTE_MS);
  const { plan, waypoints, scheduledLegs, feed } = report;
  const hasWeather = feed.data !== undefined && report.routeExposures.length > 0;
  const changeDeparture = useCallback((departAtMs: number) => onChange({ departAtMs }), [onChange]);
  const departureProps = plan && {
    plan,
    exposures: report.routeExposures,
    nowMs,
    onChange: changeDeparture,
  };

  const header = (
    <>
      {plan && <PassageTotals plan={plan} legs={scheduledLegs} nowMs={nowMs} />}
      <PassageNotices
        report={report}
        draft={draft}
        nowMs={nowMs}
        onChange={onChange}
        onShowPosition={onShowPosition}
      />
      {departureProps && <DepartureStrip {...departureProps} />}
      {departureProps && hasWeather && <DepartureAdvice {...departureProps} />}
      <PassageActions draft={draft} plan={plan} onEditDetails={onEditDetails} onDelete={onDelete} />
    </>
  );
  const subheader = (
    <>
      {plan && <FeedStatus feed={feed} subject="weather" isInline />}
      {waypoints.length > 0 && (
        <Section
          title={t('waypointCount', { count: waypoints.length })}
          accessory={
            <AppText variant="caption" color="muted" isCompact>
              {t('timesIn', { offset: formatOffset(draft.departAtMs) })}
            </AppText>
          }
        >
          {feed.data && <DataAgeLabel data={feed.data} />}
        </Section>
      )}
    </>
  );
  const footer = plan && (
    <View style={layout.column}>
      {feed.data && <GridSpacingLabel spacingDeg={feed.data.gridSpacingDeg} />}
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
      <PortTides departAtMs={plan.departAtMs} legs={scheduledLegs} />
      <AppText variant="caption" color="muted">
        {t('method')}
      </AppText>
    </View>
  );

  return (
    <WaypointList
      header={header}
      subheader={subheader}
      endIndex={waypoints.length}
      footer={footer}
      renderRow={index => (
        <WaypointRow
          report={report}
          index={index}
          nowMs={nowMs}
          onEdit={onEditWaypoint}
          onChange={onChange}
        />
      )}
    />
  );
});
