import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../../components/common/AppText';
import { Grid } from '../../../../../components/common/Grid';
import { IconTile } from '../../../../../components/common/IconTile';
import { Notice } from '../../../../../components/common/Notice';
import { Section } from '../../../../../components/common/Section';
import {
  createWaypoint,
  MAX_WAYPOINT_COUNT,
  MIN_WAYPOINT_COUNT,
  type Waypoint,
} from '../../../../../domain/passages/passage';
import type { Port } from '../../../../../domain/tides/port';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { PortPickerSheet } from '../../../../shared/PortPickerSheet';
import { usePassageFormats } from '../../shared/usePassageFormats';

interface WaypointSourcesProps {
  waypointCount: number;
  distanceNm: number;
  isSubmitted: boolean;
  onOpenForm(): void;
  onOpenMap(): void;
  onAdd(waypoint: Waypoint): void;
}

/** The three ways to add a waypoint, and the errors about their number. */
export function WaypointSources({
  waypointCount,
  distanceNm,
  isSubmitted,
  onOpenForm,
  onOpenMap,
  onAdd,
}: WaypointSourcesProps) {
  const { t } = useTranslation('passages');
  const { getText } = useLanguage();
  const routeSize = usePassageFormats().formatRouteSize(waypointCount, distanceNm);
  const [isPickingPort, setIsPickingPort] = useState(false);
  const isFull = waypointCount >= MAX_WAYPOINT_COUNT;

  function addPort(port: Port) {
    // A port can be pressed again while the sheet slides away.
    if (isPickingPort) onAdd(createWaypoint(port, getText(port, 'name')));
  }

  return (
    <Section title={t('waypoints')}>
      {isSubmitted && waypointCount < MIN_WAYPOINT_COUNT && (
        <Notice tone="danger" title={t('tooFewWaypoints')} />
      )}
      {isFull ? (
        <Notice title={t('routeFull', { max: MAX_WAYPOINT_COUNT })} />
      ) : (
        <Grid columnCount={3}>
          <IconTile icon="keyboard-outline" title={t('add.typed')} onPress={onOpenForm} />
          <IconTile icon="anchor" title={t('add.port')} onPress={() => setIsPickingPort(true)} />
          <IconTile icon="map-marker-plus" title={t('add.map')} onPress={onOpenMap} />
        </Grid>
      )}
      {waypointCount > 0 && (
        <AppText aria-live="polite" variant="caption" color="muted">
          {routeSize}
        </AppText>
      )}
      <PortPickerSheet
        isVisible={isPickingPort}
        onSelect={addPort}
        onClose={() => setIsPickingPort(false)}
      />
    </Section>
  );
}
