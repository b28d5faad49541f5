import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

/** Shown until it is dismissed. About repeats it. */
export function PurposeNotice() {
  const { t } = useTranslation('tools');
  const dispatch = useAppDispatch();
  if (useAppSelector(state => state.preferences.hasSeenToolsNotice)) return null;
  return (
    <Notice title={t('purpose.title')} message={t('purpose.message')}>
      <Button
        variant="outline"
        label={t('purpose.dismiss')}
        onPress={() => dispatch(updatePreferences({ hasSeenToolsNotice: true }))}
      />
    </Notice>
  );
}
