import { View } from 'react-native';
import { questionSummaryCatalog } from '../../../../catalog/questions';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { ChallengeResults } from '../../../../domain/challenge/challengeResults';
import { findCommonMistake, type TopicScore } from '../../../../domain/challenge/classReport';
import { TARGET_ACCURACY } from '../../../../domain/progress/score';
import { formatPercent } from '../../../../domain/text/formatNumbers';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useTopicNames } from '../../../shared/questionPicker/useTopicNames';
import { TopicThumbnail } from '../../../shared/TopicThumbnail';

const THUMBNAIL_SIZE = { width: 88, aspectRatio: 1.2 };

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
  const isTextLarge = useIsTextLarge();
  if (!score) {
    const message = t('nothingToReteachMessage', { percent: formatPercent(TARGET_ACCURACY) });
    return <Notice tone="success" title={t('nothingToReteach')} message={message} />;
  }
  const accuracy = score.correctCount / score.totalCount;
  const mistake = findCommonMistake(results, score.questions);
  const [category = 'general'] = score.questions.flatMap(
    ({ questionId }) => questionSummaryCatalog.findById(questionId)?.category ?? [],
  );
  return (
    <View style={[layout.row, styles.card]}>
      {!isTextLarge && (
        <TopicThumbnail topic={score.topic} category={category} {...THUMBNAIL_SIZE} />
      )}
      <View style={layout.fill}>
        <AppText role="heading" variant="heading" weight="bold" color="warning">
          {t('reteach', { topic: getTopicNames(score.topic).shortName })}
        </AppText>
        <AppText variant="caption">
          <TextSpan weight="bold">{t('classScore', { percent: formatPercent(accuracy) })}</TextSpan>
          {mistake &&
            ` ${t('commonMistake', { cadets: t('cadetCount', { count: mistake.playerCount }), text: getText(mistake.option, 'text') })}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.warningTint },
}));
