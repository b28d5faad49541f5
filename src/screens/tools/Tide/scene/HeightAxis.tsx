import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useUnits } from '../../../../hooks/useUnits';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import type { ExtremeLabel } from './layOutExtremeLabels';
import { getViewRange, listHeightTicks, type SceneScale } from './sceneScale';

/** The axis's labels take this share of `labelWidth`, with their margin. */
const AXIS_WIDTH_FRACTION = 0.75;

interface HeightAxisProps {
  scale: SceneScale;
  extremeLabels: readonly ExtremeLabel[];
  /** Null during a scroll. */
  restingMs: number | null;
}

/** Tells whether a turn or its label rests on the label that stands on the grid line at `y`. */
function isLabelCovered(y: number, { scale, extremeLabels, restingMs }: HeightAxisProps): boolean {
  if (restingMs === null) return false;
  const { left, labelWidth, labelHeight, unitsPerMs } = scale;
  const minClearX = left + labelWidth * (AXIS_WIDTH_FRACTION + 0.5);
  const minClearMs = getViewRange(restingMs, scale).startMs + minClearX / unitsPerMs;
  return extremeLabels.some(({ extreme, centerMs, top }) => {
    const turnY = scale.getY(extreme.heightM);
    const minY = Math.min(top, turnY) - SPACING.xs;
    const maxY = Math.max(top + labelHeight, turnY) + SPACING.xs;
    return centerMs < minClearMs && y > minY && y - labelHeight / 2 < maxY;
  });
}

/** Grid lines, labelled at the left in both languages. */
export function HeightAxis(props: HeightAxisProps) {
  const { scale } = props;
  const styles = useStyles();
  const backgroundColor = TIDE_COLORS[useTheme().name].labelGround;
  const { convertToDisplay, formatText } = useUnits('depth');
  const { heightsM, fractionDigitCount } = listHeightTicks(scale, convertToDisplay(1));
  return heightsM.map(heightM => (
    <View
      key={heightM}
      style={[
        styles.line,
        { bottom: scale.height - scale.getY(heightM), paddingLeft: scale.left + SPACING.xs },
      ]}
    >
      {!isLabelCovered(scale.getY(heightM), props) && (
        <AppText variant="micro" isCompact style={[styles.label, { backgroundColor }]}>
          {formatText(heightM, fractionDigitCount)}
        </AppText>
      )}
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: `${colors.text}22`,
  },
  label: { paddingHorizontal: 3, borderRadius: SPACING.xs },
}));
