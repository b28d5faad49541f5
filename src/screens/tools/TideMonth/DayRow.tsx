import { memo } from 'react';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import { Touchable } from '../../../components/common/Touchable';
import type { Port } from '../../../domain/tides/port';
import { getMonthTideDay } from '../../../domain/tides/tideDay';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useTideFormats } from '../shared/tides/useTideFormats';

const ARROWS = { high: '↑', low: '↓' };

interface DayRowProps {
  port: Port;
  /** YYYY-MM. */
  month: string;
  dayIndex: number;
  todayDate: string;
}

/** Pressing it opens the curve at the day's first high or low water. */
export const DayRow = memo(function DayRow({ port, month, dayIndex, todayDate }: DayRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const { formatHeight, formatTime, formatDayOffsets, describeExtreme } = useTideFormats(port);
  const day = getMonthTideDay(port, month, dayIndex);
  const { stage } = day.cycle;
  const dateText = formatDate(day.date, 'weekdayDate', language);
  const firstTimeMs = day.extremes[0]?.timeMs ?? day.startMs;
  return (
    <Touchable
      aria-label={[dateText, t(`stage.${stage}`), ...day.extremes.map(describeExtreme)].join('. ')}
      onPress={() => navigation.popTo('Tide', { portId: port.id, timeMs: firstTimeMs })}
      style={[styles.day, day.date === todayDate && styles.today]}
    >
      <AppText variant="subheading" isCompact>
        {dateText}
      </AppText>
      {(stage === 'springs' || stage === 'neaps') && <Pill label={t(`stage.${stage}`)} />}
      <AppText variant="micro" color="muted" isCompact style={styles.offset}>
        {formatDayOffsets(day)}
      </AppText>
      <LeftToRight style={styles.extremes}>
        {day.extremes.map(({ kind, timeMs, heightM }, index) => (
          <AppText
            key={index}
            variant="label"
            color={kind === 'high' ? 'primary' : 'text'}
            isCentered
            isCompact
            style={styles.extreme}
          >
            {`${ARROWS[kind]}\u00A0${formatTime(timeMs)}\n`}
            <TextSpan color="muted" weight="regular">
              {formatHeight(heightM)}
            </TextSpan>
          </AppText>
        ))}
      </LeftToRight>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: colors.tint },
  offset: { marginStart: 'auto' },
  extremes: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  extreme: { minWidth: '25%' },
}));
