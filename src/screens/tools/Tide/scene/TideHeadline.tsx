import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane, useWindowClass } from '../../../../components/frame/pane';
import { isModelEstimate, type Port } from '../../../../domain/tides/port';
import type { TidePoint } from '../../../../domain/tides/tideCurve';
import type { TideExtreme } from '../../../../domain/tides/tideExtremes';
import { getZoneDate } from '../../../../domain/timeZones';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { TEXT_VARIANTS, type TextVariant } from '../../../../styles/typography';
import { useHeightNotes, useTideFormats } from '../../shared/tides/useTideFormats';

/** The English headline fits on one line of the display size from this width. */
const MIN_DISPLAY_WIDTH = 380;
/** The datum's note and "Model estimate" fit on one line from this width, at 100% text. */
const MIN_SINGLE_NOTE_WIDTH = 310;

function useHeadlineVariant(): 'display' | 'title' {
  const { isRtl } = useLanguage();
  const { isShort } = useWindowClass();
  const isWideEnough = usePane().width / useTextScale() >= MIN_DISPLAY_WIDTH;
  return isWideEnough && !isShort && !isRtl ? 'display' : 'title';
}

/** Returns the height of `TideHeadline`, so that the scene below it waits for no layout. */
export function useHeadlineHeight(port: Port, textScale: number): number {
  const { language } = useLanguage();
  const isNarrow = usePane().width / textScale < MIN_SINGLE_NOTE_WIDTH;
  const noteLineCount = isNarrow && isModelEstimate(port) ? 2 : 1;
  const headlineVariant = useHeadlineVariant();
  const getLineHeight = (variant: TextVariant) =>
    TEXT_VARIANTS[variant].lineHeights[language] * textScale;
  return (
    getLineHeight(headlineVariant) +
    getLineHeight('body') +
    noteLineCount * getLineHeight('caption')
  );
}

interface TideHeadlineProps {
  port: Port;
  point: TidePoint;
  /** The first high or low water at or after `point`. */
  nextExtreme: TideExtreme;
  isPresent: boolean;
}

/** Counts down to the next high or low water. Away from the present, it gives the clock time. */
export function TideHeadline({ port, point, nextExtreme, isPresent }: TideHeadlineProps) {
  const { t } = useTranslation('tides');
  const { language, isRtl } = useLanguage();
  const { formatHeight, formatTime, formatPortDate } = useTideFormats(port);
  const variant = useHeadlineVariant();
  const { kind, timeMs, heightM } = nextExtreme;
  const remainingMs = timeMs - point.timeMs;
  const notes = useHeightNotes(port);

  function formatHeadline(): string {
    if (isPresent && remainingMs > 0) {
      return t(`headline.${kind}In`, {
        span: formatTimeSpan(remainingMs, language, { grammaticalCase: 'genitive' }),
      });
    }
    const isSameDate =
      getZoneDate(timeMs, port.timeZone) === getZoneDate(point.timeMs, port.timeZone);
    return t(`headline.${kind}At`, {
      time: isSameDate ? formatTime(timeMs) : formatPortDate(timeMs, 'weekdayTime'),
    });
  }

  return (
    <>
      <AppText
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        isCompact
        style={variant === 'title' && (isRtl ? styles.arabicTitle : styles.title)}
      >
        {formatHeadline()}
      </AppText>
      <View style={layout.tightRow}>
        <Icon name={kind === 'high' ? 'arrow-up' : 'arrow-down'} size={18} color="text" />
        <AppText numberOfLines={1} isCompact style={layout.shrink}>
          {remainingMs > 0
            ? t(`remaining.${kind}`, { height: formatHeight(Math.abs(heightM - point.heightM)) })
            : t('turning')}
        </AppText>
      </View>
      <AppText variant="caption" color="onSlate" isCompact>
        {notes.join(' · ')}
      </AppText>
    </>
  );
}

// These sizes fit the longest headline in 320 points, so they do not grow with the text size.
const styles = StyleSheet.create({
  title: { fontSize: TEXT_VARIANTS.title.fontSize },
  arabicTitle: { fontSize: 22 },
});
