import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { getSelectedTileStyle } from '../../styles/selectedTile';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { LeftToRight } from './LeftToRight';
import { Touchable } from './Touchable';

interface PictureTileProps {
  title: string;
  subtitle?: string;
  picture: ReactNode;
  /** Marks the tile whose item a detail pane shows. */
  isSelected?: boolean;
  onPress(): void;
}

/** A cell of a `Grid`: a drawing above its name. */
export function PictureTile({ title, subtitle, picture, isSelected, onPress }: PictureTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <LeftToRight aria-hidden>{picture}</LeftToRight>
      <View style={styles.caption}>
        <AppText variant="subheading">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  selected: getSelectedTileStyle(colors),
  caption: { padding: SPACING.md, paddingEnd: SPACING.xs },
}));
