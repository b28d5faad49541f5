import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useUnits } from '../../../../hooks/useUnits';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { isAxisLabelCovered, type AxisSurroundings } from './isAxisLabelCovered';
import { listHeightTicks } from './sceneScale';

/** A label's share of `labelWidth`, with its margin. */
const WIDTH_FRACTIONS = { integer: 0.5, decimal: 0.7 };

/** Grid lines, labelled at the left in both languages. */
export function HeightAxis(props: AxisSurroundings) {
  const { scale } = props;
  const styles = useStyles();
  const backgroundColor = TIDE_COLORS[useTheme().name].labelGround;
  const { convertToDisplay, formatText } = useUnits('depth');
  const { heightsM, fractionDigitCount } = listHeightTicks(scale, convertToDisplay(1));
  const width =
    scale.labelWidth * WIDTH_FRACTIONS[fractionDigitCount === 0 ? 'integer' : 'decimal'];
  return heightsM.map(heightM => (
    <View
      key={heightM}
      style={[
        styles.line,
        { bottom: scale.height - scale.getY(heightM), paddingLeft: scale.left + SPACING.xs },
      ]}
    >
      {!isAxisLabelCovered({ bottomY: scale.getY(heightM), width }, props) && (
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
