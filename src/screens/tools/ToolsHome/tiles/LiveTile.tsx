import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Touchable } from '../../../../components/common/Touchable';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import type { ColorName } from '../../../../styles/colors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

export const TILE_PICTURE_SIZE = 56;
export const TILE_STRIP_HEIGHT = 38;

export interface TileReading {
  value: string;
  detail: string;
  color?: ColorName;
}

interface LiveTileProps {
  title: string;
  /** Follows the title, such as a port's name. */
  subject?: string;
  reading: TileReading | null | undefined;
  /** What the tool is for. It is shown without a `reading`. */
  purpose: string;
  /** A square beside the reading. */
  picture?: ReactNode;
  /** Draws along the tile's lower edge. */
  renderStrip?(width: number): ReactNode;
  onPress(): void;
}

export function LiveTile({
  title,
  subject,
  reading,
  purpose,
  picture,
  renderStrip,
  onPress,
}: LiveTileProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const spokenParts = reading ? [subject, reading.value, reading.detail] : [purpose];
  return (
    <Touchable
      aria-label={title}
      aria-valuetext={spokenParts.filter(Boolean).join('. ')}
      onPress={() => onPress()}
      onLayout={renderStrip && onLayout}
      style={styles.tile}
    >
      <View style={[styles.body, renderStrip && styles.aboveStrip]}>
        <AppText variant="label">
          {title}
          {subject && <TextSpan color="muted" weight="regular">{` · ${subject}`}</TextSpan>}
        </AppText>
        <View style={styles.reading}>
          {reading && (
            <AppText variant="heading" weight="bold" color={reading.color} style={styles.value}>
              {reading.value}
            </AppText>
          )}
          {picture}
        </View>
        <AppText variant="caption" color="muted">
          {reading?.detail ?? purpose}
        </AppText>
      </View>
      {renderStrip && (
        <LeftToRight style={styles.strip}>{width > 0 && renderStrip(width)}</LeftToRight>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  body: { flexGrow: 1, gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  aboveStrip: { paddingBottom: 0 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  value: { flexGrow: 1, flexShrink: 1 },
  strip: { height: TILE_STRIP_HEIGHT },
}));
