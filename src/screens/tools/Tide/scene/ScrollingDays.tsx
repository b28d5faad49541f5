import { memo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { createRange } from '../../../../domain/arrays';
import type { Port } from '../../../../domain/tides/port';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { CursorMarks } from './CursorMarks';
import { HeightAxis } from './HeightAxis';
import { layOutExtremeLabels, type ExtremeLabel } from './layOutExtremeLabels';
import { getTileRange, listDaysInRange, type SceneScale } from './sceneScale';
import { SlidingTile } from './SlidingTile';
import { TileLabels } from './TileLabels';
import { TileMoon } from './TileMoon';
import { TilePicture } from './TilePicture';

interface SceneProps {
  port: Port;
  days: readonly TideDay[];
  anchorMs: number;
  cursorMs: SharedValue<number>;
  /** The time under the cursor, or null during a scroll. */
  restingMs: number | null;
  scale: SceneScale;
}

interface TileProps extends SceneProps {
  tileIndex: number;
  extremeLabels: readonly ExtremeLabel[];
}

function Tile(props: TileProps) {
  const { port, days, tileIndex, anchorMs, cursorMs, restingMs, extremeLabels, scale } = props;
  const range = getTileRange(tileIndex, anchorMs, scale);
  if (listDaysInRange(days, range).length === 0) return null;
  const tile = { port, days, range, scale };
  return (
    <SlidingTile
      startMs={range.startMs}
      cursorMs={cursorMs}
      scale={scale}
      picture={<TilePicture {...tile} />}
      overlay={
        <>
          <TileMoon {...tile} restingMs={restingMs} />
          <TileLabels {...tile} extremeLabels={extremeLabels} restingMs={restingMs} />
        </>
      }
    />
  );
}

/** Draws the tiles from `firstIndex` to `lastIndex`. A scroll renders it at its ends and at midnight. */
export const ScrollingDays = memo(function ScrollingDays({
  firstIndex,
  lastIndex,
  hasScrolled,
  ...scene
}: SceneProps & { firstIndex: number; lastIndex: number; hasScrolled: boolean }) {
  const { port, days, anchorMs, cursorMs, restingMs, scale } = scene;
  const drawnDays = listDaysInRange(days, {
    startMs: getTileRange(firstIndex, anchorMs, scale).startMs,
    endMs: getTileRange(lastIndex, anchorMs, scale).endMs,
  });
  const extremeLabels = layOutExtremeLabels(drawnDays, scale, restingMs);
  const tileIndexes = createRange(lastIndex - firstIndex + 1).map(index => firstIndex + index);
  return (
    <>
      {tileIndexes.map(tileIndex => (
        <Tile key={tileIndex} {...scene} tileIndex={tileIndex} extremeLabels={extremeLabels} />
      ))}
      <HeightAxis days={drawnDays} {...{ scale, extremeLabels, restingMs }} />
      <CursorMarks
        days={drawnDays}
        {...{ port, extremeLabels, cursorMs, scale }}
        stillMs={hasScrolled ? null : restingMs}
      />
    </>
  );
});
