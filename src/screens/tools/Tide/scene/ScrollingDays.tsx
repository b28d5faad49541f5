import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SharedValue } from 'react-native-reanimated';
import { computeSkyOutline } from '../../../../domain/celestial/skyOutline';
import type { Port } from '../../../../domain/tides/port';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { CursorMarks } from './CursorMarks';
import { DayLabels } from './DayLabels';
import { DayLayer } from './DayLayer';
import { DayPicture } from './DayPicture';
import { HeightAxis } from './HeightAxis';
import { layOutExtremeLabels } from './layOutExtremeLabels';
import type { SceneScale } from './sceneScale';

const getSkyOutline = weakMapMemoize(computeSkyOutline);

interface ScrollingDaysProps {
  port: Port;
  days: readonly TideDay[];
  /** The first and last of `days` to draw. */
  firstIndex: number;
  lastIndex: number;
  cursorMs: SharedValue<number>;
  scale: SceneScale;
}

/** A scroll renders it only at midnight. The labels pass over the cursor's line. */
export function ScrollingDays(props: ScrollingDaysProps) {
  const { port, days, firstIndex, lastIndex, cursorMs, scale } = props;
  const layerProps = { cursorMs, scale };
  const extremeLabels = layOutExtremeLabels(days, scale);
  const drawnDays = days.slice(firstIndex, lastIndex + 1);
  return (
    <>
      {drawnDays.map(day => (
        <DayLayer key={day.date} day={day} {...layerProps}>
          <DayPicture
            day={day}
            sky={getSkyOutline(port, day)}
            isSouthUp={port.lat < 0}
            scale={scale}
          />
        </DayLayer>
      ))}
      <HeightAxis scale={scale} />
      <CursorMarks
        days={drawnDays}
        skies={drawnDays.map(day => getSkyOutline(port, day))}
        extremeLabels={extremeLabels}
        {...layerProps}
      />
      {drawnDays.map(day => (
        <DayLayer key={day.date} day={day} {...layerProps}>
          <DayLabels port={port} day={day} extremeLabels={extremeLabels} scale={scale} />
        </DayLayer>
      ))}
    </>
  );
}
