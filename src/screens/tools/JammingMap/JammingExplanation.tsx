import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { JAMMING_LEVELS } from '../../../domain/jamming/jammingCells';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { LevelSwatch } from './LevelSwatch';

export function JammingExplanation() {
  const { t } = useTranslation('jamming');
  return (
    <View style={layout.column}>
      <AppText>{t('method')}</AppText>
      <Notice tone="warning" title={t('limits.title')} message={t('limits.message')} />
      <Notice icon="radar" title={t('advice.title')} message={t('advice.message')} />
      <Card>
        {JAMMING_LEVELS.map(level => (
          <View key={level} style={layout.row}>
            <LevelSwatch level={level} size={32} />
            <View style={layout.fill}>
              <AppText variant="label">{t(`level.${level}`)}</AppText>
              <AppText variant="caption" color="muted">
                {t(`definition.${level}`)}
              </AppText>
            </View>
          </View>
        ))}
        <AppText variant="caption" color="muted">
          {t('discount')}
        </AppText>
      </Card>
    </View>
  );
}
