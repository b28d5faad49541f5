import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { createRange } from '../../../../../domain/arrays';
import { normalizeBearing } from '../../../../../domain/geodesy/angles';
import { formatBearing, padNumber } from '../../../../../domain/text/formatNumbers';
import { useTheme } from '../../../../../styles/theme';
import { FONT_FAMILIES } from '../../../../../styles/typography';
import { VIEW_CENTER_X, VIEW_SIZE, type BridgeProjection } from './bridgeProjection';

const TICK_ROW_HEIGHT = 16;
const TEXT_ROW_HEIGHT = 12;
/** At 100% text, a label nearer than these to the centre or the edge would be cut. */
const MIN_LABEL_OFFSET = 39;
const LABEL_EDGE_MARGIN = 12;
const HEADING_MARK_INSET = 7;

interface CompassTapeProps {
  projection: BridgeProjection;
  headingDeg: number;
}

/** True bearings across the top of the view. The heading mark stays at the edge nearest the bow. */
export const CompassTape = memo(function CompassTape({ projection, headingDeg }: CompassTapeProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const tapeHeight = TICK_ROW_HEIGHT + TEXT_ROW_HEIGHT * textScale;
  const { lookDeg, fieldDeg, isMagnified, getX } = projection;
  const tickStepDeg = isMagnified ? 0.5 : 2.5;
  const labelStepDeg = isMagnified ? 2 : 20;
  const firstTickDeg = Math.floor((lookDeg - fieldDeg / 2) / tickStepDeg) * tickStepDeg;
  const ticks = createRange(Math.ceil(fieldDeg / tickStepDeg) + 2).map(index => {
    const bearingDeg = firstTickDeg + index * tickStepDeg;
    return { bearingDeg, x: getX(bearingDeg), isMajor: bearingDeg % labelStepDeg === 0 };
  });
  const tickPath = ticks
    .map(({ x, isMajor }) => `M${x.toFixed(1)} ${tapeHeight}v${isMajor ? -8 : -4}`)
    .join('');
  const labelledTicks = ticks.filter(({ x, isMajor }) => {
    const offset = Math.abs(x - VIEW_CENTER_X);
    return (
      isMajor &&
      offset > MIN_LABEL_OFFSET * textScale &&
      offset < VIEW_CENTER_X - LABEL_EDGE_MARGIN * textScale
    );
  });
  const headingX = Math.min(
    Math.max(getX(headingDeg), HEADING_MARK_INSET),
    VIEW_SIZE.width - HEADING_MARK_INSET,
  );

  return (
    <G>
      <Rect width={VIEW_SIZE.width} height={tapeHeight} fill={colors.slate} />
      <Path d={tickPath} stroke={colors.onSlateMuted} />
      {labelledTicks.map(({ bearingDeg, x }) => (
        <Text
          key={bearingDeg}
          x={x}
          y={tapeHeight - 13}
          fill={colors.onSlateMuted}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={11 * textScale}
          textAnchor="middle"
        >
          {padNumber(normalizeBearing(bearingDeg), 3)}
        </Text>
      ))}
      <Path d={`M${headingX} ${tapeHeight - 8}l5 8h-10Z`} fill={colors.headerHighlight} />
      <Text
        x={VIEW_CENTER_X}
        y={tapeHeight - 12}
        fill={colors.onSlate}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={14 * textScale}
        textAnchor="middle"
      >
        {formatBearing(lookDeg, 1)}
      </Text>
      <Path d={`M${VIEW_CENTER_X} ${tapeHeight}v14`} stroke={colors.accent} strokeWidth={1.5} />
    </G>
  );
});
