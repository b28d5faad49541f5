import { memo } from 'react';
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
import type { Position } from '../../../../domain/geodesy/position';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updateDraft, type Draft } from '../../../../store/drafts/draftsSlice';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { ChosenPositionRows } from '../../shared/ChosenPositionRows';
import { BodyRow } from './BodyRow';
import { UnsupportedDateNotice } from './UnsupportedDateNotice';
import type { ObservationFormState } from './useObservationForm';

interface ObservationRowsProps {
  draftId: string;
  bodyId: string;
  date: string;
  todayDate: string;
  position: Position | null;
  timeMs: number;
  hasPositionRow: boolean;
}

/** Memoized, because the time is typed into the same draft. */
const ObservationRows = memo(function ObservationRows(props: ObservationRowsProps) {
  const { draftId, bodyId, date, todayDate, position, timeMs, hasPositionRow } = props;
  const { t } = useTranslation('sights');
  const dispatch = useAppDispatch();
  const setTexts = (texts: Draft) => dispatch(updateDraft({ draftId, texts }));
  const Group = hasPositionRow ? ChosenPositionRows : ListGroup;
  return (
    <Group>
      <BodyRow
        position={position}
        timeMs={timeMs}
        value={bodyId}
        onChange={newId => setTexts({ bodyId: newId })}
      />
      <DateTimeRow
        mode="date"
        label={t('date')}
        value={date}
        onChange={newDate => setTexts({ date: newDate, datePickedOn: todayDate })}
      />
    </Group>
  );
});

/** The position, body, date and time of an observation. */
export function ObservationFields(props: ObservationFormState & { isSubmitted: boolean }) {
  const { draftId, form, drForm, coarsePosition, coarseTimeMs, nowMs, isSubmitted } = props;
  const { t } = useTranslation(['sights', 'celestial']);
  const dispatch = useAppDispatch();
  const todayDate = formatUtDate(nowMs);
  const isDatePicked = form.texts.datePickedOn === todayDate;
  const date = isDatePicked || form.texts.time !== '' ? form.texts.date : todayDate;

  const setTexts = (texts: Draft) => dispatch(updateDraft({ draftId, texts }));

  /** The date is stored with the time, or it would advance unnoticed at 00:00 UT. */
  function enterTime(time: string) {
    setTexts(isDatePicked ? { time } : { time, date: inferUtDate(time, Date.now()) });
  }

  function enterCurrentTime() {
    const timeMs = Date.now();
    const time = formatClockTime(timeMs, 0, 'seconds');
    setTexts({ time, date: formatUtDate(timeMs), datePickedOn: '' });
  }

  return (
    <>
      {drForm && (
        <PositionField
          label={t('drPosition')}
          {...drForm.getFieldProps('position')}
          isSubmitted={isSubmitted}
        />
      )}
      <ObservationRows
        {...{ draftId, date, todayDate }}
        bodyId={form.results.bodyId.value}
        position={coarsePosition}
        timeMs={coarseTimeMs}
        hasPositionRow={!drForm}
      />
      {isSubmitted && !drForm && !coarsePosition && (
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
        isSubmitted={isSubmitted}
        onChangeText={enterTime}
      />
    </>
  );
}
