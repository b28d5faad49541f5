import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AdjustableView } from '../../../../../components/common/AdjustableView';
import { AppText } from '../../../../../components/common/AppText';
import { IconButton } from '../../../../../components/common/IconButton';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { useContentWidth } from '../../../../../components/frame/useContentWidth';
import { getItemAt, groupItems } from '../../../../../domain/arrays';
import {
  assessWeather,
  getWeatherLevel,
  type Exposure,
  type WeatherLevel,
} from '../../../../../domain/passages/assessWeather';
import {
  findSlotIndex,
  listSlotDepartures,
  SLOTS_PER_PAGE,
} from '../../../../../domain/passages/departures';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { getLocalDate, HOUR_MS } from '../../../../../domain/time';
import { formatDate } from '../../../../../i18n/formatDate';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../../styles/metrics';
import { ROUTE_PALETTES } from '../../../../../styles/routeColors';
import { createThemedStyles, useTheme } from '../../../../../styles/theme';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { DepartureBars } from './DepartureBars';

const LEVELS: WeatherLevel[] = ['within_limits', 'near_limit', 'over_limit', 'not_checked'];
/** A day with fewer cells has no room for its name. */
const MIN_NAMED_CELL_COUNT = 4;

export interface DepartureProps {
  plan: PassagePlan;
  /** Of the whole route. */
  exposures: readonly Exposure[];
  nowMs: number;
  onChange(departAtMs: number): void;
}

/** The worst weather of the whole passage for each departure in three days, to choose from. */
export const DepartureStrip = memo(function DepartureStrip({
  plan,
  exposures,
  nowMs,
  onChange,
}: DepartureProps) {
  const styles = useStyles();
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatDay, formatDayTime } = usePassageFormats();
  const palette = ROUTE_PALETTES[useTheme().name];
  const earliestMs = Math.ceil(nowMs / HOUR_MS) * HOUR_MS;
  const slotIndex =
    plan.departAtMs < nowMs ? -1 : Math.max(findSlotIndex(earliestMs, plan.departAtMs), 0);
  // A page that the user turned to holds until the departure changes.
  const [paging, setPaging] = useState<{ departAtMs: number; pageIndex: number }>();
  const pageIndex =
    paging?.departAtMs === plan.departAtMs
      ? paging.pageIndex
      : Math.max(Math.floor(slotIndex / SLOTS_PER_PAGE), 0);
  const selectedIndex = slotIndex - pageIndex * SLOTS_PER_PAGE;

  const cells = useMemo(
    () =>
      listSlotDepartures(earliestMs, pageIndex).map((slotMs, index) => {
        // The selected cell stands for the exact departure, so that it agrees with the legs.
        const departAtMs = index === selectedIndex ? plan.departAtMs : slotMs;
        return { departAtMs, assessment: assessWeather({ ...plan, departAtMs }, exposures) };
      }),
    [earliestMs, exposures, pageIndex, plan, selectedIndex],
  );
  const days = [...groupItems(cells, cell => getLocalDate(cell.departAtMs))];
  const shownLevels = LEVELS.filter(level =>
    cells.some(cell => getWeatherLevel(cell.assessment) === level),
  );
  const selectedCell = cells[selectedIndex];
  const hasSelection = selectedCell !== undefined;
  const firstDay = formatDay(getItemAt(cells, 0).departAtMs);
  const stripWidth = useContentWidth() - 2 * (MIN_TOUCH_SIZE - SPACING.xl - SPACING.sm);
  const selectCell = (index: number) => onChange(getItemAt(cells, index).departAtMs);
  const describeCell = ({ departAtMs, assessment }: (typeof cells)[number]) =>
    `${formatDayTime(departAtMs)}: ${t(`level.${getWeatherLevel(assessment)}`)}`;
  const turnPage = (step: number) =>
    setPaging({ departAtMs: plan.departAtMs, pageIndex: pageIndex + step });

  return (
    <View>
      <View style={[layout.wrappedRow, styles.heading]}>
        <AppText variant="label" style={styles.title}>
          {t('departure')}
        </AppText>
        <View style={[layout.wrappedRow, styles.legend]}>
          {shownLevels.map(level => (
            <View key={level} style={styles.legendItem}>
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: level === 'not_checked' ? undefined : palette.legs[level],
                    borderColor: palette.legs[level],
                  },
                ]}
              />
              <AppText variant="micro" color="muted">
                {t(`level.${level}`)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <LeftToRight style={styles.pager}>
        <IconButton
          icon="menu-left"
          label={t('earlierDays')}
          isRepeatable
          isDisabled={pageIndex === 0}
          onPress={() => turnPage(-1)}
        />
        <View style={styles.strip}>
          <View aria-hidden style={styles.row}>
            <View style={{ flexGrow: hasSelection ? selectedIndex : 0 }} />
            <View style={[styles.bubble, hasSelection && styles.selectedBubble]}>
              <AppText
                variant="caption"
                weight="semibold"
                color={hasSelection ? 'page' : 'muted'}
                isCompact
              >
                {hasSelection ? formatDate(plan.departAtMs, 'weekdayTime', language) : firstDay}
              </AppText>
            </View>
            <View style={{ flexGrow: hasSelection ? SLOTS_PER_PAGE - 1 - selectedIndex : 1 }} />
          </View>
          <AdjustableView
            label={t('departure')}
            value={selectedCell ? selectedIndex : -1}
            valueText={selectedCell ? describeCell(selectedCell) : firstDay}
            min={0}
            max={SLOTS_PER_PAGE - 1}
            step={1}
            onValueChange={selectCell}
          >
            <DepartureBars
              assessments={cells.map(cell => cell.assessment)}
              selectedIndex={selectedCell && selectedIndex}
              width={stripWidth}
              onSelect={selectCell}
            />
          </AdjustableView>
          <View aria-hidden style={styles.row}>
            {days.map(([date, dayCells], index) => (
              <View key={date} style={[{ flex: dayCells.length }, index > 0 && styles.laterDay]}>
                {dayCells.length >= MIN_NAMED_CELL_COUNT && (
                  <AppText variant="micro" color="muted" numberOfLines={1} isCentered isCompact>
                    {formatDate(date, 'weekday', language)}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        </View>
        <IconButton
          icon="menu-right"
          label={t('laterDays')}
          isRepeatable
          onPress={() => turnPage(1)}
        />
      </LeftToRight>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  heading: { marginVertical: SPACING.xs, rowGap: 0 },
  title: { flexGrow: 1 },
  legend: { maxWidth: '100%', rowGap: 0 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderWidth: 1, borderRadius: RADIUS.round },
  // The buttons' touch areas extend into the sheet's padding.
  pager: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.xl },
  strip: { flex: 1, zIndex: 1, marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row' },
  bubble: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.round },
  selectedBubble: { backgroundColor: colors.text },
  laterDay: { borderLeftWidth: 1, borderColor: colors.border },
}));
