import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { createRange } from '../../../../../domain/arrays';
import { normalizeBearing } from '../../../../../domain/geodesy/angles';
import { padNumber } from '../../../../../domain/text/formatNumbers';
import { useTheme } from '../../../../../styles/theme';
import { FONT_FAMILIES } from '../../../../../styles/typography';
import { formatFineBearing } from '../formatReadings';
import { VIEW_CENTER_X, VIEW_SIZE, type BridgeProjection } from './bridgeProjection';

const TAPE_HEIGHT = 28;
/** Outside these distances from the centre, the readout or the edge would cut a label. */
const MIN_LABEL_OFFSET = 39;
const MAX_LABEL_OFFSET = VIEW_CENTER_X - 12;
const HEADING_MARK_INSET = 7;

interface CompassTapeProps {
  projection: BridgeProjection;
  headingDeg: number;
}

/** True bearings across the top of the view. The heading mark stays at the edge nearest the bow. */
export const CompassTape = memo(function CompassTape({ projection, headingDeg }: CompassTapeProps) {
  const { colors } = useTheme();
  const { lookDeg, fieldDeg, isMagnified, getX } = projection;
  const tickStepDeg = isMagnified ? 0.5 : 2.5;
  const labelStepDeg = isMagnified ? 2 : 20;
  const firstTickDeg = Math.floor((lookDeg - fieldDeg / 2) / tickStepDeg) * tickStepDeg;
  const ticks = createRange(Math.ceil(fieldDeg / tickStepDeg) + 2).map(index => {
    const bearingDeg = firstTickDeg + index * tickStepDeg;
    return { bearingDeg, x: getX(bearingDeg), isMajor: bearingDeg % labelStepDeg === 0 };
  });
  const tickPath = ticks
    .map(({ x, isMajor }) => `M${x.toFixed(1)} ${TAPE_HEIGHT}v${isMajor ? -8 : -4}`)
    .join('');
  const labelledTicks = ticks.filter(({ x, isMajor }) => {
    const offset = Math.abs(x - VIEW_CENTER_X);
    return isMajor && offset > MIN_LABEL_OFFSET && offset < MAX_LABEL_OFFSET;
  });
  const headingX = Math.min(
    Math.max(getX(headingDeg), HEADING_MARK_INSET),
    VIEW_SIZE.width - HEADING_MARK_INSET,
  );

  return (
    <G>
      <Rect width={VIEW_SIZE.width} height={TAPE_HEIGHT} fill={colors.slate} />
      <Path d={tickPath} stroke={colors.onSlateMuted} />
      {labelledTicks.map(({ bearingDeg, x }) => (
        <Text
          key={bearingDeg}
          x={x}
          y={15}
          fill={colors.onSlateMuted}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={11}
          textAnchor="middle"
        >
          {padNumber(normalizeBearing(bearingDeg), 3)}
        </Text>
      ))}
      <Path d={`M${headingX} 20l5 8h-10Z`} fill={colors.headerHighlight} />
      <Text
        x={VIEW_CENTER_X}
        y={16}
        fill={colors.onSlate}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={14}
        textAnchor="middle"
      >
        {formatFineBearing(lookDeg)}
      </Text>
      <Path d={`M${VIEW_CENTER_X} ${TAPE_HEIGHT}v14`} stroke={colors.accent} strokeWidth={1.5} />
    </G>
  );
});
