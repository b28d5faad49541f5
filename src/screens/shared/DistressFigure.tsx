import { G, Path, Rect } from 'react-native-svg';
import { vesselCatalog } from '../../catalog/vessels';
import { buildScatterPath } from '../../components/diagrams/buildScatterPath';
import { Lettering } from '../../components/diagrams/Lettering';
import { Shading } from '../../components/diagrams/Shading';
import {
  Deck,
  SignalMast,
  Wheelhouse,
  WHEELHOUSE_HORIZON_Y,
} from '../../components/diagrams/shipboardScenery';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  SignalScene,
  type SceneFrameProps,
} from '../../components/diagrams/SignalScene';
import { HullGroup } from '../../components/lights/HullGroup';
import type { DistressSignal } from '../../domain/distress/distressSignal';
import { useLanguage } from '../../i18n/useLanguage';
import { DAY_BACKDROP_COLORS, PAINT_COLORS } from '../../styles/markColors';
import { useTheme } from '../../styles/theme';

const VESSEL_BEARING_DEG = 70;
const VESSEL_WATERLINE_Y = 100.5;
const HALYARD_X = 60;
const RIPPLE_PATH = buildScatterPath(40, { width: SCENE_WIDTH, topY: 0, height: SCENE_HEIGHT }, 12);

function SeaFromAbove() {
  const { nearSea, ripple } = DAY_BACKDROP_COLORS[useTheme().name];
  return (
    <>
      <Rect x={-SCENE_WIDTH} width={3 * SCENE_WIDTH} height={SCENE_HEIGHT} fill={nearSea} />
      <Path d={RIPPLE_PATH} stroke={ripple} strokeOpacity={0.5} strokeWidth={0.6} />
    </>
  );
}

function Shore() {
  return (
    <>
      <Path d="M-16 68Q8 58 34 72T96 78T176 70V92H-16Z" fill={PAINT_COLORS.hull} />
      <Path d="M-16 88Q60 83 176 89V97Q120 102 70 99T-16 99Z" fill={PAINT_COLORS.steel} />
      <Path
        d="M176 97Q120 102 70 99T-16 99"
        fill="none"
        stroke={PAINT_COLORS.white}
        strokeOpacity={0.6}
        strokeWidth={1.4}
      />
    </>
  );
}

const SCENERY = {
  shore: <Shore />,
  deck: <Deck />,
  mast: <SignalMast halyardX={HALYARD_X} />,
  wheelhouse: <Wheelhouse />,
  aerial: <SeaFromAbove />,
};

interface DistressFigureProps extends SceneFrameProps {
  /** A distress signal or a life-saving signal. */
  signal: Pick<DistressSignal, 'nameEn' | 'nameAr' | 'picture'>;
}

export function DistressFigure({ signal, isThumbnail }: DistressFigureProps) {
  const { getText } = useLanguage();
  const { isNight, setting, vessel, shapes, labels } = signal.picture;
  const paths = shapes.map(({ color, isShaded, transform, ...shape }, index) => (
    <G key={index} transform={transform}>
      <Path
        {...shape}
        fill={shape.strokeWidth ? 'none' : PAINT_COLORS[color]}
        stroke={shape.strokeWidth ? PAINT_COLORS[color] : 'none'}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isShaded && <Shading d={shape.d} profile={setting === 'mast' ? 'cloth' : 'round'} />}
    </G>
  ));
  return (
    <SignalScene
      isNight={isNight}
      isThumbnail={isThumbnail}
      description={getText(signal, 'name')}
      horizonY={setting === 'wheelhouse' ? WHEELHOUSE_HORIZON_Y : undefined}
      foreground={
        <>
          {setting !== 'afloat' && SCENERY[setting]}
          {setting !== 'afloat' && paths}
          {labels.map(label => (
            <Lettering key={label.text} {...label} color={PAINT_COLORS[label.color]} />
          ))}
        </>
      }
    >
      {vessel && (
        <HullGroup
          vessel={vesselCatalog.getById(vessel.id)}
          bearingDeg={VESSEL_BEARING_DEG}
          placement={{ x: vessel.x, y: VESSEL_WATERLINE_Y, unitsPerM: vessel.unitsPerM }}
          timeOfDay={isNight ? 'night' : 'day'}
          isDetailed
        />
      )}
      {setting === 'afloat' && paths}
    </SignalScene>
  );
}
