import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Disclosure } from '../../../components/common/Disclosure';
import { Icon } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { AppLogo } from '../../../components/diagrams/AppLogo';
import { APP_VERSION } from '../../../config/appVersion';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { ReadoutPanel } from '../../shared/ReadoutPanel';

const STATEMENTS = [
  { id: 'privacy', icon: 'shield-lock-outline' },
  { id: 'content', icon: 'robot-outline' },
  { id: 'purpose', icon: 'compass-outline' },
] as const;

const ONLINE_FEATURES = [
  { id: 'challenge', icon: 'account-group-outline' },
  { id: 'instructor', icon: 'chat-question-outline' },
  { id: 'weather', icon: 'weather-windy' },
  { id: 'radar', icon: 'radar' },
] as const;

const CREDIT_IDS = ['rules', 'arabic', 'signals', 'celestial', 'vhf', 'map', 'design'] as const;
const TIDE_SOURCE_IDS = ['TICON-4', 'EOT20', 'DMI', 'NOAA'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['about', 'common', 'tideSources']);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <ReadoutPanel>
        <View style={layout.centered}>
          <AppLogo size={88} />
        </View>
        <View>
          <AppText variant="title" isCentered>
            {t('common:appName')}
          </AppText>
          <AppText variant="label" weight="regular" isCentered>
            {t('tagline')}
          </AppText>
          <AppText variant="caption" color="muted" isCentered>
            {t('version', { version: APP_VERSION })}
          </AppText>
        </View>
      </ReadoutPanel>
      {STATEMENTS.map(({ id, icon }) => (
        <Card key={id} style={layout.tightColumn}>
          <View style={layout.tightRow}>
            <Icon name={icon} color="primary" />
            <AppText role="heading" variant="subheading" style={layout.fill}>
              {t(`${id}.title`)}
            </AppText>
          </View>
          <AppText variant="label" weight="regular">
            {t(`${id}.text`)}
          </AppText>
        </Card>
      ))}
      <Section title={t('sent.title')}>
        <ListGroup>
          {ONLINE_FEATURES.map(({ id, icon }) => (
            <ListRow
              key={id}
              leading={<Badge icon={icon} />}
              title={t(`sent.${id}.title`)}
              subtitle={t(`sent.${id}.text`)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" color="muted">
          {t('sent.text')}
        </AppText>
      </Section>
      <Section title={t('credits')}>
        <ListGroup>
          {CREDIT_IDS.map(id => (
            <Disclosure key={id} title={t(`credit.${id}.title`)}>
              <AppText>{t(`credit.${id}.text`)}</AppText>
            </Disclosure>
          ))}
          <Disclosure title={t('credit.tides.title')}>
            {TIDE_SOURCE_IDS.map(id => (
              <AppText key={id}>{t(`tideSources:credit.${id}`)}</AppText>
            ))}
          </Disclosure>
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          leading={<Badge icon="license" />}
          title={t('licences')}
          subtitle={t('licencesSubtitle')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
    </Screen>
  );
}
