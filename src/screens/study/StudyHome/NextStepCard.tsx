import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { SCENE_SIZE } from '../../../components/lights/sceneFrame';
import { FadeInLayer } from '../../../components/quiz/FadeInLayer';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { RulePicture } from '../../shared/RulePicture';
import { useFormatMinutes } from './useFormatMinutes';
import type { StepView } from './useStepViews';

const FADE_DURATION_MS = 400;
const PICTURE_ASPECT_RATIO = SCENE_SIZE.width / SCENE_SIZE.height;

/** Blends the foot of the picture into the card. */
function PictureFade() {
  const styles = useStyles();
  const { Gradient } = useServices();
  const color = useTheme().colors.page;
  return <Gradient colors={[`${color}00`, color]} style={styles.fade} />;
}

/** Without a `step`, the day's plan is finished. Render it in the dark palette. */
export function NextStepCard({ step }: { step: StepView | undefined }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const formatMinutes = useFormatMinutes();
  const isWide = usePane().width >= MAX_CONTENT_WIDTH;
  const isStacked = useIsTextLarge() || isWide;
  const title = step?.title ?? t('finishedTitle');
  const captions = step
    ? [t('next'), step.detail, formatMinutes(step.durationMinutes)]
    : [t('doneToday')];
  return (
    <Touchable
      onPress={step ? step.openTask : () => navigation.navigate('Stats')}
      style={[styles.card, isWide && styles.wideCard]}
    >
      <View style={[styles.picture, isWide && styles.widePicture]}>
        <FadeInLayer key={title} durationMs={FADE_DURATION_MS}>
          {step?.renderPicture(PICTURE_ASPECT_RATIO) ?? (
            <RulePicture ruleId="rule-30" aspectRatio={PICTURE_ASPECT_RATIO} isLarge />
          )}
        </FadeInLayer>
        {!isWide && <PictureFade />}
      </View>
      <View
        style={[
          isStacked ? layout.column : layout.row,
          styles.caption,
          isWide && styles.wideCaption,
        ]}
      >
        <View style={!isStacked && layout.fill}>
          <AppText variant="caption" weight="semibold" color="headerHighlight">
            {captions.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="heading">{title}</AppText>
        </View>
        <View style={[layout.centered, styles.action]}>
          <Icon name={step ? 'play' : 'chart-line'} size={20} color="page" />
          <AppText variant="subheading" color="page" isCompact>
            {t(step ? 'start' : 'showStats')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}, 0 6px 16px #00000038`,
  },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  widePicture: { width: '58%' },
  // Ends where `caption` overlaps the picture.
  fade: { position: 'absolute', top: '80%', bottom: SPACING.sm - 1, width: '100%' },
  caption: {
    marginTop: -SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0,
    paddingBottom: SPACING.md,
    // Covers the picture's last row of pixels, which the fade can miss.
    backgroundColor: colors.page,
  },
  wideCaption: { flex: 1, marginTop: 0, paddingTop: SPACING.md },
  action: {
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
}));
