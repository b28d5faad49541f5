import { G, Path } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import type { Buoy, BuoyShape } from '../../domain/buoys/buoy';
import { useLanguage } from '../../i18n/useLanguage';
import { PAINT_COLORS } from '../../styles/markColors';
import { SCENE_WIDTH, SignalScene, type SceneFrameProps } from '../diagrams/SignalScene';
import { BODY_SHAPES } from './buoyShapes';
import { BuoySymbol } from './BuoySymbol';
import { describeBuoy } from './describeBuoy';

const BASE_Y = 102;
/** The shadow and the foam are drawn for a body of this width. */
const WASH_WIDTH = 40;

interface BuoyDayFigureProps extends SceneFrameProps {
  buoy: Buoy;
  shape?: BuoyShape;
}

/** A mark by day. Neither the picture nor its description names it. */
export function BuoyDayFigure({
  buoy,
  shape = getItemAt(buoy.shapes, 0),
  isThumbnail,
}: BuoyDayFigureProps) {
  const { language } = useLanguage();
  return (
    <SignalScene
      description={describeBuoy(buoy, language, shape)}
      isThumbnail={isThumbnail}
      foreground={
        // A coloured reflection could be taken for another band, so the mark only darkens the water.
        <G
          transform={[BODY_SHAPES[shape].width / WASH_WIDTH, 0, 0, 1, SCENE_WIDTH / 2, BASE_Y]}
          fill="none"
          strokeLinecap="round"
        >
          <Path
            d="M-19 0h38M-15 3h33M-17 6h27M-7 9h19"
            stroke={PAINT_COLORS.black}
            strokeOpacity={0.2}
            strokeWidth={1.8}
          />
          <Path
            d="M-25 -2q5 1.4 11 0.6M-7 -1.4h9M13 -1.4q6 0.8 12 -0.6"
            stroke={PAINT_COLORS.white}
            strokeOpacity={0.55}
            strokeWidth={0.8}
          />
        </G>
      }
    >
      <BuoySymbol buoy={buoy} shape={shape} x={SCENE_WIDTH / 2} y={BASE_Y} />
    </SignalScene>
  );
}
