import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from '../../../../components/common/FigureRow';
import { IconButton } from '../../../../components/common/IconButton';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Slider } from '../../../../components/common/Slider';
import { getItemAt } from '../../../../domain/arrays';
import { getLeastRangeNm, type Frame, type Run } from '../../../../domain/encounters/simulation';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { formatRangeNm, formatRunTime } from '../shared/formatReadings';
import { InstrumentPanel } from '../shared/scene/InstrumentPanel';
import { useTicker } from '../shared/useTicker';
import { TrackPlot } from './TrackPlot';

const REPLAY_DURATION_S = 10;

function getNearestRangeNm({ own, targets }: Frame): number {
  return Math.min(...targets.map(target => getLeastRangeNm(own, target)));
}

function findClosestFrameIndex({ frames }: Run): number {
  const rangesNm = frames.map(getNearestRangeNm);
  return rangesNm.indexOf(Math.min(...rangesNm));
}

/** Opens at the closest approach. */
export function RunReplay({ run }: { run: Run }) {
  const { t } = useTranslation('simulator');
  const [closestIndex] = useState(() => findClosestFrameIndex(run));
  const [frameIndex, setFrameIndex] = useState(closestIndex);
  const [isStarted, setIsStarted] = useState(false);
  const lastIndex = run.frames.length - 1;
  const frame = getItemAt(run.frames, frameIndex);
  const isPlaying = useTicker(isStarted && frameIndex < lastIndex, durationS =>
    setFrameIndex(index =>
      Math.min(index + Math.ceil((lastIndex * durationS) / REPLAY_DURATION_S), lastIndex),
    ),
  );

  function togglePlayback() {
    if (!isPlaying && (frameIndex === closestIndex || frameIndex === lastIndex)) setFrameIndex(0);
    setIsStarted(!isPlaying);
  }

  function seekFrame(index: number) {
    setIsStarted(false);
    setFrameIndex(index);
  }

  return (
    <>
      <InstrumentPanel>
        <TrackPlot run={run} frameIndex={frameIndex} />
        <FigureRow
          surface="slate"
          figures={[
            { label: t('time'), value: formatRunTime(frame.timeS) },
            { label: t('heading'), value: formatBearing(frame.own.headingDeg) },
            {
              label: t(frameIndex === closestIndex ? 'closest' : 'range'),
              value: t('miles', { value: formatRangeNm(getNearestRangeNm(frame)) }),
            },
          ]}
        />
      </InstrumentPanel>
      <LeftToRight style={layout.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'replay')}
          color="primary"
          background="tint"
          onPress={togglePlayback}
        />
        <View style={layout.fill}>
          <Slider
            label={t('time')}
            value={frameIndex}
            valueText={formatRunTime(frame.timeS)}
            min={0}
            max={lastIndex}
            step={1}
            onChange={seekFrame}
          />
        </View>
      </LeftToRight>
    </>
  );
}
