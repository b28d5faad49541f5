import { View } from 'react-native';
import { standardChannelCatalog } from '../../../catalog/vhf';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { ChannelBadges } from './ChannelBadges';

export function StandardChannels() {
  const { getText } = useLanguage();
  return standardChannelCatalog.listAll().map(standardChannel => (
    <Card key={standardChannel.id} style={layout.tightColumn}>
      <View style={layout.row}>
        <AppText role="heading" variant="subheading" style={layout.fill}>
          {getText(standardChannel, 'title')}
        </AppText>
        <ChannelBadges channel={standardChannel.channel} />
      </View>
      <AppText variant="label" weight="regular" color="muted">
        {getText(standardChannel, 'purpose')}
      </AppText>
    </Card>
  ));
}
