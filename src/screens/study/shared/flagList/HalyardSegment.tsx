import { StyleSheet, View } from 'react-native';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { FLAG_OUTLINES } from '../../../../components/flags/flagGeometry';
import type { Flag } from '../../../../domain/flags/flag';
import { DAY_BACKDROP_COLORS, PAINT_COLORS } from '../../../../styles/markColors';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { FlagIcon } from '../../../shared/FlagIcon';

const FLAG_BOX_HEIGHT = 58;

/** A decorative flag on a length of halyard, which joins those of the rows above and below. */
export function HalyardSegment({ flag }: { flag: Flag }) {
  const backgroundColor = DAY_BACKDROP_COLORS[useTheme().name].horizon;
  return (
    <LeftToRight aria-hidden style={[styles.segment, { backgroundColor }]}>
      <View style={styles.halyard} />
      <FlagIcon
        flag={flag}
        width={FLAG_OUTLINES[flag.design.outline].width}
        height={FLAG_BOX_HEIGHT}
      />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    width: FLAG_OUTLINES.pennant.width + 2 * SPACING.lg,
    paddingLeft: SPACING.lg,
  },
  halyard: { alignSelf: 'stretch', width: 2, marginRight: -1, backgroundColor: PAINT_COLORS.hull },
});
