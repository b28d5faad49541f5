import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { formatCsv } from '../../../domain/text/formatCsv';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTideFormats } from '../shared/tides/useTideFormats';

interface ShareMonthButtonProps {
  port: Port;
  /** YYYY-MM. */
  month: string;
  listDays(): TideDay[];
}

/** Shares a CSV file with a row for each high and low water, and then the datum and the credit. */
export function ShareMonthButton({ port, month, listDays }: ShareMonthButtonProps) {
  const { t } = useTranslation(['tides', 'tideSources', 'units']);
  const { getText } = useLanguage();
  const { files } = useServices();
  const { unit, convertToDisplay } = useUnits('depth');
  const { formatTime, formatOffset } = useTideFormats(port);
  const { hasFailed, runAction } = useFallibleAction('tides.shareMonth');

  function shareMonth() {
    const heightHeading = `${t('heightAboveDatum', { datum: port.datum })} (${t(`units:symbol.${unit}`)})`;
    const text = formatCsv([
      [getText(port, 'name'), month],
      [t('date'), t('month.time'), t('month.zone'), t('month.tide'), heightHeading],
      ...listDays().flatMap(({ date, extremes }) =>
        extremes.map(({ kind, timeMs, heightM }) => [
          date,
          formatTime(timeMs),
          formatOffset(timeMs),
          t(`kind.${kind}`),
          Number(convertToDisplay(heightM).toFixed(2)),
        ]),
      ),
      [],
      [
        t(`tideSources:datum.${port.datum}`),
        t(`tideSources:datum.${port.isDatumComputed ? 'computed' : 'published'}`),
      ],
      [t(`tideSources:kind.${port.source}`), t(`tideSources:credit.${port.source}`)],
      [t('tideSources:accuracy.weather')],
    ]);
    return files.shareTextFile({ name: `tides-${port.id}-${month}.csv`, text }, 'text/csv');
  }

  return (
    <>
      {hasFailed && <Notice tone="danger" title={t('month.shareFailed')} />}
      <Button
        icon="share-variant-outline"
        label={t('month.share')}
        onPress={() => runAction(shareMonth)}
      />
    </>
  );
}
