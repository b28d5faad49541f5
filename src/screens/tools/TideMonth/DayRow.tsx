import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import { Touchable } from '../../../components/common/Touchable';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useTideFormats } from '../shared/tides/useTideFormats';

interface DayRowProps {
  port: Port;
  day: TideDay;
  isToday: boolean;
}

/** Pressing it opens the curve at the day's first high or low water. */
export const DayRow = memo(function DayRow({ port, day, isToday }: DayRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const { formatHeight, formatTime, formatDayOffsets, describeExtreme } = useTideFormats(port);
  const { stage } = day.cycle;
  const dateText = formatDate(day.date, 'weekdayDate', language);
  const firstTimeMs = day.extremes[0]?.timeMs ?? day.startMs;
  return (
    <Touchable
      aria-label={[dateText, t(`stage.${stage}`), ...day.extremes.map(describeExtreme)].join('. ')}
      onPress={() => navigation.popTo('Tide', { portId: port.id, timeMs: firstTimeMs })}
      style={[styles.day, isToday && styles.today]}
    >
      <View style={layout.tightRow}>
        <View style={[layout.fill, layout.wrappedRow]}>
          <AppText variant="subheading" isCompact>
            {dateText}
          </AppText>
          {(stage === 'springs' || stage === 'neaps') && <Pill label={t(`stage.${stage}`)} />}
        </View>
        <AppText variant="micro" color="muted" isCompact>
          {formatDayOffsets(day)}
        </AppText>
      </View>
      <LeftToRight style={styles.extremes}>
        {day.extremes.map(({ kind, timeMs, heightM }) => (
          <View key={timeMs} style={styles.extreme}>
            <Icon
              name={kind === 'high' ? 'arrow-collapse-up' : 'arrow-collapse-down'}
              size={14}
              color={kind === 'high' ? 'primary' : 'muted'}
            />
            <View style={[layout.shrink, layout.centered]}>
              <AppText variant="label" isCompact>
                {formatTime(timeMs)}
              </AppText>
              <AppText variant="micro" color="muted" isCompact>
                {formatHeight(heightM)}
              </AppText>
            </View>
          </View>
        ))}
      </LeftToRight>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  day: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: colors.tint },
  extremes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  extreme: { width: '25%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
