import { Badge } from '../../components/common/Badge';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { updatePreferences } from '../../store/preferences/preferencesSlice';

export function BilingualSwitch() {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      leading={<Badge icon="translate" />}
      title={t('bilingual')}
      subtitle={t('bilingualSubtitle')}
      isOn={useAppSelector(state => state.preferences.isBilingual)}
      onChange={isBilingual => dispatch(updatePreferences({ isBilingual }))}
    />
  );
}
