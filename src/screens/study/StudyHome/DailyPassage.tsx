import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { createRange, getItemAt } from '../../../domain/arrays';
import { sumMinutes } from '../../../domain/progress/plan/workload';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { PassageBoat } from './PassageBoat';
import { useFormatMinutes } from './useFormatMinutes';
import type { StepView } from './useStepViews';

const CHART_HEIGHT = 72;
const MARK_SIZE = 34;
const MIN_STEP_WIDTH = 68;
const LARGE_TEXT_STEP_WIDTH = 140;

function getMarkY(columnIndex: number): number {
  return columnIndex % 2 === 0 ? 41 : 32;
}

function StepButton({ step, y, isNext }: { step: StepView; y: number; isNext: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const formatMinutes = useFormatMinutes();
  const openStatus = isNext ? t('next') : formatMinutes(step.durationMinutes);
  const status = step.isDone ? t('done') : openStatus;
  return (
    <Touchable
      aria-label={t('stepLabel', { status, label: step.label })}
      onPress={step.openTask}
      style={styles.step}
    >
      <View style={{ height: CHART_HEIGHT, paddingTop: y - MARK_SIZE / 2 }}>
        <View style={[layout.centered, styles.mark, step.isDone && styles.doneMark]}>
          <Icon
            name={step.isDone ? 'check' : step.icon}
            size={19}
            color={step.isDone ? 'onPrimary' : 'primary'}
          />
        </View>
      </View>
      <AppText
        variant="caption"
        weight={step.isDone ? 'regular' : 'semibold'}
        color={step.isDone ? 'muted' : 'text'}
        isCentered
      >
        {step.label}
      </AppText>
      <AppText
        variant="micro"
        weight={isNext ? 'semibold' : 'regular'}
        color={isNext ? 'warning' : 'muted'}
        isCentered
      >
        {status}
      </AppText>
    </Touchable>
  );
}

interface PassageProps {
  steps: readonly StepView[];
  nextStep: StepView | undefined;
}

function PassageRow({ steps, nextStep, width }: PassageProps & { width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isRtl } = useLanguage();
  const points = steps.map((_, index) => {
    const fraction = (index + 0.5) / steps.length;
    return { x: width * (isRtl ? 1 - fraction : fraction), y: getMarkY(index) };
  });
  const legPaths = points.slice(1).map((end, index) => {
    const start = getItemAt(points, index);
    const middleX = (start.x + end.x) / 2;
    return `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
  });
  const boatPoint = nextStep && points[steps.indexOf(nextStep)];
  return (
    <View style={styles.row}>
      <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={[10, 20]
            .map(y => `M0 ${y}q${width / 6} -12 ${width / 3} 0t${width / 3} 0t${width / 3} 0`)
            .join('')}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.15}
        />
        {[true, false].map(isDone => {
          const path = legPaths
            .filter((_, index) => getItemAt(steps, index).isDone === isDone)
            .join('');
          return (
            path !== '' && (
              <Path
                key={String(isDone)}
                d={path}
                fill="none"
                stroke={colors.primary}
                strokeWidth={3}
                strokeLinecap="round"
                strokeOpacity={isDone ? 1 : 0.5}
                strokeDasharray={isDone ? undefined : [1, 7]}
              />
            )
          );
        })}
      </Svg>
      {steps.map((step, index) => (
        <StepButton key={index} step={step} y={getMarkY(index)} isNext={step === nextStep} />
      ))}
      {boatPoint && (
        <LeftToRight aria-hidden style={[StyleSheet.absoluteFill, styles.boatLayer]}>
          <PassageBoat key={`${isRtl} ${width} ${steps.length}`} {...boatPoint} />
        </LeftToRight>
      )}
    </View>
  );
}

/** Today's steps as marks along a track. */
export function DailyPassage({ steps, nextStep }: PassageProps) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const formatMinutes = useFormatMinutes();
  const isTextLarge = useIsTextLarge();
  const { width: paneWidth, insets } = usePane();
  const width =
    Math.min(paneWidth - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const minStepWidth = isTextLarge ? LARGE_TEXT_STEP_WIDTH : MIN_STEP_WIDTH;
  const rowCount = Math.ceil(steps.length / Math.max(1, Math.floor(width / minStepWidth)));
  const columnCount = Math.ceil(steps.length / rowCount);
  const openSteps = steps.filter(step => !step.isDone);
  const doneCount = steps.length - openSteps.length;
  const summary = (
    <AppText variant="caption" color="muted">
      {[
        doneCount > 0 && t('doneCount', { doneCount, stepCount: steps.length }),
        nextStep && t('timeLeft', { duration: formatMinutes(sumMinutes(openSteps)) }),
      ]
        .filter(Boolean)
        .join(' · ')}
    </AppText>
  );
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="subheading">
          {t('title')}
        </AppText>
        {summary}
      </View>
      <View style={styles.chart}>
        {createRange(rowCount).map(rowIndex => (
          <PassageRow
            key={rowIndex}
            steps={steps.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
            nextStep={nextStep}
            width={width}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  chart: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.tint },
  row: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', paddingBottom: SPACING.sm },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  doneMark: { backgroundColor: colors.primary },
  boatLayer: { pointerEvents: 'none' },
}));
