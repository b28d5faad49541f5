import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getFlag } from '../../../../catalog/flags';
import { Icon } from '../../../../components/common/Icon';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import type { OptionStatus } from '../../../../components/quiz/AnswerOption';
import { useEntranceProgress } from '../../../../components/quiz/useEntranceProgress';
import { getItemAt } from '../../../../domain/arrays';
import { useServices } from '../../../../hooks/useServices';
import { SPREAD_TRACK_COLOR } from '../../../../styles/challengeColors';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { FlagIcon } from '../../../shared/FlagIcon';
import { StageText } from '../../shared/StageText';
import { useStage } from '../../shared/useStage';

/** The letters of the code flags, which are the same in both languages. */
const LETTERS = 'ABCD';
const FLAG_HEIGHT = 34;
const SQUARE_FLAG_HEIGHT = 42;
const FLAG_ASPECT_RATIO = 1.3;
const BAR_GROWTH_MS = 600;
const STATUS_ICONS = {
  selected: 'radiobox-marked',
  correct: 'check-bold',
  wrong: 'close-thick',
} as const;

interface TileProps {
  /** The position on the screen, which gives the letter and the colour. */
  shownIndex: number;
  text: string;
  status: OptionStatus;
  hasFlag: boolean;
  /** How many players chose this option, once the question has closed. */
  spread?: { choiceCount: number; fraction: number };
}

function useTileStyle({ shownIndex }: Pick<TileProps, 'shownIndex'>) {
  const { scale, stageColors } = useStage();
  return {
    scale,
    letter: LETTERS.charAt(shownIndex),
    tileColors: getItemAt(stageColors.tiles, shownIndex),
  };
}

interface HoistedFlagProps extends Pick<TileProps, 'shownIndex'> {
  baseHeight?: number;
}

function HoistedFlag({ shownIndex, baseHeight = FLAG_HEIGHT }: HoistedFlagProps) {
  const { scale, letter } = useTileStyle({ shownIndex });
  const { colors } = useTheme();
  const height = baseHeight * scale;
  return (
    <LeftToRight style={styles.flag}>
      <View
        style={{
          width: 2 * scale,
          height: height + SPACING.sm * scale,
          borderRadius: scale,
          backgroundColor: colors.text,
        }}
      />
      <FlagIcon
        flag={getFlag(`letter-${letter.toLowerCase()}`)}
        width={height * FLAG_ASPECT_RATIO}
        height={height}
      />
    </LeftToRight>
  );
}

function StatusMark({ status }: Pick<TileProps, 'status'>) {
  const { colors } = useTheme();
  const { scale } = useStage();
  if (status === 'idle' || status === 'other') return null;
  return (
    <View style={[styles.mark, { padding: 3 * scale, backgroundColor: colors.text }]}>
      <Icon name={STATUS_ICONS[status]} size={16 * scale} color="page" />
    </View>
  );
}

function SpreadBar({ fraction, color }: { fraction: number; color: string }) {
  const height = SPACING.sm * useStage().scale;
  const progress = useEntranceProgress(BAR_GROWTH_MS);
  const growthStyle = useAnimatedStyle(() => ({ width: `${100 * fraction * progress.get()}%` }));
  return (
    <View style={[styles.track, { height }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, growthStyle]} />
    </View>
  );
}

/** One cell of the two-by-two grid. */
export function SquareTile({ shownIndex, text, status, hasFlag }: TileProps) {
  const { Gradient } = useServices();
  const { letter, tileColors } = useTileStyle({ shownIndex });
  const textStyle = { color: tileColors.text };
  return (
    <View style={[styles.tile, styles.edge, { backgroundColor: tileColors.edge }]}>
      <Gradient colors={tileColors.gradient} style={[styles.tile, styles.square]}>
        <View style={[layout.tightRow, styles.squareHeader]}>
          {hasFlag && <HoistedFlag shownIndex={shownIndex} baseHeight={SQUARE_FLAG_HEIGHT} />}
          <View style={layout.tightRow}>
            <StatusMark status={status} />
            <StageText variant="heading" weight="bold" style={textStyle}>
              {letter}
            </StageText>
          </View>
        </View>
        <StageText variant="subheading" style={textStyle}>
          {text}
        </StageText>
      </Gradient>
    </View>
  );
}

/** A full-width tile. Once the question has closed, only the correct one keeps its colour. */
export function RowTile({ shownIndex, text, status, hasFlag, spread }: TileProps) {
  const { Gradient } = useServices();
  const { colors } = useTheme();
  const { scale, letter, tileColors } = useTileStyle({ shownIndex });
  const { isNarrow } = useStage();
  const isFilled = !spread || status === 'correct';
  const color = isFilled ? tileColors.text : colors.text;
  const padding = {
    paddingStart: SPACING.md * scale,
    paddingEnd: SPACING.md * scale,
    paddingVertical: 6 * scale,
  };
  // Removes the leading below the count, which would make a row with a status mark much taller.
  const tallyStyle = { minWidth: SPACING.xxl * scale, marginBottom: -SPACING.sm * scale };
  return (
    <View style={[styles.tile, styles.row]}>
      <Gradient colors={tileColors.gradient} style={[layout.centered, padding]}>
        {hasFlag ? (
          <HoistedFlag shownIndex={shownIndex} />
        ) : (
          <StageText
            variant="title"
            isCentered
            isCompact
            style={{ minWidth: FLAG_HEIGHT * scale, color: tileColors.text }}
          >
            {letter}
          </StageText>
        )}
      </Gradient>
      <Gradient
        colors={isFilled ? tileColors.gradient : [colors.card, colors.card]}
        style={[layout.fill, layout.row, padding, !spread && { paddingStart: 0 }]}
      >
        <View style={[layout.fill, { gap: SPACING.xs * scale }]}>
          <View style={[styles.label, { gap: SPACING.sm * scale }]}>
            {hasFlag && (
              <StageText variant="subheading" weight="bold" style={{ color }}>
                {letter}
              </StageText>
            )}
            <StageText variant="subheading" style={[layout.fill, { color }]}>
              {text}
            </StageText>
          </View>
          {spread && (
            <SpreadBar fraction={spread.fraction} color={isFilled ? color : tileColors.bar} />
          )}
        </View>
        {(spread || !isNarrow) && (
          <View style={[layout.centered, tallyStyle]}>
            <StatusMark status={status} />
            {spread && (
              <StageText variant="title" isCompact style={{ color }}>
                {spread.choiceCount}
              </StageText>
            )}
          </View>
        )}
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  edge: { paddingBottom: SPACING.xs },
  square: { minHeight: 120, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md },
  squareHeader: { alignItems: 'flex-start', justifyContent: 'space-between' },
  row: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  label: { flexDirection: 'row' },
  flag: { flexDirection: 'row' },
  mark: { borderRadius: RADIUS.round },
  track: {
    flexDirection: 'row',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: SPREAD_TRACK_COLOR,
  },
  bar: { borderRadius: RADIUS.round },
});
