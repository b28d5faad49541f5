import type { ViewStyle } from 'react-native';
import { Circle } from 'react-native-svg';
import { vesselCatalog } from '../../../../../catalog/vessels';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import {
  createScaleMatrix,
  type VectorShape,
} from '../../../../../components/diagrams/vectorShape';
import { VectorShapes } from '../../../../../components/diagrams/VectorShapes';
import { VesselPlan } from '../../../../../components/diagrams/VesselPlan';
import { NightThemeScrim } from '../../../../../components/lights/NightThemeScrim';
import type { Setup } from '../../../../../domain/encounters/scenario';
import { listSightings } from '../../../../../domain/encounters/sightings';
import { createInitialFrame } from '../../../../../domain/encounters/simulation';
import { PLAN_VIEW_COLORS, SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { buildSightedVesselShape } from './buildSightedVesselShape';
import { listSkyAndSeaShapes } from './listSkyAndSeaShapes';
import { buildSeaPath } from './scenePaths';

const SIZE = { width: 320, height: 170 };
export const SCENE_PICTURE_ASPECT_RATIO = SIZE.width / SIZE.height;
const HORIZON_Y = 112;
const SEA_PATH = buildSeaPath(1, SIZE.width, SIZE.height - HORIZON_Y, 40);
const VESSEL_SIZE = { width: 180, height: 100 };
const VESSEL_ORIGIN = { x: 208, y: HORIZON_Y + 8 };
const PLAN_CENTER = { x: 56, y: 60 };
const PLAN_RADIUS = 46;
const MAX_ECHO_RADIUS = 34;

function listViewShapes(setup: Setup): VectorShape[] {
  const { visibility } = setup;
  const sighting = listSightings(createInitialFrame(setup, vesselCatalog.getById), setup).at(-1);
  const seascape = listSkyAndSeaShapes({ ...SIZE, horizonY: HORIZON_Y }, visibility).concat({
    d: SEA_PATH,
    fill: SEASCAPE_COLORS[visibility].crest,
    fillOpacity: 0.5,
    transform: createScaleMatrix(1, { x: 0, y: HORIZON_Y }),
  });
  if (!sighting) return seascape;
  const vessel = buildSightedVesselShape({
    sighting: { ...sighting, hiddenHeightM: 0 },
    visibility,
    maxSize: VESSEL_SIZE,
    scale: 1,
  });
  return [...seascape, { transform: createScaleMatrix(1, VESSEL_ORIGIN), shapes: [vessel] }];
}

/** The start of an encounter: the nearest vessel in sight, and a head-up plan of the radar's echoes. */
export function ScenePicture({ setup, style }: { setup: Setup; style?: ViewStyle }) {
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const { visibility, own } = setup;
  const echoes = setup.targets.filter(target => !target.isHiddenFromRadar);
  const maxRangeNm = Math.max(...echoes.map(echo => echo.rangeNm));
  return (
    <Diagram {...SIZE} style={style}>
      <VectorShapes shapes={listViewShapes(setup)} />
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
}
