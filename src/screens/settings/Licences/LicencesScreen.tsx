import { useTranslation } from 'react-i18next';
import { loadLicences } from '../../../catalog/licences';
import { AppText } from '../../../components/common/AppText';
import { Disclosure } from '../../../components/common/Disclosure';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';

export function LicencesScreen() {
  const { t } = useTranslation('about');
  return (
    <Screen title={t('licences')} subtitle={t('licencesSubtitle')} isScrollable={false}>
      <ScreenList
        data={loadLicences()}
        keyExtractor={licence => licence.name}
        renderItem={({ item: { name, spdxId, text } }) => (
          <ListGroup>
            {text === null ? (
              <ListRow title={name} subtitle={spdxId} />
            ) : (
              <Disclosure title={name} subtitle={spdxId}>
                <LanguageScope language="en">
                  <AppText variant="caption">{text}</AppText>
                </LanguageScope>
              </Disclosure>
            )}
          </ListGroup>
        )}
      />
    </Screen>
  );
}
