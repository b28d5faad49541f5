import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconTileProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A cell of a `Grid`: an icon above a name. */
export function IconTile({ icon, title, subtitle, onPress }: IconTileProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <Badge icon={icon} />
      <AppText variant="label" isCentered style={styles.title}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="micro" color="muted" isCentered>
          {subtitle}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  title: { marginTop: SPACING.sm },
}));
