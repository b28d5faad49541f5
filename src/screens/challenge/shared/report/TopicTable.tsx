import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { createRange, getItemAt } from '../../../../domain/arrays';
import type { AnswerSheet } from '../../../../domain/challenge/challengeResults';
import type { TopicScore } from '../../../../domain/challenge/classReport';
import { computeAccuracy, TARGET_ACCURACY, type Score } from '../../../../domain/progress/score';
import { formatPercent } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useTopicNames } from '../../../shared/questionPicker/useTopicNames';
import { useStage } from '../useStage';

/** A chapter's title needs a wider column than a rule's number. */
const MAX_RULE_COLUMN_COUNT = 5;
const MAX_WIDE_COLUMN_COUNT = 3;

interface TopicTableProps {
  sheets: readonly AnswerSheet[];
  scores: readonly TopicScore[];
  weakestScore: TopicScore | undefined;
  onOpenSheet(sheet: AnswerSheet): void;
}

function getRampIndex(accuracy: number): number {
  return [accuracy > 0, accuracy >= TARGET_ACCURACY, accuracy === 1].filter(Boolean).length;
}

function formatScore({ correctCount, totalCount }: Score): string {
  return totalCount === 0 ? '–' : `${correctCount}/${totalCount}`;
}

function ScoreCell({ score, isWeakest }: { score: Score; isWeakest: boolean }) {
  const styles = useStyles();
  const { scoreRamp, reteachRamp } = useStage().stageColors;
  const accuracy = computeAccuracy(score);
  const ramp = isWeakest && accuracy !== null ? reteachRamp : scoreRamp;
  return (
    <View style={[styles.column, isWeakest && styles.weakestColumn]}>
      <View
        style={[
          layout.centered,
          styles.cell,
          { backgroundColor: ramp[getRampIndex(accuracy ?? 0)] },
        ]}
      >
        <AppText variant="label" isCompact>
          {formatScore(score)}
        </AppText>
      </View>
    </View>
  );
}

function TableBlock({ sheets, scores, weakestScore, onOpenSheet }: TopicTableProps) {
  const styles = useStyles();
  const { t } = useTranslation(['challenge', 'common']);
  const getTopicNames = useTopicNames();
  const columns = scores.map(score => ({
    ...score,
    name: getTopicNames(score.topic).shortName,
    isWeakest: score === weakestScore,
  }));

  function describeRow(nick: string, rowIndex: number): string {
    const cellTexts = columns.map(
      ({ name, playerScores }) =>
        `${name}: ${t('correctCount', { ...getItemAt(playerScores, rowIndex) })}`,
    );
    return [nick, ...cellTexts].join(t('common:listSeparator'));
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="micro" color="muted" isCompact style={styles.name}>
          {t('rightAnswers')}
        </AppText>
        {columns.map(({ topic, name, isWeakest }) => (
          <View
            key={topic.id}
            style={[styles.column, isWeakest && [styles.weakestColumn, styles.weakestTop]]}
          >
            <AppText
              variant="micro"
              weight="bold"
              color={isWeakest ? 'warning' : 'text'}
              isCentered
              isCompact
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {sheets.map((sheet, rowIndex) => (
        <Touchable
          key={sheet.nick}
          aria-label={describeRow(sheet.nick, rowIndex)}
          onPress={() => onOpenSheet(sheet)}
          style={styles.row}
        >
          <AppText variant="label" numberOfLines={2} isCompact style={styles.name}>
            {sheet.nick}
          </AppText>
          {columns.map(({ topic, playerScores, isWeakest }) => (
            <ScoreCell
              key={topic.id}
              score={getItemAt(playerScores, rowIndex)}
              isWeakest={isWeakest}
            />
          ))}
        </Touchable>
      ))}
      <View style={styles.row}>
        <AppText variant="label" weight="bold" isCompact style={styles.name}>
          {t('wholeClass')}
        </AppText>
        {columns.map(({ topic, isWeakest, ...score }) => (
          <View
            key={topic.id}
            style={[styles.column, isWeakest && [styles.weakestColumn, styles.weakestBottom]]}
          >
            <AppText
              variant="caption"
              weight="bold"
              color={isWeakest ? 'warning' : 'text'}
              isCentered
              isCompact
            >
              {formatPercent(computeAccuracy(score))}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Splits `scores` into the fewest blocks of about equal length. */
function splitColumns(scores: readonly TopicScore[], maxColumnCount: number): TopicScore[][] {
  const blockCount = Math.ceil(scores.length / maxColumnCount);
  const columnCount = Math.ceil(scores.length / blockCount);
  return createRange(blockCount).map(index =>
    scores.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** Each cadet's score in each topic. Columns that do not fit continue in a further block. */
export function TopicTable({ scores, ...blockProps }: TopicTableProps) {
  const maxRuleColumnCount = useIsTextLarge() ? MAX_WIDE_COLUMN_COUNT : MAX_RULE_COLUMN_COUNT;
  const hasOnlyRules = scores.every(({ topic }) => topic.kind === 'rule');
  return splitColumns(scores, hasOnlyRules ? maxRuleColumnCount : MAX_WIDE_COLUMN_COUNT).map(
    (blockScores, index) => <TableBlock key={index} {...blockProps} scores={blockScores} />,
  );
}

const OUTLINE_WIDTH = 1.5;

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', minHeight: 44 },
  name: { width: '26%', alignSelf: 'center', paddingEnd: SPACING.xs },
  column: { flex: 1, justifyContent: 'center', padding: 2 },
  weakestColumn: {
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.accent,
  },
  weakestTop: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
  },
  weakestBottom: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
  cell: { flexGrow: 1, borderRadius: RADIUS.sm },
}));
