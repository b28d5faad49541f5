import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Port } from '../../../../domain/tides/port';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { containsTime, getZoneTimeMs } from '../../../../domain/timeZones';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import type { ExtremeLabel } from './layOutExtremeLabels';
import { BADGE_HEIGHT, type SceneScale } from './sceneScale';

const FADE_WIDTH = 6;
const HOUR_LABEL_WIDTH = 18;
const DAY_LABEL_WIDTH = 52;
const TICK_HOURS = ['03', '06', '09', '12', '15', '18', '21'];
const SPARSE_TICK_HOURS = ['06', '12', '18'];

interface DayLabelsProps {
  port: Port;
  day: TideDay;
  /** Those of other days are ignored. */
  extremeLabels: readonly ExtremeLabel[];
  cursorMs: SharedValue<number>;
  scale: SceneScale;
}

interface FadingLabelProps extends Pick<DayLabelsProps, 'day' | 'cursorMs' | 'scale'> {
  centerMs: number;
  width: number;
  /** The span of a fixed label on the screen. This label fades out before it reaches it. */
  obstacle: { centerX: number; width: number };
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function FadingLabel({
  day,
  cursorMs,
  scale,
  centerMs,
  width,
  obstacle,
  style,
  children,
}: FadingLabelProps) {
  const { cursorX, unitsPerMs } = scale;
  const obstacleOffset = obstacle.centerX - cursorX;
  const minDistance = (width + obstacle.width) / 2;
  const fadeStyle = useAnimatedStyle(() => {
    const distance = Math.abs((centerMs - cursorMs.get()) * unitsPerMs - obstacleOffset);
    return { opacity: clamp((distance - minDistance) / FADE_WIDTH + 1, 0, 1) };
  });
  const left = (centerMs - day.startMs) * unitsPerMs - width / 2;
  return (
    <Animated.View style={[styles.label, { left, width }, style, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

/** The time and height of a day's high and low waters, and its part of the time axis. */
export const DayLabels = memo(function DayLabels({
  port,
  extremeLabels,
  ...labelProps
}: DayLabelsProps) {
  const { day, scale } = labelProps;
  const { language } = useLanguage();
  const { formatHeight, formatTime } = useTideFormats(port);
  const backgroundColor = TIDE_COLORS[useTheme().name].labelGround;
  const textScale = useTextScale();
  const { labelWidth, labelHeight } = scale;
  const lineStyle = { lineHeight: labelHeight / 2 - 2 };
  const heightAxis = { centerX: scale.left, width: 1.5 * labelWidth };
  const timeBadge = { centerX: scale.cursorX, width: labelWidth + 2 * FADE_WIDTH };
  const ticks = [
    {
      timeMs: day.startMs,
      text: formatDate(day.date, 'weekday', language),
      width: DAY_LABEL_WIDTH,
    },
    ...(textScale > 1 ? SPARSE_TICK_HOURS : TICK_HOURS).map(text => ({
      timeMs: getZoneTimeMs(day.date, `${text}:00`, port.timeZone),
      text,
      width: HOUR_LABEL_WIDTH,
    })),
  ];

  return (
    <>
      {extremeLabels
        .filter(({ extreme }) => containsTime(day, extreme.timeMs))
        .map(({ extreme, centerMs, top }) => (
          <FadingLabel
            key={extreme.timeMs}
            {...labelProps}
            centerMs={centerMs}
            width={labelWidth}
            obstacle={heightAxis}
            style={{ top, height: labelHeight, backgroundColor }}
          >
            <AppText variant="label" numberOfLines={1} isCompact style={lineStyle}>
              {formatTime(extreme.timeMs)}
            </AppText>
            <AppText variant="micro" numberOfLines={1} isCompact style={lineStyle}>
              {formatHeight(extreme.heightM)}
            </AppText>
          </FadingLabel>
        ))}
      {ticks.map(({ timeMs, text, width }) => (
        <FadingLabel
          key={text}
          {...labelProps}
          centerMs={timeMs}
          width={width * textScale}
          obstacle={timeBadge}
          style={[styles.tick, { top: scale.axisY }]}
        >
          <AppText
            variant="micro"
            weight={timeMs === day.startMs ? 'bold' : 'regular'}
            numberOfLines={1}
          >
            {text}
          </AppText>
        </FadingLabel>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  tick: { height: BADGE_HEIGHT, marginTop: SPACING.xs },
});
