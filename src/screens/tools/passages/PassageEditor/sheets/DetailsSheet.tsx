import dayjs from 'dayjs';
import { useStore } from 'react-redux';
import { Button } from '../../../../../components/common/Button';
import { Grid } from '../../../../../components/common/Grid';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { TextField } from '../../../../../components/common/TextField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { MAX_NAME_LENGTH, type PassageField } from '../../../../../domain/passages/passage';
import {
  definePassageFields,
  type PassageDraft,
} from '../../../../../domain/passages/passageDraft';
import { getLocalDate } from '../../../../../domain/time';
import { useForm } from '../../../../../hooks/useForm';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { discardDraft } from '../../../../../store/drafts/draftsSlice';
import { getDetailsDraftId } from '../../../../../store/passages/passageDraftsSlice';
import type { RootState } from '../../../../../store/rootReducer';
import { DateTimeRow } from '../../../../shared/DateTimeRow';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { DraftProps } from '../usePassageEditor';

/** The only component that renders on a keystroke. */
function TypedFields({ draftId, draft }: { draftId: string; draft: PassageDraft }) {
  const { t } = useTranslation('passages');
  const form = useForm(draftId, definePassageFields(draft.units), {
    name: draft.name,
    ...draft.fieldTexts,
  });
  const renderQuantity = (field: PassageField) => (
    <QuantityField
      label={t(`field.${field}`)}
      {...form.getFieldProps(field)}
      isSubmitted={form.texts[field] === draft.fieldTexts[field]}
    />
  );
  return (
    <>
      <TextField
        label={t('name')}
        placeholder={t('optional')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getTextProps('name')}
      />
      {renderQuantity('speedKn')}
      <Grid>
        {renderQuantity('maxWindKn')}
        {renderQuantity('maxWaveM')}
      </Grid>
    </>
  );
}

function DepartureRows({ draft: { departAtMs }, onChange }: DraftProps) {
  const { t } = useTranslation('passages');
  const { formatOffset } = usePassageFormats();
  const date = getLocalDate(departAtMs);
  const time = dayjs(departAtMs).format('HH:mm');

  function changeDeparture(newDate: string, newTime: string) {
    const departure = dayjs(`${newDate}T${newTime}`);
    if (departure.isValid()) onChange({ departAtMs: departure.valueOf() });
  }

  return (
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
  );
}

interface DetailsSheetProps extends DraftProps {
  passageId: string;
  isVisible: boolean;
  onClose(): void;
}

/** The name, speed, limits and departure. Closing it applies the typed texts as one edit, valid or not. */
export function DetailsSheet({
  passageId,
  draft,
  onChange,
  isVisible,
  onClose,
}: DetailsSheetProps) {
  const { t } = useTranslation(['passages', 'common']);
  const store = useStore<RootState>();
  const draftId = getDetailsDraftId(passageId);

  function applyTexts() {
    onClose();
    const typedTexts = store.getState().drafts[draftId];
    if (!typedTexts) return;
    const { name, speedKn, maxWindKn, maxWaveM } = {
      name: draft.name,
      ...draft.fieldTexts,
      ...typedTexts,
    };
    onChange({ name, fieldTexts: { speedKn, maxWindKn, maxWaveM } });
    store.dispatch(discardDraft(draftId));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('details')}
      onClose={applyTexts}
      footer={<Button label={t('common:done')} onPress={applyTexts} />}
    >
      <TypedFields draftId={draftId} draft={draft} />
      <DepartureRows draft={draft} onChange={onChange} />
    </BottomSheet>
  );
}
