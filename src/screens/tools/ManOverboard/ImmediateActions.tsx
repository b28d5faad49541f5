import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

/** In the order of the handbook's chapter on emergencies. */
const ACTIONS = ['lifebuoy', 'helm', 'lookout', 'alarm', 'master', 'distress', 'rescue'] as const;

export function ImmediateActions() {
  const { t } = useTranslation('manOverboard');
  return (
    <>
      {ACTIONS.map((action, index) => (
        <View key={action} accessible style={layout.row}>
          <Badge text={String(index + 1)} tone="danger" size={32} />
          <AppText variant="subheading" style={layout.fill}>
            {t(`action.${action}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {t('drift')}
      </AppText>
    </>
  );
}
