import { ListGroup } from '../../../components/common/ListGroup';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { NEW_CARD_LIMITS } from '../../../store/preferences/preferencesSchema';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

export function NewCardLimitRow() {
  const { t } = useTranslation('flashcards');
  const dispatch = useAppDispatch();
  const limit = useAppSelector(state => state.preferences.study.newCardLimit);
  return (
    <ListGroup>
      <ChoiceRow
        icon="card-plus-outline"
        title={t('newCardLimit')}
        options={NEW_CARD_LIMITS.map(value => ({ value, label: t('limitOption', { value }) }))}
        value={limit}
        onChange={newCardLimit => dispatch(updatePreferences({ study: { newCardLimit } }))}
      />
    </ListGroup>
  );
}
