import { memo } from 'react';
import type { ViewStyle } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { vesselCatalog } from '../../../../../catalog/vessels';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../../components/diagrams/VesselPlan';
import { NightThemeScrim } from '../../../../../components/lights/NightThemeScrim';
import type { Setup } from '../../../../../domain/encounters/scenario';
import { listSightings } from '../../../../../domain/encounters/sightings';
import { createInitialFrame } from '../../../../../domain/encounters/simulation';
import { PLAN_VIEW_COLORS, SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { buildSeaPath } from './scenePaths';
import { SightedVessel } from './SightedVessel';
import { SkyAndSea } from './SkyAndSea';

const SIZE = { width: 320, height: 170 };
export const SCENE_PICTURE_ASPECT_RATIO = SIZE.width / SIZE.height;
const HORIZON_Y = 112;
const SEA_PATH = buildSeaPath(1, SIZE.width, SIZE.height - HORIZON_Y, 40);
const VESSEL_SIZE = { width: 180, height: 100 };
const PLAN_CENTER = { x: 56, y: 60 };
const PLAN_RADIUS = 46;
const MAX_ECHO_RADIUS = 34;

/** The start of an encounter: the nearest vessel in sight, and a head-up plan of the radar's echoes. */
export const ScenePicture = memo(function ScenePicture({
  setup,
  style,
}: {
  setup: Setup;
  style?: ViewStyle;
}) {
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const { visibility, own } = setup;
  const sighting = listSightings(createInitialFrame(setup, vesselCatalog.getById), setup).at(-1);
  const echoes = setup.targets.filter(target => !target.isHiddenFromRadar);
  const maxRangeNm = Math.max(...echoes.map(echo => echo.rangeNm));
  return (
    <Diagram {...SIZE} style={style}>
      <SkyAndSea {...SIZE} horizonY={HORIZON_Y} visibility={visibility} />
      <Path
        d={SEA_PATH}
        fill={SEASCAPE_COLORS[visibility].crest}
        fillOpacity={0.5}
        transform={`translate(0 ${HORIZON_Y})`}
      />
      {sighting && (
        <G transform={`translate(208 ${HORIZON_Y + 8})`}>
          <SightedVessel
            sighting={{ ...sighting, hiddenHeightM: 0 }}
            visibility={visibility}
            maxSize={VESSEL_SIZE}
            scale={1}
          />
        </G>
      )}
      {visibility !== 'night' && <NightThemeScrim {...SIZE} />}
      <Circle
        cx={PLAN_CENTER.x}
        cy={PLAN_CENTER.y}
        r={PLAN_RADIUS}
        fill={colors.edge}
        fillOpacity={0.88}
        stroke={colors.grid}
      />
      <VesselPlan {...PLAN_CENTER} headingDeg={0} color={colors.ownShip} length={18} />
      {echoes.map(({ rangeNm, bearingDeg, courseDeg }, index) => (
        <VesselPlan
          key={index}
          {...getPolarPoint(
            PLAN_CENTER,
            (MAX_ECHO_RADIUS * rangeNm) / maxRangeNm,
            bearingDeg - own.courseDeg,
          )}
          headingDeg={courseDeg - own.courseDeg}
          color={colors.danger}
          length={16}
        />
      ))}
    </Diagram>
  );
});
