import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';

export function BookShelfScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen isTabHome title={t('tab.BooksTab')}>
      {null}
    </Screen>
  );
}
