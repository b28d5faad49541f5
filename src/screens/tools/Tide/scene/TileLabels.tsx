import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { containsTime, getZoneTimeMs } from '../../../../domain/timeZones';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { TEXT_VARIANTS } from '../../../../styles/typography';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import type { ExtremeLabel } from './layOutExtremeLabels';
import { BADGE_HEIGHT, isTickClear, listDaysInRange } from './sceneScale';
import { getTileX, type SceneTile } from './tile';

const HOUR_LABEL_WIDTH = 18;
const DAY_LABEL_WIDTH = 52;
const TICK_HOURS = ['03', '06', '09', '12', '15', '18', '21'];
const SPARSE_TICK_HOURS = ['06', '12', '18'];

interface TileLabelsProps extends SceneTile {
  /** Those of other tiles are ignored. */
  extremeLabels: readonly ExtremeLabel[];
  /** Null during a scroll, when the ticks pass under the cursor's badge and off the screen. */
  restingMs: number | null;
}

/** The time and height of a tile's high and low waters, and its part of the time axis. */
export function TileLabels({ extremeLabels, restingMs, ...tile }: TileLabelsProps) {
  const { port, days, range, scale } = tile;
  const { language } = useLanguage();
  const { formatHeight, formatTime } = useTideFormats(port);
  const backgroundColor = TIDE_COLORS[useTheme().name].labelGround;
  const textScale = useTextScale();
  const { labelWidth, labelHeight, axisY } = scale;
  const lineStyle = { lineHeight: labelHeight / 2 - 2 };
  const tickHeight = TEXT_VARIANTS.micro.lineHeights[language] * textScale;
  const tickTop = axisY + SPACING.xs + (BADGE_HEIGHT - tickHeight) / 2;

  const getBoxStyle = (centerMs: number, top: number, width: number) => [
    styles.label,
    { left: getTileX(centerMs, tile) - width / 2, top, width },
  ];

  const ticks = listDaysInRange(days, range)
    .flatMap(({ date, startMs }) => [
      {
        centerMs: startMs,
        text: formatDate(date, 'weekday', language),
        width: DAY_LABEL_WIDTH * textScale,
        isMidnight: true,
      },
      ...(textScale > 1 ? SPARSE_TICK_HOURS : TICK_HOURS).map(hour => ({
        centerMs: getZoneTimeMs(date, `${hour}:00`, port.timeZone),
        text: hour,
        width: HOUR_LABEL_WIDTH * textScale,
        isMidnight: false,
      })),
    ])
    .filter(tick => containsTime(range, tick.centerMs))
    .filter(tick => restingMs === null || isTickClear(tick, restingMs, scale));

  return (
    <>
      {extremeLabels
        .filter(({ extreme }) => containsTime(range, extreme.timeMs))
        .map(({ extreme, centerMs, top }) => (
          <View
            key={extreme.timeMs}
            style={[
              layout.centered,
              getBoxStyle(centerMs, top, labelWidth),
              { height: labelHeight, borderRadius: RADIUS.sm, backgroundColor },
            ]}
          >
            <AppText variant="label" numberOfLines={1} isCompact style={lineStyle}>
              {formatTime(extreme.timeMs)}
            </AppText>
            <AppText variant="micro" numberOfLines={1} isCompact style={lineStyle}>
              {formatHeight(extreme.heightM)}
            </AppText>
          </View>
        ))}
      {ticks.map(({ centerMs, text, width, isMidnight }) => (
        <AppText
          key={centerMs}
          variant="micro"
          weight={isMidnight ? 'bold' : 'regular'}
          numberOfLines={1}
          isCentered
          style={getBoxStyle(centerMs, tickTop, width)}
        >
          {text}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
