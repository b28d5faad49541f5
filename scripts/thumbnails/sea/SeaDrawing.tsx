import { Fragment } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { BeaufortForce } from '../../../src/domain/weather/getBeaufortForce';
import {
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../../src/screens/tools/shared/sea/sceneSize';
import { getSeaPalette } from '../../../src/styles/seaColors';
import { useTheme } from '../../../src/styles/theme';
import { FlagBuoy } from './FlagBuoy';
import { SEA_APPEARANCES } from './seaAppearance';
import { buildWaveRows, type WaveRow } from './seaGeometry';

const BUOY_ROW_INDEX = 6;
/** Below this force the waves are translucent, so that the sky's reflection shows. */
const OPAQUE_WATER_FORCE = 3;
const MAX_HAZE_OPACITY = 0.38;
const CLOUD_PATH = 'M0,0a7,7 0 0 1 9,-8a12,12 0 0 1 22,-4a9,9 0 0 1 14,4a7,7 0 0 1 10,8Z';
const CLOUD_TRANSFORMS = [
  'translate(240 38)',
  'translate(28 30) scale(0.7)',
  'translate(150 50) scale(0.55)',
  'translate(110 24) scale(1.6 1)',
  'translate(285 20) scale(1.8 1.1)',
  'translate(-30 18) scale(2.4 1.2)',
  'translate(170 16) scale(2.6 1.2)',
];

/** The open sea as it looks in `force`. */
export function SeaDrawing({ force, hasBuoy }: { force: BeaufortForce; hasBuoy: boolean }) {
  const palette = getSeaPalette(useTheme().name, force);
  const appearance = SEA_APPEARANCES[force];
  const gradients = {
    sky: [palette.zenith, palette.horizon],
    reflection: [palette.horizon, palette.crest],
    wave: [palette.crest, palette.trough],
  };
  const getFoamStroke = ({ scale }: WaveRow) =>
    ({
      fill: 'none',
      stroke: palette.foam,
      strokeLinecap: 'round',
      strokeWidth: 1.3 * scale,
    }) as const;

  return (
    <Svg viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
      <Defs>
        {Object.entries(gradients).map(([name, [topColor, bottomColor]]) => (
          <LinearGradient key={name} id={name} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        ))}
      </Defs>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill="url(#reflection)" />
      <Rect width={SCENE_WIDTH} height={HORIZON_Y} fill="url(#sky)" />
      {CLOUD_TRANSFORMS.slice(0, 1 + Math.floor(force / 2)).map(transform => (
        <Path
          key={transform}
          d={CLOUD_PATH}
          transform={transform}
          fill={palette.cloud}
          opacity={0.8}
        />
      ))}
      {buildWaveRows(appearance).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {hasBuoy && rowIndex === BUOY_ROW_INDEX && (
            <FlagBuoy force={force} row={row} color={palette.buoy} />
          )}
          <Path
            d={row.waterPath}
            fill="url(#wave)"
            fillOpacity={Math.min(1, force / OPAQUE_WATER_FORCE) ** 2}
          />
          {row.streakPath !== '' && (
            <Path d={row.streakPath} {...getFoamStroke(row)} strokeOpacity={0.6} />
          )}
          {row.foamPath !== '' && <Path d={row.foamPath} fill={palette.foam} />}
          {row.sprayPath !== '' && <Path d={row.sprayPath} {...getFoamStroke(row)} />}
        </Fragment>
      ))}
      <Rect
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        fill={palette.foam}
        opacity={MAX_HAZE_OPACITY * appearance.spray ** 3}
      />
    </Svg>
  );
}
