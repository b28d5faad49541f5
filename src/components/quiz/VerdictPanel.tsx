import type { ReactNode } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import type { Verdict } from '../../domain/quiz/verdict';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { VERDICT_GROUNDS } from '../../styles/quizColors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useIosAnnouncement } from '../common/useIosAnnouncement';
import { useTextScale } from '../common/useTextScale';
import { useTransitionValue } from '../common/useTransitionValue';
import { PaletteScope } from '../frame/PaletteScope';
import { getSidePadding, usePane, useWindowClass } from '../frame/pane';
import { VerdictMark } from './VerdictMark';

const RISE_DURATION_MS = 200;
const RISE_DISTANCE = 80;
/** From this width, a short window has the button beside the explanation. */
const MIN_ROW_WIDTH = 560;
/** In a narrower pane, the link follows the explanation. */
const MIN_INLINE_LINK_WIDTH = 350;
export const MAX_VERDICT_HEIGHT_FRACTION = 0.42;
const MAX_SIDE_PANEL_HEIGHT_FRACTION = 0.72;

interface PanelAction {
  label: string;
  onPress(): void;
}

export interface VerdictProps {
  verdict: Verdict;
  /** Shown under the verdict, such as "4 in a row". */
  caption?: string;
  /** Opens the source of the answer, such as a rule. */
  link?: PanelAction;
  /** The explanation. It is drawn in the dark palette: use the default text colour. */
  children: ReactNode;
}

/** The night theme has one hue, so there a miss is black inside a dashed outline. */
function useGroundStyle(verdict: Verdict): ViewStyle {
  const { name: themeName, colors } = useTheme();
  if (themeName !== 'night') return { backgroundColor: VERDICT_GROUNDS[verdict] };
  if (verdict === 'correct') return { backgroundColor: colors.track };
  return {
    backgroundColor: colors.page,
    borderColor: colors.danger,
    borderStyle: 'dashed',
    borderWidth: 3,
  };
}

function VerdictContent({ verdict, caption, link, children }: VerdictProps) {
  const { t } = useTranslation('result');
  const isNight = useTheme().name === 'night';
  const isLinkInline = usePane().width / useTextScale() >= MIN_INLINE_LINK_WIDTH;
  const linkButton = link && (
    <Touchable aria-label={link.label} onPress={() => link.onPress()} style={styles.link}>
      <Icon name="book-open-variant" size={18} />
      <AppText variant="label" style={layout.shrink}>
        {link.label}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
  return (
    <PaletteScope palette="dark">
      <View style={layout.wrappedRow}>
        <View style={[layout.tightRow, styles.heading]}>
          <PaletteScope palette="light">
            <VerdictMark verdict={verdict} size={38} isInverted={!isNight} />
          </PaletteScope>
          <View style={layout.shrink}>
            <AppText role="heading" variant="heading" weight="bold">
              {t(`verdict.${verdict}`)}
            </AppText>
            {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
          </View>
        </View>
        {isLinkInline && linkButton}
      </View>
      {children}
      {!isLinkInline && linkButton}
    </PaletteScope>
  );
}

function ContinueButton({ verdict, label, onPress }: PanelAction & { verdict: Verdict }) {
  const { name: themeName, colors } = useTheme();
  const isNight = themeName === 'night';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        layout.centered,
        styles.button,
        { borderColor: colors.onHeader, backgroundColor: isNight ? colors.page : colors.onHeader },
      ]}
    >
      <AppText
        variant="subheading"
        isCentered
        isCompact
        style={!isNight && { color: VERDICT_GROUNDS[verdict] }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A verdict inside a page, such as a review of answers. */
export function VerdictCard(props: VerdictProps) {
  return (
    <View
      aria-live="polite"
      style={[layout.tightColumn, styles.card, useGroundStyle(props.verdict)]}
    >
      <VerdictContent {...props} />
    </View>
  );
}

/** The verdict on the answer just given. It is a screen's `footer`, with `isFooterEdgeToEdge`. */
export function VerdictPanel({ action, ...verdictProps }: VerdictProps & { action: PanelAction }) {
  const { verdict } = verdictProps;
  const { t } = useTranslation('result');
  const { width, insets } = usePane();
  const { isShort } = useWindowClass();
  const isRow = isShort && width >= MIN_ROW_WIDTH;
  const maxHeight =
    useWindowDimensions().height *
      (isShort && !isRow ? MAX_SIDE_PANEL_HEIGHT_FRACTION : MAX_VERDICT_HEIGHT_FRACTION) -
    insets.bottom;
  const groundStyle = useGroundStyle(verdict);
  const translateY = useTransitionValue(0, RISE_DURATION_MS, RISE_DISTANCE);
  useIosAnnouncement(t(`verdict.${verdict}`));

  return (
    <Animated.View
      aria-live="polite"
      style={[
        styles.panel,
        groundStyle,
        getSidePadding(insets),
        { paddingBottom: insets.bottom, transform: [{ translateY }] },
      ]}
    >
      <View style={[layout.contentWidth, isRow && styles.row, { maxHeight }]}>
        <ScrollView
          persistentScrollbar
          style={isRow && layout.fill}
          contentContainerStyle={[layout.tightColumn, styles.content]}
        >
          <VerdictContent {...verdictProps} />
        </ScrollView>
        <View style={styles.buttonBox}>
          <ContinueButton verdict={verdict} {...action} />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.md },
  panel: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  row: { flexDirection: 'row' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  heading: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  buttonBox: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
