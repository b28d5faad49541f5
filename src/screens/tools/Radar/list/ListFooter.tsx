import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { Section } from '../../../../components/common/Section';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { AttributionLink } from '../../../shared/feeds/AttributionLink';
import { ShipInstrumentsRow } from '../../../shared/ship/ShipInstrumentsRow';
import { OwnPositionStatus } from '../../shared/OwnPositionStatus';
import { useAccuracyFigure } from '../../shared/useAccuracyFigure';
import { TargetSilhouette, type SilhouetteName } from '../TargetSilhouette';
import { TYPE_GROUPS, type TypeGroup } from '../targetStyles';
import { useRadarSelector, type VesselFeed } from '../useRadar';
import { SourceStatus } from './SourceStatus';

const LEGEND_SILHOUETTES: Record<TypeGroup, SilhouetteName> = {
  cargo: 'cargo',
  tanker: 'tanker',
  passenger: 'passenger',
  smallCraft: 'boat',
  service: 'workboat',
  other: 'unknown',
};

// Each reading subscribes to its own value, so a fix renders only the readings that it changes.
function OwnStatus() {
  return <OwnPositionStatus {...useRadarSelector(snapshot => snapshot.ownPosition)} />;
}

function OwnFigures() {
  const { t } = useTranslation('radar');
  const headingText = useRadarSelector(snapshot => formatBearing(snapshot.ownHeadingDeg));
  const accuracyM = useRadarSelector(({ ownPosition }) => ownPosition.fix?.accuracyM);
  const accuracyFigure = useAccuracyFigure(accuracyM);
  return <FigureRow figures={[{ label: t('heading'), value: headingText }, accuracyFigure]} />;
}

function OwnCoordinates() {
  const { t } = useTranslation('radar');
  const text = useRadarSelector(({ ownPosition: { fix } }) => (fix ? formatPosition(fix, 3) : ''));
  return <ReadingRow label={t('position')} value={text} />;
}

function OwnShipSection() {
  const { t } = useTranslation('radar');
  const hasFix = useRadarSelector(snapshot => snapshot.ownPosition.fix !== null);
  if (!hasFix) return null;
  return (
    <Section title={t('risk.ownShip')}>
      <ListGroup>
        <OwnFigures />
        <OwnCoordinates />
      </ListGroup>
    </Section>
  );
}

function Legend() {
  const { t } = useTranslation('radar');
  return (
    <View style={layout.wrappedRow}>
      {TYPE_GROUPS.map(group => (
        <View key={group} style={[layout.tightRow, styles.legendItem]}>
          <TargetSilhouette name={LEGEND_SILHOUETTES[group]} colorName={group} width={30} />
          <AppText variant="caption" color="muted" style={layout.shrink}>
            {t(`group.${group}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Below the targets: the state of their sources, own ship and the legend. */
export const ListFooter = memo(function ListFooter({ feed }: { feed: VesselFeed }) {
  const { t } = useTranslation('radar');
  return (
    <>
      <SourceStatus feed={feed} />
      <OwnStatus />
      <ListGroup>
        <ShipInstrumentsRow />
      </ListGroup>
      <OwnShipSection />
      <Legend />
      <AppText variant="caption" color="muted">
        {t('aisOnly')}
      </AppText>
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
    </>
  );
});

const styles = StyleSheet.create({
  legendItem: { minWidth: '48%', flexShrink: 1 },
});
