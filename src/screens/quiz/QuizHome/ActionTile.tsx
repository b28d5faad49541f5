import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useTextScale } from '../../../components/common/useTextScale';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const MIN_WIDTH = 156;

interface ActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A tinted tile for a wrapping row. */
export function ActionTile({ icon, title, subtitle, onPress }: ActionTileProps) {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useTextScale();
  return (
    <Touchable onPress={() => onPress()} style={[layout.tightRow, styles.tile, { flexBasis }]}>
      <View style={[layout.centered, styles.circle]}>
        <Icon name={icon} size={20} color="onPrimary" />
      </View>
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    padding: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  circle: { width: 38, height: 38, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
