import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import { getAspect } from '../../../../domain/lights/aspect';
import { FULL_CIRCLE_DEG, groupLights, type Light } from '../../../../domain/lights/light';
import { formatBearing, padNumber } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { ArcRow, convertToTrackPercent } from './ArcRow';
import { useBearingDeg, type BearingStore } from './bearingStore';
import { useImmediateDrag, useSidewaysDrag } from './useDrag';

const MAX_BEARING_DEG = 359;
const THUMB_SIZE = 26;
const CURSOR_WIDTH = 2;
const TICK_LABEL_WIDTH = 72;
const NAME_WIDTH = 124;
/** Right ahead, and the limits of the sidelights. */
const TICKS_DEG = [0, 112.5, 247.5, 360];

interface BearingPartProps {
  bearingStore: BearingStore;
  children: ReactNode;
}

function Cursor({ bearingStore, children }: BearingPartProps) {
  const left = convertToTrackPercent(useBearingDeg(bearingStore));
  return <View style={[useStyles().cursor, { left }]}>{children}</View>;
}

function AdjustableBearing({ bearingStore, children }: BearingPartProps) {
  const { t } = useTranslation('lights');
  const bearingDeg = useBearingDeg(bearingStore);
  return (
    <AdjustableView
      label={t('bearing')}
      value={bearingDeg}
      valueText={`${formatBearing(bearingDeg)}. ${t(`aspect.${getAspect(bearingDeg)}`)}`}
      min={0}
      max={MAX_BEARING_DEG}
      step={1}
      onValueChange={bearingStore.setBearing}
    >
      {children}
    </AdjustableView>
  );
}

interface ArcSliderProps {
  lights: readonly Light[];
  bearingStore: BearingStore;
}

/** Sets the bearing along the arcs of `lights`. It runs left to right in both languages. */
export function ArcSlider({ lights, bearingStore }: ArcSliderProps) {
  const styles = useStyles();
  const trackWidthRef = useRef(0);
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const nameWidth = lights.length > 0 ? NAME_WIDTH * textScale : THUMB_SIZE / 2;

  function moveCursor(trackX: number) {
    const angleDeg = (FULL_CIRCLE_DEG * trackX) / trackWidthRef.current;
    bearingStore.setBearing(Math.min(MAX_BEARING_DEG, Math.max(0, angleDeg)));
  }

  const arcsGesture = useSidewaysDrag(({ x }) => moveCursor(x - nameWidth));
  const scaleGesture = useImmediateDrag(({ x }) => moveCursor(x));

  return (
    <LeftToRight style={styles.slider}>
      <GestureDetector gesture={arcsGesture}>
        <View collapsable={false} style={styles.rows}>
          {groupLights(lights).map(group => (
            <ArcRow
              key={group.id}
              group={group}
              bearingStore={bearingStore}
              nameWidth={nameWidth}
            />
          ))}
        </View>
      </GestureDetector>
      <View style={{ paddingLeft: nameWidth }}>
        <AdjustableBearing bearingStore={bearingStore}>
          <GestureDetector gesture={scaleGesture}>
            <View
              collapsable={false}
              onLayout={({ nativeEvent }) => (trackWidthRef.current = nativeEvent.layout.width)}
              style={styles.scale}
            >
              <View style={styles.rail} />
              {TICKS_DEG.map(tickDeg => (
                <AppText
                  key={tickDeg}
                  variant="micro"
                  color="muted"
                  isCentered
                  isCompact
                  style={[styles.tick, { left: convertToTrackPercent(tickDeg) }]}
                >
                  {`${padNumber(tickDeg, 3)}°`}
                </AppText>
              ))}
            </View>
          </GestureDetector>
        </AdjustableBearing>
      </View>
      <View aria-hidden style={[styles.cursorTrack, { left: nameWidth }]}>
        <Cursor bearingStore={bearingStore}>
          <View style={[layout.centered, styles.thumb]}>
            <Icon name="unfold-more-vertical" size={16} color="slate" />
          </View>
        </Cursor>
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: { marginRight: THUMB_SIZE / 2 },
  rows: { gap: SPACING.xs },
  scale: { height: MIN_TOUCH_SIZE },
  rail: { top: THUMB_SIZE / 2 - 1, height: 2, backgroundColor: colors.track },
  tick: {
    position: 'absolute',
    top: THUMB_SIZE,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
  },
  cursorTrack: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: MIN_TOUCH_SIZE - THUMB_SIZE,
    pointerEvents: 'none',
  },
  cursor: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: CURSOR_WIDTH,
    marginLeft: -CURSOR_WIDTH / 2,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.onSlate,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
