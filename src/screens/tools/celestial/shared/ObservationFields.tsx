import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { PositionField } from '../../../../components/fields/PositionField';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import {
  formatUtDate,
  inferUtDate,
  isDateSupported,
} from '../../../../domain/celestial/observation';
import { formatClockTime } from '../../../../domain/clockZone';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { PositionChooser } from '../../../shared/position/PositionChooser';
import { useCoarsePosition } from '../../shared/useCoarsePosition';
import { BodyRow } from './BodyRow';
import { UnsupportedDateNotice } from './UnsupportedDateNotice';
import type { ObservationFormState } from './useObservationForm';

/** The position, body, date and time of an observation. */
export function ObservationFields({
  form,
  drForm,
  chosenPosition,
  observation,
  nowMs,
}: ObservationFormState) {
  const { t } = useTranslation(['sights', 'celestial']);
  const position = useCoarsePosition(drForm?.values?.position ?? chosenPosition.position);
  const todayDate = formatUtDate(nowMs);
  const isDatePicked = form.texts.datePickedOn === todayDate;
  const date = isDatePicked || form.texts.time !== '' ? form.texts.date : todayDate;

  function pickDate(newDate: string) {
    form.setText('date', newDate);
    form.setText('datePickedOn', todayDate);
  }

  /** The date is stored with the time, or it would advance unnoticed at 00:00 UT. */
  function enterTime(time: string) {
    if (!isDatePicked) form.setText('date', inferUtDate(time, Date.now()));
    form.setText('time', time);
  }

  function enterCurrentTime() {
    const timeMs = Date.now();
    form.setText('date', formatUtDate(timeMs));
    form.setText('datePickedOn', '');
    form.setText('time', formatClockTime(timeMs, 0, 'seconds'));
  }

  const bodyRow = (
    <BodyRow
      position={position}
      timeMs={observation?.timeMs ?? nowMs}
      {...form.getChoiceProps('bodyId')}
    />
  );
  const dateRow = <DateTimeRow mode="date" label={t('date')} value={date} onChange={pickDate} />;

  return (
    <>
      {drForm ? (
        <>
          <PositionField
            label={t('drPosition')}
            {...drForm.getFieldProps('position')}
            isSubmitted={form.isSubmitted}
          />
          <ListGroup>
            {bodyRow}
            {dateRow}
          </ListGroup>
        </>
      ) : (
        <PositionChooser {...chosenPosition}>
          {bodyRow}
          {dateRow}
        </PositionChooser>
      )}
      {form.isSubmitted && !drForm && !chosenPosition.position && (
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
        onChangeText={enterTime}
      />
    </>
  );
}
