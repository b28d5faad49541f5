import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { Section } from '../../../../components/common/Section';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { AttributionLink } from '../../../shared/feeds/AttributionLink';
import { PositionBanner } from '../../../shared/position/PositionBanner';
import { ShipInstrumentsRow } from '../../../shared/ship/ShipInstrumentsRow';
import { OwnPositionStatus } from '../../shared/OwnPositionStatus';
import { useAccuracyFigure } from '../../shared/useAccuracyFigure';
import { TargetSilhouette, type SilhouetteName } from '../TargetSilhouette';
import { TYPE_GROUPS, type TypeGroup } from '../targetStyles';
import { useRadarSelector, useRadarSnapshot, type VesselFeed } from '../useRadar';
import { joinDetails } from '../useTargetFormats';
import { SourceStatus } from './SourceStatus';
import { TargetList } from './TargetList';

const LEGEND_SILHOUETTES: Record<TypeGroup, SilhouetteName> = {
  cargo: 'cargo',
  tanker: 'tanker',
  passenger: 'passenger',
  smallCraft: 'boat',
  service: 'workboat',
  other: 'unknown',
};

/** The distress signals that cannot be plotted, and any doubt about own position. */
function PositionNotices() {
  const { t } = useTranslation('radar');
  const { ownPosition, distressSignals } = useRadarSnapshot();
  const unplottedSignals = distressSignals.filter(
    signal => !signal.position || !ownPosition.position,
  );
  return (
    <>
      {unplottedSignals.map(({ mmsi, kind, position }) => (
        <Notice
          key={mmsi}
          tone="danger"
          title={t('distressTitle', { kind: t(`beacon.${kind}`) })}
          message={joinDetails(
            t('unnamed', { mmsi }),
            position ? formatPosition(position, 3) : t('noBeaconPosition'),
          )}
        />
      ))}
      <PositionBanner {...ownPosition} />
    </>
  );
}

function OwnPositionPanel() {
  const { t } = useTranslation('radar');
  const ownPosition = useRadarSelector(snapshot => snapshot.ownPosition);
  const headingDeg = useRadarSelector(snapshot => snapshot.ownHeadingDeg);
  const { fix } = ownPosition;
  const accuracyFigure = useAccuracyFigure(fix);
  return (
    <>
      <OwnPositionStatus {...ownPosition} />
      {fix && (
        <Section title={t('risk.ownShip')}>
          <ListGroup>
            <FigureRow
              figures={[{ label: t('heading'), value: formatBearing(headingDeg) }, accuracyFigure]}
            />
            <ReadingRow label={t('position')} value={formatPosition(fix, 3)} />
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const Legend = memo(function Legend() {
  const { t } = useTranslation('radar');
  return (
    <View style={layout.wrappedRow}>
      {TYPE_GROUPS.map(group => (
        <View key={group} style={[layout.tightRow, layout.shrink]}>
          <TargetSilhouette name={LEGEND_SILHOUETTES[group]} colorName={group} width={30} />
          <AppText variant="caption" color="muted" style={layout.shrink}>
            {t(`group.${group}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

interface TargetOverviewProps {
  feed: VesselFeed;
  /** Null while the search is closed. */
  query: string | null;
  onSelect(targetId: string): void;
}

/** The sheet's content while no target is selected. */
export function TargetOverview({ feed, query, onSelect }: TargetOverviewProps) {
  const { t } = useTranslation('radar');
  if (query !== null) return <TargetList query={query} onSelect={onSelect} />;
  return (
    <>
      <PositionNotices />
      <TargetList query={null} onSelect={onSelect} />
      <SourceStatus feed={feed} />
      <OwnPositionPanel />
      <ListGroup>
        <ShipInstrumentsRow />
      </ListGroup>
      <Legend />
      <AppText variant="caption" color="muted">
        {t('aisOnly')}
      </AppText>
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
    </>
  );
}
