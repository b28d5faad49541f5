import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { useTextScale } from '../../../../components/common/useTextScale';
import { FULL_CIRCLE_DEG, groupLights, type Light } from '../../../../domain/lights/light';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { ArcRow, convertToTrackPercent } from './ArcRow';
import { SIDEWAYS_DRAG_CONFIG } from './useBearingGestures';

const MAX_BEARING_DEG = 359;
const THUMB_SIZE = 26;
const TICK_LABEL_WIDTH = 72;
const NAME_WIDTH = 176;
const MIN_WIDTH_WITH_INLINE_NAMES = 400;
/** Right ahead, and the limits of the sidelights. */
const TICKS_DEG = [0, 112.5, 247.5, 360];

const Ticks = memo(function Ticks() {
  const styles = useStyles();
  return TICKS_DEG.map(tickDeg => (
    <View key={tickDeg} style={[styles.tick, { left: convertToTrackPercent(tickDeg) }]}>
      <AppText variant="micro" weight="regular" color="muted" isCentered isCompact>
        {`${padNumber(tickDeg, 3)}°`}
      </AppText>
    </View>
  ));
});

const THUMB_ICON = <Icon name="unfold-more-vertical" size={16} color="onSlate" />;

interface ArcSliderProps {
  lights: readonly Light[];
  bearingDeg: number;
  /** The bearing in words, for screen readers. */
  valueText: string;
  /** Must be stable. */
  onChange(bearingDeg: number): void;
}

/** Sets the bearing along the arcs of `lights`. It runs left to right in both languages. */
export function ArcSlider({ lights, bearingDeg, valueText, onChange }: ArcSliderProps) {
  const styles = useStyles();
  const { t } = useTranslation('lights');
  const { width, onLayout } = useMeasuredWidth();
  const nameWidth = width >= MIN_WIDTH_WITH_INLINE_NAMES * useTextScale() ? NAME_WIDTH : 0;
  const groups = useMemo(() => groupLights(lights), [lights]);
  const configs = useMemo((): Record<'arcs' | 'scale', PanGestureConfig> => {
    function onUpdate({ x }: { x: number }) {
      const angleDeg = (FULL_CIRCLE_DEG * (x - nameWidth)) / (width - nameWidth);
      onChange(Math.min(MAX_BEARING_DEG, Math.max(0, angleDeg)));
    }
    // The scale responds to a touch at once. The arcs let a vertical drag move the sheet.
    return {
      arcs: { ...SIDEWAYS_DRAG_CONFIG, onUpdate },
      scale: { disableReanimated: true, minDistance: 0, onBegin: onUpdate, onUpdate },
    };
  }, [onChange, width, nameWidth]);
  const arcsGesture = usePanGesture(configs.arcs);
  const scaleGesture = usePanGesture(configs.scale);
  const left = convertToTrackPercent(bearingDeg);

  return (
    <LeftToRight onLayout={onLayout} style={styles.slider}>
      <GestureDetector gesture={arcsGesture}>
        <View collapsable={false} style={styles.rows}>
          {groups.map(group => (
            <ArcRow
              key={group.id}
              group={group}
              bearingDeg={bearingDeg}
              nameWidth={nameWidth || undefined}
            />
          ))}
        </View>
      </GestureDetector>
      <AdjustableView
        label={t('bearing')}
        value={bearingDeg}
        valueText={valueText}
        min={0}
        max={MAX_BEARING_DEG}
        step={1}
        onValueChange={onChange}
      >
        <GestureDetector gesture={scaleGesture}>
          <View collapsable={false} style={{ paddingLeft: nameWidth }}>
            <View style={styles.scale}>
              <View style={styles.rail} />
              <Ticks />
              <View style={[layout.centered, styles.thumb, { left }]}>{THUMB_ICON}</View>
            </View>
          </View>
        </GestureDetector>
      </AdjustableView>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: { marginHorizontal: THUMB_SIZE / 2 },
  rows: { gap: 3, paddingBottom: 3 },
  scale: { height: MIN_TOUCH_SIZE },
  rail: { top: THUMB_SIZE / 2 - 1, height: 2, backgroundColor: colors.track },
  tick: {
    position: 'absolute',
    top: THUMB_SIZE,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onSlate,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
