import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useUnits } from '../../../../hooks/useUnits';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { listHeightTicks, type SceneScale } from './sceneScale';

/** Grid lines, labelled at the left in both languages. */
export const HeightAxis = memo(function HeightAxis({ scale }: { scale: SceneScale }) {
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
      <AppText variant="micro" isCompact style={[styles.label, { backgroundColor }]}>
        {formatText(heightM, fractionDigitCount)}
      </AppText>
    </View>
  ));
});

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
