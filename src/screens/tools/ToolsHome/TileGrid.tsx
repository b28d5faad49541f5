import { useMemo } from 'react';
import { portCatalog } from '../../../catalog/ports';
import { Grid } from '../../../components/common/Grid';
import { useHasSidePanel } from '../../../components/frame/pane';
import { TabletTextScope } from '../../../components/quiz/TabletTextScope';
import { computeLocalOutlook } from '../../../domain/tides/localOutlook';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';
import { useMinuteMs } from '../shared/useMinuteMs';
import { AnchorTile } from './tiles/AnchorTile';
import { PassageTile } from './tiles/PassageTile';
import { RadarTile } from './tiles/RadarTile';
import { SunTile } from './tiles/SunTile';
import { TideTile } from './tiles/TideTile';
import { WindTile } from './tiles/WindTile';

export function TileGrid() {
  const position = useCoarseChosenPosition();
  const hasSidePanel = useHasSidePanel();
  const nowMs = useMinuteMs();
  const outlook = useMemo(
    () => position && computeLocalOutlook(portCatalog.listAll(), position, nowMs),
    [position, nowMs],
  );
  return (
    <TabletTextScope>
      <Grid maxColumnCount={hasSidePanel ? 3 : 2}>
        <TideTile outlook={outlook} nowMs={nowMs} />
        <SunTile outlook={outlook} position={position} nowMs={nowMs} />
        <RadarTile />
        <AnchorTile />
        <PassageTile nowMs={nowMs} />
        <WindTile position={position} />
      </Grid>
    </TabletTextScope>
  );
}
