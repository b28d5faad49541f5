import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Touchable } from '../../../components/common/Touchable';
import type { TrackedTarget } from '../../../domain/radar/target';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { RiskPills } from './RiskPills';
import { useTargetFormats } from './useTargetFormats';

interface TargetCardProps {
  target: TrackedTarget;
  onSelect(mmsi: string): void;
}

export function TargetCard({ target, onSelect }: TargetCardProps) {
  const styles = useStyles();
  const { getName, listPositionFigures, listApproachFigures } = useTargetFormats();
  return (
    <Touchable onPress={() => onSelect(target.report.mmsi)} style={styles.card}>
      <View style={[layout.wrappedRow, styles.header]}>
        <AppText variant="subheading" style={layout.shrink}>
          {getName(target)}
        </AppText>
        <RiskPills target={target} />
      </View>
      <FigureRow figures={[...listPositionFigures(target), ...listApproachFigures(target)]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: RADIUS.md, backgroundColor: colors.card },
  header: {
    justifyContent: 'space-between',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
}));
