import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../../components/common/Grid';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { TextField } from '../../../../../components/common/TextField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { MAX_NAME_LENGTH, type PassageField } from '../../../../../domain/passages/passage';
import { getLocalDate } from '../../../../../domain/time';
import { DateTimeRow } from '../../../../shared/DateTimeRow';
import type { DraftProps } from '../../shared/usePassageDraft';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { PassageForm } from '../usePassageForm';

const FIELDS: PassageField[] = ['speedKn', 'maxWindKn', 'maxWaveM'];

export function PassageFields({ draft, onChange, form }: DraftProps & { form: PassageForm }) {
  const { t } = useTranslation('passages');
  const { formatOffset } = usePassageFormats();
  const { departAtMs } = draft;
  const date = getLocalDate(departAtMs);
  const time = dayjs(departAtMs).format('HH:mm');

  function changeDeparture(newDate: string, newTime: string) {
    const departure = dayjs(`${newDate}T${newTime}`);
    if (departure.isValid()) onChange({ departAtMs: departure.valueOf() });
  }

  return (
    <>
      <TextField
        label={t('name')}
        placeholder={t('optional')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getTextProps('name')}
      />
      <ListGroup>
        <DateTimeRow
          mode="date"
          label={t('departureDate')}
          value={date}
          onChange={newDate => changeDeparture(newDate, time)}
        />
        <DateTimeRow
          mode="time"
          label={t('departureTime')}
          value={time}
          zoneLabel={formatOffset(departAtMs)}
          onChange={newTime => changeDeparture(date, newTime)}
        />
      </ListGroup>
      <Grid columnCount={FIELDS.length}>
        {FIELDS.map(field => (
          <QuantityField key={field} label={t(`field.${field}`)} {...form.getFieldProps(field)} />
        ))}
      </Grid>
    </>
  );
}
