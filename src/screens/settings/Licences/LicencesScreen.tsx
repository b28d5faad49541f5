import { licenceTextCatalog, loadLicences } from '../../../catalog/licences';
import { AppText } from '../../../components/common/AppText';
import { Disclosure, useExpandedRows } from '../../../components/common/Disclosure';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { useTranslation } from '../../../i18n/useTranslation';

function LicenceText({ packageName }: { packageName: string }) {
  return (
    <LanguageScope language="en">
      <AppText variant="caption">{licenceTextCatalog.getById(packageName).text}</AppText>
    </LanguageScope>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation('about');
  const getExpansionProps = useExpandedRows();
  return (
    <Screen title={t('licences')} subtitle={t('licencesSubtitle')} isScrollable={false}>
      <ScreenList
        data={loadLicences()}
        keyExtractor={licence => licence.name}
        renderItem={({ item: { name, spdxId, hasText } }) => (
          <ListGroup>
            {!hasText ? (
              <ListRow title={name} subtitle={spdxId} />
            ) : (
              <Disclosure title={name} subtitle={spdxId} {...getExpansionProps(name)}>
                <LicenceText packageName={name} />
              </Disclosure>
            )}
          </ListGroup>
        )}
      />
    </Screen>
  );
}
