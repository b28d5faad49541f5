import { G } from 'react-native-svg';
import type { Flag } from '../../domain/flags/flag';
import { useLanguage } from '../../i18n/useLanguage';
import { SignalMast } from '../diagrams/shipboardScenery';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  SignalScene,
  WIDE_SCENE_WIDTH,
  type SceneFrameProps,
} from '../diagrams/SignalScene';
import { describeHoist } from './describeHoist';
import { FLAG_OUTLINES } from './flagGeometry';
import { FlagSymbol } from './FlagSymbol';

/** The length of halyard that each flag takes, before scaling. */
const SLOT_HEIGHT = 53;
const TOP_MARGIN = 7;
const BOTTOM_MARGIN = 24;
const SINGLE_FLAG_SCALE = 1.3;
const HOIST_SCALE = 0.8;
const MAST_CLEARANCE = 24;
const MAX_HOIST_WIDTH = 120;

interface HoistFigureProps extends SceneFrameProps {
  /** From the top down. */
  flags: readonly Flag[];
}

function layOutHoist(flags: readonly Flag[]) {
  const flagWidth = Math.max(...flags.map(flag => FLAG_OUTLINES[flag.design.outline].width));
  const scale = Math.min(
    flags.length === 1 ? SINGLE_FLAG_SCALE : HOIST_SCALE,
    MAX_HOIST_WIDTH / flagWidth,
  );
  const hoistHeight = scale * SLOT_HEIGHT * flags.length;
  const height = Math.max(SCENE_HEIGHT, TOP_MARGIN + hoistHeight + BOTTOM_MARGIN);
  const left = (SCENE_WIDTH + MAST_CLEARANCE - scale * flagWidth) / 2;
  const top = (TOP_MARGIN + height - BOTTOM_MARGIN - hoistHeight) / 2;
  return { scale, height, left, top };
}

/** Returns the aspect ratio of a full-width `HoistFigure` of `flags`. */
export function getHoistAspectRatio(flags: readonly Flag[]): number {
  return WIDE_SCENE_WIDTH / layOutHoist(flags).height;
}

/** One or more flags on a halyard. Neither the picture nor its description names them. */
export function HoistFigure({ flags, isThumbnail }: HoistFigureProps) {
  const { language } = useLanguage();
  const { scale, height, left, top } = layOutHoist(flags);
  return (
    <SignalScene
      height={height}
      description={describeHoist(flags, language)}
      isThumbnail={isThumbnail}
      foreground={
        <>
          <SignalMast sceneHeight={height} halyardX={left} />
          <G transform={[scale, 0, 0, scale, left, top]}>
            {flags.map(({ design }, index) => (
              <FlagSymbol
                key={index}
                design={design}
                x={0}
                y={(index + 0.5) * SLOT_HEIGHT - FLAG_OUTLINES[design.outline].height / 2}
              />
            ))}
          </G>
        </>
      }
    />
  );
}
