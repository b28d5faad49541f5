import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AdjustableView } from '../../../components/common/AdjustableView';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { useGestureGuard } from '../../../components/common/tapGuard';
import { useContentWidth } from '../../../components/frame/useContentWidth';
import { getItemAt } from '../../../domain/arrays';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { containsTime, formatUtcOffset } from '../../../domain/timeZones';
import type { AxisDay } from '../../../domain/weather/timeline';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_TAP_DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import type { TimelineState } from './useTimeline';

const DRAG_THRESHOLD = 4;
/** As a fraction of `labelWidth`. A narrower day shows its date instead of its name. */
const MIN_WEEKDAY_WIDTHS = { en: 0.58, ar: 0.8 };

interface DayScaleProps {
  days: AxisDay[];
  selectedDay: AxisDay | undefined;
  widthPerMs: number;
  labelWidth: number;
  isExpired: boolean;
}

const DayScale = memo(function DayScale({
  days,
  selectedDay,
  widthPerMs,
  labelWidth,
  isExpired,
}: DayScaleProps) {
  const { language } = useLanguage();
  const styles = useStyles();

  function formatDay(day: AxisDay): string {
    // The name of a half day can reach into the margin of its whole neighbour.
    const pitch = ((day.endMs - day.startMs + DAY_MS) / 2) * widthPerMs;
    const fitsWeekday = pitch >= MIN_WEEKDAY_WIDTHS[language] * labelWidth;
    return fitsWeekday && !isExpired
      ? formatDate(day.startMs, 'weekday', language)
      : String(dayjs(day.startMs).date());
  }

  return (
    <View style={styles.row}>
      {days.map(day => (
        <View key={day.startMs} style={[styles.day, { flex: day.periods.length }]}>
          <AppText
            variant="micro"
            weight="semibold"
            color={day === selectedDay ? 'text' : 'muted'}
            isCompact
            isCentered
            style={styles.dayName}
          >
            {formatDay(day)}
          </AppText>
          <View style={styles.bar} />
        </View>
      ))}
    </View>
  );
});

interface TimelineControlProps {
  timeline: TimelineState;
  days: AxisDay[];
  labelWidth: number;
}

export function TimelineControl({ timeline, days, labelWidth }: TimelineControlProps) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const styles = useStyles();
  const trackWidth = useContentWidth() - labelWidth;
  const { touchProps, acceptTouch } = useGestureGuard();
  const { startMs, endMs, timeMs, isPlaying, selectTime } = timeline;
  const axisStartMs = getItemAt(days, 0).startMs;
  const widthPerMs = trackWidth / (getItemAt(days, days.length - 1).endMs - axisStartMs);
  const cursorX = (timeMs - axisStartMs) * widthPerMs;
  // The thumb slides from one side of the cursor to the other, so that it stays on the track.
  const fraction = cursorX / trackWidth;
  const thumbX = cursorX + RADIUS.sm * (2 * fraction - 1);
  const thumbShift = `${-100 * fraction}%` as const;
  const zone = formatUtcOffset(dayjs(timeMs).utcOffset());

  function selectPoint({ x }: { x: number }) {
    selectTime(Math.round((axisStartMs + x / widthPerMs) / HOUR_MS) * HOUR_MS);
  }

  function selectTappedPoint(point: { x: number }) {
    if (acceptTouch()) selectPoint(point);
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: selectPoint,
    }),
    useTapGesture({
      disableReanimated: true,
      maxDuration: MAX_TAP_DURATION_MS,
      maxDistance: MIN_TOUCH_SIZE / 2,
      onActivate: selectTappedPoint,
    }),
  );

  return (
    <LeftToRight style={styles.row}>
      <View style={[styles.playButton, { width: labelWidth }]}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="page"
          background="text"
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={timeline.togglePlayback}
        />
      </View>
      <View style={layout.fill} {...touchProps}>
        <AdjustableView
          label={t('forecastTime')}
          value={timeMs}
          valueText={`${formatDate(timeMs, 'weekdayTime', language)} ${zone}`}
          min={startMs}
          max={endMs}
          step={HOUR_MS}
          onValueChange={selectTime}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.track}>
              <DayScale
                days={days}
                selectedDay={days.find(day => containsTime(day, timeMs))}
                widthPerMs={widthPerMs}
                labelWidth={labelWidth}
                isExpired={timeline.isExpired}
              />
              <View style={[styles.cursor, { transform: [{ translateX: cursorX }] }]} />
              <View
                style={[styles.thumb, { left: thumbX, transform: [{ translateX: thumbShift }] }]}
              >
                <AppText variant="micro" weight="bold" color="page" isCompact>
                  {`${formatDate(timeMs, 'time', language)} ${zone}`}
                </AppText>
              </View>
            </View>
          </GestureDetector>
        </AdjustableView>
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  playButton: { transform: [{ translateX: -SPACING.xs - 2 }] },
  track: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  day: { gap: SPACING.xs, marginLeft: 1 },
  dayName: { marginHorizontal: -SPACING.sm },
  bar: { height: 4, marginRight: 1, borderRadius: 2, backgroundColor: colors.track },
  cursor: {
    width: 3,
    height: 12,
    marginTop: -7,
    marginBottom: -2,
    marginLeft: -1,
    borderRadius: 1.5,
    backgroundColor: colors.accent,
  },
  thumb: {
    alignSelf: 'flex-start',
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accent,
  },
}));
