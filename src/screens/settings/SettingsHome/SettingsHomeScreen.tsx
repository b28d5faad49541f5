import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { ShipInstrumentsRow } from '../../shared/ship/ShipInstrumentsRow';
import { ShipProfileRow } from '../../shared/ship/ShipProfileRow';
import { AppearanceSection } from './AppearanceSection';
import { DailyForecastSection } from './DailyForecastSection';
import { DataSection } from './DataSection';
import { UnitsSection } from './UnitsSection';

export function SettingsHomeScreen() {
  const { t } = useTranslation(['settings', 'about', 'errorLog', 'shell', 'ship']);
  const navigation = useAppNavigation();
  return (
    <Screen isTabHome title={t('shell:tab.SettingsTab')} subtitle={t('subtitle')}>
      <AppearanceSection />
      <UnitsSection />
      <Section title={t('ship:section')}>
        <ListGroup>
          <ShipInstrumentsRow />
          <ShipProfileRow />
        </ListGroup>
      </Section>
      <DailyForecastSection />
      <DataSection />
      <ListGroup>
        <ListRow
          leading={<Badge icon="text-box-search-outline" />}
          title={t('errorLog:title')}
          subtitle={t('errorLog:subtitle')}
          onPress={() => navigation.navigate('ErrorLog')}
        />
        <ListRow
          leading={<Badge icon="information-outline" />}
          title={t('about:title')}
          subtitle={t('about:subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
