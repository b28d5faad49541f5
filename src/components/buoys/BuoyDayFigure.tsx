import type { Buoy, BuoyShape } from '../../domain/buoys/buoy';
import { useLanguage } from '../../i18n/useLanguage';
import { SCENE_WIDTH, SignalScene, type SceneFrameProps } from '../diagrams/SignalScene';
import { BuoySymbol } from './BuoySymbol';
import { describeBuoy } from './describeBuoy';

const BASE_Y = 102;

interface BuoyDayFigureProps extends SceneFrameProps {
  buoy: Buoy;
  shape?: BuoyShape;
}

/** A mark by day. Neither the picture nor its description names it. */
export function BuoyDayFigure({ buoy, shape, isThumbnail }: BuoyDayFigureProps) {
  const { language } = useLanguage();
  return (
    <SignalScene description={describeBuoy(buoy, language, shape)} isThumbnail={isThumbnail}>
      <BuoySymbol buoy={buoy} shape={shape} x={SCENE_WIDTH / 2} y={BASE_Y} />
    </SignalScene>
  );
}
