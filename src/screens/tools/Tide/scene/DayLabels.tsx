import { createContext, memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Port } from '../../../../domain/tides/port';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { containsTime, getZoneTimeMs } from '../../../../domain/timeZones';
import { useUnits } from '../../../../hooks/useUnits';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import { isLabelInView, type ScrollingLabel } from './isLabelInView';
import type { ExtremeLabel } from './layOutExtremeLabels';
import { BADGE_HEIGHT, listHeightTicks, type SceneScale } from './sceneScale';

const HOUR_LABEL_WIDTH = 18;
const DAY_LABEL_WIDTH = 52;
const TICK_HOURS = ['03', '06', '09', '12', '15', '18', '21'];
const SPARSE_TICK_HOURS = ['06', '12', '18'];

/** The time under the cursor, which changes during a scroll. */
export const ShownTimeContext = createContext(0);

interface LabelsInViewProps {
  labels: (ScrollingLabel & { element: ReactNode })[];
  scale: SceneScale;
}

/** The only part of a day that a scroll renders. */
function LabelsInView({ labels, scale }: LabelsInViewProps) {
  const shownMs = use(ShownTimeContext);
  return labels.filter(label => isLabelInView(label, shownMs, scale)).map(label => label.element);
}

interface DayLabelsProps {
  port: Port;
  day: TideDay;
  /** Those of other days are ignored. */
  extremeLabels: readonly ExtremeLabel[];
  scale: SceneScale;
}

/** The time and height of a day's high and low waters, and its part of the time axis. */
export const DayLabels = memo(function DayLabels({
  port,
  day,
  extremeLabels,
  scale,
}: DayLabelsProps) {
  const { language } = useLanguage();
  const { formatHeight, formatTime } = useTideFormats(port);
  const backgroundColor = TIDE_COLORS[useTheme().name].labelGround;
  const textScale = useTextScale();
  const { labelWidth, labelHeight, unitsPerMs, axisY } = scale;
  const { convertToDisplay } = useUnits('depth');
  const gridYs = listHeightTicks(scale, convertToDisplay(1)).heightsM.map(scale.getY);
  const lineStyle = { lineHeight: labelHeight / 2 - 2 };

  const getBoxStyle = (centerMs: number, top: number, width: number) => [
    layout.centered,
    styles.label,
    { left: (centerMs - day.startMs) * unitsPerMs - width / 2, top, width },
  ];

  function createExtremeLabel({ extreme, centerMs, top }: ExtremeLabel) {
    const element = (
      <View
        key={extreme.timeMs}
        style={[getBoxStyle(centerMs, top, labelWidth), { height: labelHeight, backgroundColor }]}
      >
        <AppText variant="label" numberOfLines={1} isCompact style={lineStyle}>
          {formatTime(extreme.timeMs)}
        </AppText>
        <AppText variant="micro" numberOfLines={1} isCompact style={lineStyle}>
          {formatHeight(extreme.heightM)}
        </AppText>
      </View>
    );
    // A height's label stands on its grid line, and is half as high as this one.
    const isLevelWithAxisLabel = gridYs.some(y => y > top && y < top + 1.5 * labelHeight);
    return {
      obstacle: isLevelWithAxisLabel ? 'heightAxis' : null,
      centerMs,
      width: labelWidth,
      element,
    } as const;
  }

  function createTickLabel(centerMs: number, text: string) {
    const isMidnight = centerMs === day.startMs;
    const width = (isMidnight ? DAY_LABEL_WIDTH : HOUR_LABEL_WIDTH) * textScale;
    const element = (
      <View key={text} style={[getBoxStyle(centerMs, axisY, width), styles.tick]}>
        <AppText variant="micro" weight={isMidnight ? 'bold' : 'regular'} numberOfLines={1}>
          {text}
        </AppText>
      </View>
    );
    return { obstacle: 'timeBadge', centerMs, width, element } as const;
  }

  const labels = [
    ...extremeLabels
      .filter(({ extreme }) => containsTime(day, extreme.timeMs))
      .map(createExtremeLabel),
    createTickLabel(day.startMs, formatDate(day.date, 'weekday', language)),
    ...(textScale > 1 ? SPARSE_TICK_HOURS : TICK_HOURS).map(hour =>
      createTickLabel(getZoneTimeMs(day.date, `${hour}:00`, port.timeZone), hour),
    ),
  ];
  return <LabelsInView labels={labels} scale={scale} />;
});

const styles = StyleSheet.create({
  label: { position: 'absolute', borderRadius: RADIUS.sm },
  tick: { height: BADGE_HEIGHT, marginTop: SPACING.xs },
});
