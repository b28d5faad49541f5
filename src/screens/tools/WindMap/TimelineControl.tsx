import dayjs from 'dayjs';
import type { ReactNode } from 'react';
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
import type { Language } from '../../../domain/language';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { containsTime, formatUtcOffset } from '../../../domain/timeZones';
import type { AxisDay } from '../../../domain/weather/timeline';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_TAP_DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { usePlayback, useShownTime, useShownTimeSelector, type Playhead } from './playhead';

const DRAG_THRESHOLD = 4;
const NAME_OVERHANG = SPACING.sm;
/** As a fraction of `labelWidth`. A narrower day shows its date instead of its name. */
const MIN_WEEKDAY_WIDTHS = { en: 0.58, ar: 0.7 };
/** Arabic calendars drop it where a column is narrow. */
const ARABIC_ARTICLE = /^ال/;

interface TimeAxis {
  days: AxisDay[];
  startMs: number;
  width: number;
  widthPerMs: number;
  /** That of the column beside the axis. It grows with the text size. */
  labelWidth: number;
}

interface AxisPartProps {
  playhead: Playhead;
  axis: TimeAxis;
}

function formatZone(timeMs: number): string {
  return formatUtcOffset(-new Date(timeMs).getTimezoneOffset());
}

/** Returns the name of each day, with the width of its part of the axis. */
function listDayColumns(
  { days, width, widthPerMs, labelWidth }: TimeAxis,
  isExpired: boolean,
  language: Language,
) {
  const periodWidth = width / days.flatMap(day => day.periods).length;
  return days.map(({ startMs, endMs, periods }) => {
    // The name of a half day can reach into the margin of its whole neighbour.
    const pitch = ((endMs - startMs + DAY_MS) / 2) * widthPerMs;
    const fitsWeekday = pitch >= MIN_WEEKDAY_WIDTHS[language] * labelWidth;
    const name =
      fitsWeekday && !isExpired
        ? formatDate(startMs, 'weekday', language).replace(ARABIC_ARTICLE, '')
        : String(dayjs(startMs).date());
    return { startMs, name, width: periods.length * periodWidth };
  });
}

function DayScale({ playhead, axis }: AxisPartProps) {
  const { language } = useLanguage();
  const styles = useStyles();
  const columns = listDayColumns(axis, playhead.isExpired, language);
  const selectedIndex = useShownTimeSelector(playhead, timeMs =>
    axis.days.findIndex(day => containsTime(day, timeMs)),
  );
  return (
    <>
      <View style={styles.row}>
        {columns.map(({ startMs, name, width }, index) => (
          <AppText
            key={startMs}
            variant="micro"
            weight="semibold"
            color={index === selectedIndex ? 'text' : 'muted'}
            isCompact
            isCentered
            style={{ width: width + 2 * NAME_OVERHANG, marginHorizontal: -NAME_OVERHANG }}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.bars}>
        {columns.map(({ startMs, width }) => (
          <View key={startMs} style={[styles.bar, { flex: width }]} />
        ))}
      </View>
    </>
  );
}

function Thumb({ playhead, axis }: AxisPartProps) {
  const { language } = useLanguage();
  const styles = useStyles();
  const timeMs = useShownTime(playhead);
  const cursorX = (timeMs - axis.startMs) * axis.widthPerMs;
  // The thumb slides from one side of the cursor to the other, so that it stays on the track.
  const fraction = cursorX / axis.width;
  const thumbX = cursorX + RADIUS.sm * (2 * fraction - 1);
  const thumbShift = `${-100 * fraction}%` as const;
  return (
    <>
      <View style={[styles.cursor, { transform: [{ translateX: cursorX }] }]} />
      <View style={[styles.thumb, { left: thumbX, transform: [{ translateX: thumbShift }] }]}>
        <AppText variant="micro" weight="bold" color="page" isCompact>
          {`${formatDate(timeMs, 'time', language)} ${formatZone(timeMs)}`}
        </AppText>
      </View>
    </>
  );
}

function AdjustableTime({ playhead, children }: { playhead: Playhead; children: ReactNode }) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const timeMs = useShownTime(playhead);
  return (
    <AdjustableView
      label={t('forecastTime')}
      value={timeMs}
      valueText={`${formatDate(timeMs, 'weekdayTime', language)} ${formatZone(timeMs)}`}
      min={playhead.startMs}
      max={playhead.endMs}
      step={HOUR_MS}
      onValueChange={playhead.selectTime}
    >
      {children}
    </AdjustableView>
  );
}

function PlayButton({ playhead }: { playhead: Playhead }) {
  const { t } = useTranslation('wind');
  const isPlaying = usePlayback(playhead);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      color="page"
      background="text"
      label={t(isPlaying ? 'pause' : 'play')}
      onPress={playhead.togglePlayback}
    />
  );
}

interface TimelineControlProps {
  playhead: Playhead;
  days: AxisDay[];
  labelWidth: number;
}

export function TimelineControl({ playhead, days, labelWidth }: TimelineControlProps) {
  const styles = useStyles();
  const width = useContentWidth() - labelWidth;
  const { touchProps, acceptTouch } = useGestureGuard();
  const { startMs } = getItemAt(days, 0);
  const widthPerMs = width / (getItemAt(days, days.length - 1).endMs - startMs);
  const axis = { days, startMs, width, widthPerMs, labelWidth };

  function selectPoint({ x }: { x: number }) {
    playhead.selectTime(Math.round((startMs + x / widthPerMs) / HOUR_MS) * HOUR_MS);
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
        <PlayButton playhead={playhead} />
      </View>
      <View style={layout.fill} {...touchProps}>
        <AdjustableTime playhead={playhead}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.track}>
              <DayScale playhead={playhead} axis={axis} />
              <Thumb playhead={playhead} axis={axis} />
            </View>
          </GestureDetector>
        </AdjustableTime>
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  playButton: { transform: [{ translateX: -SPACING.xs - 2 }] },
  track: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  bars: { flexDirection: 'row', gap: 2, marginTop: SPACING.xs },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.track },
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
