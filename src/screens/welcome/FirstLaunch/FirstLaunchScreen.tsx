import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { LanguageChip } from '../../../components/common/LanguageChip';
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

export function FirstLaunchScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['shell', 'common']);
  const dispatch = useAppDispatch();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[layout.contentWidth, styles.content]}>
        <View style={styles.chip}>
          <LanguageChip />
        </View>
        <View style={[layout.centered, styles.hero]}>
          <View style={[styles.ring, styles.outerRing]}>
            <View style={[styles.ring, styles.innerRing]}>
              <AppLogo size={96} />
            </View>
          </View>
          <AppText role="heading" variant="display" color="onHeader" isCentered isCompact>
            {t('common:appName')}
          </AppText>
          <AppText variant="reading" color="onHeaderMuted" isCentered>
            {t('welcome.tagline')}
          </AppText>
        </View>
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
      </ScrollView>
      <View style={[layout.contentWidth, styles.footer]}>
        <Button
          variant="onHeader"
          label={t('welcome.start')}
          onPress={() => dispatch(updatePreferences({ hasSeenWelcome: true }))}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  chip: { alignItems: 'flex-end' },
  hero: { flexGrow: 1, gap: SPACING.xs },
  ring: { borderWidth: 1, borderRadius: RADIUS.round },
  outerRing: { padding: SPACING.xl, borderColor: `${colors.onHeader}22` },
  innerRing: { padding: SPACING.xxl, borderColor: `${colors.onHeader}44` },
  iconCircle: {
    padding: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerPanel,
  },
  footer: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
}));
