import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { useContentWidth } from '../../../components/frame/useContentWidth';
import { joinDayCurves, type TideDay } from '../../../domain/tides/tideDay';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { TEXT_VARIANTS } from '../../../styles/typography';
import { TideSparkline } from '../shared/tides/TideSparkline';

const CURVE_HEIGHT = 42;
/** The strip extends this far into the sheet's padding. */
const OVERHANG = 6;

interface WeekStripProps {
  days: readonly TideDay[];
  date: string;
  todayDate: string;
  onSelect(date: string): void;
}

/** A button for each of `days`, over their curve. It is a time axis, so it is never mirrored. */
export function WeekStrip({ days, date, todayDate, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const width = useContentWidth() + 2 * OVERHANG;
  return (
    <LeftToRight role="radiogroup" aria-label={t('day')} style={styles.strip}>
      {days.map(day => {
        const isSelected = day.date === date;
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-label={formatDate(day.date, 'weekdayDate', language)}
            aria-checked={isSelected}
            onPress={() => onSelect(day.date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            {isSelected && <View style={styles.selectedHeading} />}
            <AppText
              variant="micro"
              color={isSelected ? 'onPrimary' : 'muted'}
              numberOfLines={1}
              allowFontScaling={false}
              isCompact
              style={styles.weekday}
            >
              {day.date === todayDate ? t('today') : formatDate(day.date, 'weekday', language)}
            </AppText>
            <AppText variant="subheading" color={isSelected ? 'onPrimary' : 'text'} isCompact>
              {Number(day.date.slice(-2))}
            </AppText>
          </Touchable>
        );
      })}
      <View style={styles.curve}>
        <TideSparkline curve={joinDayCurves(days)} width={width} height={CURVE_HEIGHT} />
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginHorizontal: -OVERHANG,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: SPACING.xs,
    paddingBottom: CURVE_HEIGHT + SPACING.xs,
    borderRadius: RADIUS.md,
  },
  selectedDay: { backgroundColor: colors.tint },
  selectedHeading: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: CURVE_HEIGHT,
    backgroundColor: colors.primary,
  },
  // Seven Arabic weekdays, which have no short form, fit 320 points only at this size.
  weekday: { fontSize: TEXT_VARIANTS.micro.fontSize },
  curve: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
}));
