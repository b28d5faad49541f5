import { useTranslation } from 'react-i18next';
import { starCatalog } from '../../../../catalog/stars';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import { ChoiceRow } from '../../../../components/modals/ChoiceRow';
import { SOLAR_SYSTEM_BODIES } from '../../../../domain/celestial/body';
import { formatUtDate, isDateSupported } from '../../../../domain/celestial/observation';
import { formatClockTime } from '../../../../domain/clockZone';
import { getLocalizedText, getOtherLanguage } from '../../../../domain/language';
import { useLanguage } from '../../../../i18n/useLanguage';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { PositionChooser } from '../../../shared/position/PositionChooser';
import { UnsupportedDateNotice } from './UnsupportedDateNotice';
import type { ObservationFormState } from './useObservationForm';

function useBodyOptions() {
  const { t } = useTranslation('celestial');
  const { language, getText } = useLanguage();
  const starOptions = starCatalog.listAll().map(star => ({
    value: star.id,
    label: getText(star, 'name'),
    description: getLocalizedText(star, 'name', getOtherLanguage(language)),
  }));
  return [
    ...SOLAR_SYSTEM_BODIES.map(body => ({ value: body, label: t(`body.${body}`) })),
    ...starOptions.sort((left, right) => (left.label < right.label ? -1 : 1)),
  ];
}

/** The position, body, date and time of an observation. */
export function ObservationFields({ form, chosenPosition, todayDate }: ObservationFormState) {
  const { t } = useTranslation(['sights', 'celestial']);
  const bodyOptions = useBodyOptions();
  const { date } = form.texts;

  /** The date is fixed with the time, or it would advance unnoticed at 00:00 UT. */
  function enterTime(newDate: string, time: string) {
    form.setText('date', newDate);
    form.setText('time', time);
  }

  function enterCurrentTime() {
    const nowMs = Date.now();
    enterTime(formatUtDate(nowMs), formatClockTime(nowMs, 0, 'seconds'));
  }

  return (
    <>
      <PositionChooser {...chosenPosition}>
        <ChoiceRow
          icon="star-four-points"
          title={t('body')}
          options={bodyOptions}
          {...form.getChoiceProps('bodyId')}
        />
        <DateTimeRow
          mode="date"
          label={t('date')}
          value={date}
          onChange={value => form.setText('date', value)}
        />
      </PositionChooser>
      {form.isSubmitted && !chosenPosition.position && (
        <Notice tone="danger" title={t('celestial:noPosition')} />
      )}
      {!isDateSupported(date) && <UnsupportedDateNotice />}
      {isDateSupported(date) && date !== todayDate && (
        <Notice tone="warning" icon="calendar-alert" title={t('otherDate')} />
      )}
      <ValidatedField
        label={t('time')}
        hint={t('timeHint')}
        keyboardType="number-pad"
        describeError={errorCode => t(`time.${errorCode}`)}
        trailing={<Pill icon="clock-outline" label={t('now')} onPress={enterCurrentTime} />}
        {...form.getFieldProps('time')}
        onChangeText={time => enterTime(date, time)}
      />
    </>
  );
}
