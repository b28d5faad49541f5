import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { ProgressRing } from '../../../../components/common/ProgressRing';
import type { ChallengeResults } from '../../../../domain/challenge/challengeResults';
import { findCommonMistake, type TopicScore } from '../../../../domain/challenge/classReport';
import { TARGET_ACCURACY } from '../../../../domain/progress/score';
import { formatPercent } from '../../../../domain/text/formatNumbers';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useTopicNames } from '../../../shared/questionPicker/useTopicNames';

interface ReteachCardProps {
  results: ChallengeResults;
  /** Absent if the class passed every topic. */
  score: TopicScore | undefined;
}

export function ReteachCard({ results, score }: ReteachCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const { getText } = useLanguage();
  const getTopicNames = useTopicNames();
  if (!score) {
    const message = t('nothingToReteachMessage', { percent: formatPercent(TARGET_ACCURACY) });
    return <Notice tone="success" title={t('nothingToReteach')} message={message} />;
  }
  const accuracy = score.correctCount / score.totalCount;
  const mistake = findCommonMistake(results, score.questions);
  return (
    <View style={[layout.row, styles.card]}>
      <ProgressRing fraction={accuracy} size={60} color="accent" trackColor="page">
        <Icon name="human-male-board" size={28} color="warning" />
      </ProgressRing>
      <View style={layout.fill}>
        <AppText role="heading" variant="heading" weight="bold" color="warning">
          {t('reteach', { topic: getTopicNames(score.topic).shortName })}
        </AppText>
        <AppText variant="caption">
          <TextSpan weight="bold">{t('classScore', { percent: formatPercent(accuracy) })}</TextSpan>
          {mistake &&
            ` ${t('commonMistake', { playerCount: mistake.playerCount, text: getText(mistake.option, 'text') })}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.warningTint },
}));
