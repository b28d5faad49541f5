import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRuleDrawings } from '../../../catalog/drawings';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { DrawingView } from '../../../components/diagrams/DrawingView';
import type { Rule } from '../../../domain/rules/rule';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { LinkedText } from '../../shared/LinkedText';

export function RuleExplanation({ rule }: { rule: Rule }) {
  const { t } = useTranslation('rules');
  const { getText } = useLanguage();
  const [firstFigure, ...otherFigures] = listRuleDrawings(rule.id).map(drawing => (
    <View key={drawing.id} style={layout.tightColumn}>
      <DrawingView drawing={drawing} />
      <AppText aria-hidden variant="caption" color="muted">
        {getText(drawing, 'description')}
      </AppText>
    </View>
  ));
  return (
    <>
      {firstFigure}
      <AppText variant="reading" weight="semibold">
        {getText(rule, 'summary')}
      </AppText>
      {getText(rule, 'plain')
        .split('\n\n')
        .map(paragraph => (
          <LinkedText key={paragraph} variant="reading" text={paragraph} rule={rule} />
        ))}
      {otherFigures}
      <Notice tone="primary" icon="ferry" title={t('example')}>
        <LinkedText text={getText(rule, 'example')} rule={rule} />
      </Notice>
      <Notice tone="warning" title={t('mistake')}>
        <LinkedText text={getText(rule, 'mistake')} rule={rule} />
      </Notice>
    </>
  );
}
