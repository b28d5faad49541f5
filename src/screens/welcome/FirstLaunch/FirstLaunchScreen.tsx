import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { LanguageChip } from '../../../components/common/LanguageChip';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { AppLogo } from '../../../components/diagrams/AppLogo';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const HIGHLIGHTS = [
  { id: 'learn', icon: 'compass-outline' },
  { id: 'practise', icon: 'checkbox-marked-circle-outline' },
  { id: 'offline', icon: 'shield-lock-outline' },
] as const;

/** A lower window omits the rings around the logo. */
const MIN_RINGED_WINDOW_HEIGHT = 740;
const MAX_COLUMN_WIDTH = 420;

function Hero() {
  const styles = useStyles();
  const { t } = useTranslation(['shell', 'common']);
  const isTextLarge = useIsTextLarge();
  const hasRings = useWindowDimensions().height >= MIN_RINGED_WINDOW_HEIGHT && !isTextLarge;
  return (
    <View style={[layout.centered, styles.column, styles.hero]}>
      <View style={hasRings && [styles.ring, styles.outerRing]}>
        <View style={hasRings && [styles.ring, styles.innerRing]}>
          <AppLogo size={96} />
        </View>
      </View>
      <AppText role="heading" variant="display" color="onHeader" isCentered isCompact>
        {t('common:appName')}
      </AppText>
      <AppText variant="reading" color="onHeaderMuted" isCentered isCompact>
        {t('welcome.tagline')}
      </AppText>
    </View>
  );
}

export function FirstLaunchScreen() {
  const styles = useStyles();
  const { t } = useTranslation('shell');
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.chip}>
          <LanguageChip />
        </View>
        <View style={[layout.centered, styles.columns, width > height && styles.sideBySide]}>
          <Hero />
          <View style={[styles.column, styles.highlights]}>
            {HIGHLIGHTS.map(({ id, icon }) => (
              <View key={id} style={layout.row}>
                <View style={styles.iconCircle}>
                  <Icon name={icon} color="headerHighlight" />
                </View>
                <View style={layout.fill}>
                  <AppText variant="subheading" color="onHeader">
                    {t(`welcome.${id}.title`)}
                  </AppText>
                  <AppText variant="label" weight="regular" color="onHeaderMuted">
                    {t(`welcome.${id}.text`)}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          variant="onHeader"
          label={t('welcome.start')}
          onPress={() => dispatch(updatePreferences({ hasSeenWelcome: true }))}
          style={styles.column}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  chip: { alignItems: 'flex-end' },
  columns: { flexGrow: 1, rowGap: SPACING.lg, columnGap: SPACING.xxl },
  sideBySide: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, flexShrink: 1 },
  hero: { flexGrow: 1, gap: SPACING.xs },
  highlights: { gap: SPACING.lg, paddingBottom: SPACING.md },
  ring: { borderWidth: 1, borderRadius: RADIUS.round },
  outerRing: { marginBottom: SPACING.md, padding: SPACING.xl, borderColor: `${colors.onHeader}22` },
  innerRing: { padding: SPACING.xxl, borderColor: `${colors.onHeader}44` },
  iconCircle: {
    padding: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerPanel,
  },
  footer: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
}));
