import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Touchable } from '../../../../components/common/Touchable';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { useIsTablet } from '../../../../components/quiz/TabletTextScope';
import type { Size } from '../../../../domain/map/viewport';
import type { ColorName } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/** In a narrower pane, the longest word needs all the room beside a picture. */
const MIN_WIDTH_FOR_GAP = 360;

export interface TileReading {
  value: string;
  /** Follows `value` in small text. */
  unit?: string;
  detail: string;
  color?: ColorName;
}

interface MeasuredPictureProps {
  style: StyleProp<ViewStyle>;
  renderPicture(size: Size): ReactNode;
}

function MeasuredPicture({ style, renderPicture }: MeasuredPictureProps) {
  const [size, setSize] = useState<Size>();

  function measurePicture({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty box.
    if (width > 0) setSize({ width, height });
  }

  return (
    <View aria-hidden style={style} onLayout={measurePicture}>
      {size && <LeftToRight style={StyleSheet.absoluteFill}>{renderPicture(size)}</LeftToRight>}
    </View>
  );
}

interface LiveTileProps {
  title: string;
  /** Follows the title, such as a port's name. */
  subject?: string;
  reading: TileReading | null | undefined;
  /** What the tool is for. It is shown without a `reading`. */
  purpose: string;
  /** A small picture beside the reading. */
  picture?: ReactNode;
  /** Draws along the tile's lower edge. */
  renderStrip?(size: Size): ReactNode;
  /** Fills the tile's trailing side. */
  renderChart?(size: Size): ReactNode;
  onPress(): void;
}

export function LiveTile(props: LiveTileProps) {
  const { title, subject, reading, purpose, picture, renderStrip, renderChart, onPress } = props;
  const styles = useStyles();
  const isTablet = useIsTablet();
  const unitGap = 3 * useTextScale();
  const pictureGap = usePane().width < MIN_WIDTH_FOR_GAP ? 2 : SPACING.sm;
  const spokenParts = reading
    ? [subject, `${reading.value} ${reading.unit ?? ''}`.trim(), reading.detail]
    : [purpose];
  return (
    <Touchable
      aria-label={title}
      aria-valuetext={spokenParts.filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={[styles.tile, isTablet && styles.tabletTile, renderChart && styles.besideChart]}
    >
      <View style={[styles.body, renderStrip && styles.aboveStrip, renderChart && styles.narrow]}>
        <AppText variant="label" style={!renderStrip && styles.growing}>
          {title}
          {subject && <TextSpan color="muted" weight="regular">{` · ${subject}`}</TextSpan>}
        </AppText>
        <View style={[styles.row, reading && styles.wrapped]}>
          {reading ? (
            <View style={[styles.figure, { columnGap: unitGap }]}>
              <AppText variant="heading" weight="bold" color={reading.color} style={layout.shrink}>
                {reading.value}
              </AppText>
              {reading.unit && (
                <AppText
                  variant="micro"
                  weight="semibold"
                  color={reading.color}
                  style={layout.shrink}
                >
                  {reading.unit}
                </AppText>
              )}
            </View>
          ) : (
            <AppText
              variant="caption"
              color="muted"
              style={[layout.fill, Boolean(picture) && { paddingEnd: pictureGap }]}
            >
              {purpose}
            </AppText>
          )}
          {picture}
        </View>
        {reading && (
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {reading.detail}
          </AppText>
        )}
      </View>
      {renderStrip && (
        <MeasuredPicture
          style={isTablet ? styles.tabletStrip : styles.strip}
          renderPicture={renderStrip}
        />
      )}
      {renderChart && <MeasuredPicture style={styles.chart} renderPicture={renderChart} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: 116,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  tabletTile: { minHeight: 196 },
  besideChart: { flexDirection: 'row' },
  body: {
    flexGrow: 1,
    gap: 2,
    paddingStart: SPACING.md,
    paddingEnd: 10,
    paddingTop: 10,
    paddingBottom: 10,
  },
  aboveStrip: { paddingBottom: 2 },
  narrow: { flexBasis: 0, paddingEnd: SPACING.xs },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  wrapped: { flexWrap: 'wrap-reverse' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  strip: { height: 38 },
  tabletStrip: { height: 84 },
  chart: { width: '47%' },
}));
