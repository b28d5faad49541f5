import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { getItemAt } from '../../../../domain/arrays';
import type { AnswerSheet } from '../../../../domain/challenge/challengeResults';
import { splitTopicColumns, type TopicScore } from '../../../../domain/challenge/classReport';
import { computeAccuracy, TARGET_ACCURACY, type Score } from '../../../../domain/progress/score';
import { formatPercent } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CHALLENGE_COLORS } from '../../../../styles/challengeColors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { useTopicNames } from '../../../shared/questionPicker/useTopicNames';
import { useStage } from '../useStage';
import type { ReportRow } from './ReportList';

/** A chapter's title needs a wider column than a rule's number. */
const MAX_RULE_COLUMN_COUNT = 5;
const MAX_WIDE_COLUMN_COUNT = 3;
/** The headings repeat, so that a phone always has one row of them in view. */
const CADETS_PER_HEADING = 12;
const MAX_LARGE_NICK_LENGTH = 10;

interface TopicTableOptions {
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

/** Memoized, because a table repeats a few scores in hundreds of cells. */
const describeScore = weakMapMemoize(
  (t: TFunction<'challenge'>, correctCount: number, totalCount: number) =>
    t('correctCount', { correctCount, totalCount }),
);

interface Column extends TopicScore {
  name: string;
  isWeakest: boolean;
}

interface CellProps extends AppTextProps {
  isWeakest: boolean;
  /** The end of the weakest column's outline that the cell closes. */
  edge?: 'top' | 'bottom';
}

function Cell({ isWeakest, edge, style, ...textProps }: CellProps) {
  const styles = useStyles();
  if (!isWeakest)
    return <AppText isCentered isCompact style={[styles.column, style]} {...textProps} />;
  return (
    <View style={[styles.column, styles.outline, edge && styles[edge]]}>
      <AppText isCentered isCompact color={edge && 'warning'} style={style} {...textProps} />
    </View>
  );
}

function HeadingRow({ columns, isFirst }: { columns: readonly Column[]; isFirst: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  return (
    <View style={styles.row}>
      <AppText variant="micro" color="muted" isCompact style={styles.name}>
        {t('rightAnswers')}
      </AppText>
      {columns.map(({ topic, name, isWeakest }) => (
        <Cell
          key={topic.id}
          isWeakest={isWeakest}
          edge={isFirst ? 'top' : undefined}
          variant="micro"
          weight="bold"
        >
          {name.replace(/\s/, topic.kind === 'rule' ? '\n' : ' ')}
        </Cell>
      ))}
    </View>
  );
}

interface CadetRowProps {
  columns: readonly Column[];
  nick: string;
  sheetIndex: number;
  onPress(): void;
}

function CadetRow({ columns, nick, sheetIndex, onPress }: CadetRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['challenge', 'common']);
  const { scoreRamp, reteachRamp } = CHALLENGE_COLORS[useTheme().name];
  const isLongNick = nick.length > MAX_LARGE_NICK_LENGTH;
  const cellTexts = columns.map(({ name, playerScores }) => {
    const { correctCount, totalCount } = getItemAt(playerScores, sheetIndex);
    return `${name}: ${describeScore(t, correctCount, totalCount)}`;
  });
  return (
    <Touchable
      aria-label={[nick, ...cellTexts].join(t('common:listSeparator'))}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant={isLongNick ? 'micro' : 'label'}
        weight="semibold"
        isCompact
        style={styles.name}
      >
        {nick}
      </AppText>
      {columns.map(({ topic, playerScores, isWeakest }) => {
        const score = getItemAt(playerScores, sheetIndex);
        const accuracy = computeAccuracy(score);
        const ramp = isWeakest && accuracy !== null ? reteachRamp : scoreRamp;
        return (
          <Cell
            key={topic.id}
            isWeakest={isWeakest}
            variant="label"
            style={[styles.score, { backgroundColor: ramp[getRampIndex(accuracy ?? 0)] }]}
          >
            {formatScore(score)}
          </Cell>
        );
      })}
    </Touchable>
  );
}

function ClassRow({ columns }: { columns: readonly Column[] }) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="bold" isCompact style={styles.name}>
        {t('wholeClass')}
      </AppText>
      {columns.map(({ topic, isWeakest, ...score }) => (
        <Cell key={topic.id} isWeakest={isWeakest} edge="bottom" variant="caption" weight="bold">
          {formatPercent(computeAccuracy(score))}
        </Cell>
      ))}
    </View>
  );
}

/** Each cadet's score in each topic. Columns that do not fit continue in a further block. */
export function useTopicTableRows({
  sheets,
  scores,
  weakestScore,
  onOpenSheet,
}: TopicTableOptions): ReportRow[] {
  const getTopicNames = useTopicNames();
  const maxRuleCount = useStage().isNarrow ? MAX_WIDE_COLUMN_COUNT : MAX_RULE_COLUMN_COUNT;
  const blocks = splitTopicColumns(
    scores.map(score => ({
      ...score,
      name: getTopicNames(score.topic).shortName,
      isWeakest: score === weakestScore,
    })),
    { maxRuleCount, maxMixedCount: MAX_WIDE_COLUMN_COUNT },
  );
  return blocks.flatMap((columns, blockIndex) => [
    ...sheets.map((sheet, sheetIndex) => ({
      key: `cadet-${blockIndex}-${sheet.nick}`,
      element: (
        <>
          {sheetIndex % CADETS_PER_HEADING === 0 && (
            <HeadingRow columns={columns} isFirst={sheetIndex === 0} />
          )}
          <CadetRow
            columns={columns}
            nick={sheet.nick}
            sheetIndex={sheetIndex}
            onPress={() => onOpenSheet(sheet)}
          />
        </>
      ),
      marginBottom: 0,
    })),
    { key: `class-${blockIndex}`, element: <ClassRow columns={columns} /> },
  ]);
}

const OUTLINE_WIDTH = 1.5;

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 44 },
  name: { width: '28%', minWidth: 92 },
  column: { flex: 1 },
  outline: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.accent,
  },
  top: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
  },
  bottom: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
  score: {
    overflow: 'hidden',
    marginVertical: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
}));
