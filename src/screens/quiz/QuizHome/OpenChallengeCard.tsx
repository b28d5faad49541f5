import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectIsInChallenge } from '../../../store/challenge/challengeSelectors';
import { layout } from '../../../styles/layout';

export function OpenChallengeCard() {
  const { t } = useTranslation('challenge');
  const navigation = useAppNavigation();
  const code = useActiveSelector(
    state => selectIsInChallenge(state) && state.savedChallenge.membership?.code,
  );
  const questionIndex = useActiveSelector(state => state.liveChallenge.round?.index);
  if (!code) return null;
  return (
    <Card>
      <View style={layout.row}>
        <Badge icon="account-group" />
        <View style={layout.fill}>
          <AppText variant="subheading">{t('inProgress', { code })}</AppText>
          {questionIndex !== undefined && (
            <AppText variant="caption" color="muted">
              {t('questionNumber', { position: questionIndex + 1 })}
            </AppText>
          )}
        </View>
      </View>
      <Button label={t('returnToChallenge')} onPress={() => navigation.navigate('ChallengeHome')} />
    </Card>
  );
}
