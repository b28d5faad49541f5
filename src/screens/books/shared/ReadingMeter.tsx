import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { computeRemainingMinutes } from '../../../domain/books/readingProgress';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../styles/metrics';

const SURFACE_COLORS = {
  page: { text: 'muted', bar: 'primary', track: 'track' },
  headerPanel: { text: 'onHeaderMuted', bar: 'headerHighlight', track: 'header' },
} as const;

interface ReadingMeterProps {
  readingMinutes: number;
  readFraction: number;
  surface?: keyof typeof SURFACE_COLORS;
}

/** The progress through a chapter or a book, and the reading time that remains. */
export function ReadingMeter({
  readingMinutes,
  readFraction,
  surface = 'page',
}: ReadingMeterProps) {
  const { t } = useTranslation('books');
  const { language } = useLanguage();
  const colors = SURFACE_COLORS[surface];

  function formatCaption(): string {
    if (readFraction === 0) return formatTimeCount(readingMinutes, 'minute', language);
    if (readFraction === 1) return t('finished');
    return [
      t('percentRead', { percent: formatPercent(readFraction) }),
      t('minutesLeft', { count: computeRemainingMinutes(readingMinutes, readFraction) }),
    ].join(' · ');
  }

  return (
    <View style={styles.meter}>
      <AppText variant="caption" color={colors.text} isCompact>
        {formatCaption()}
      </AppText>
      {readFraction > 0 && readFraction < 1 && (
        <ProgressBar fraction={readFraction} color={colors.bar} trackColor={colors.track} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
});
