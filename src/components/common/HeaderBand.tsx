import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LanguageChip } from './LanguageChip';

export interface HeaderBandProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and no back button. */
  isTabHome?: boolean;
  /** Icon buttons with `color="onHeader"`, shown before the language chip. */
  actions?: ReactNode;
  /** Shown inside the band, below the title. */
  headerContent?: ReactNode;
}

export function HeaderBand({
  title,
  subtitle,
  isTabHome,
  actions,
  headerContent,
}: HeaderBandProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      <View style={[layout.contentWidth, styles.content]}>
        <View style={styles.titleRow}>
          {!isTabHome && (
            <View style={styles.backButton}>
              <IconButton
                icon="arrow-left"
                color="onHeader"
                label={t('back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={isTabHome ? 'title' : 'heading'}
              color="onHeader"
              numberOfLines={3}
              isCompact
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="onHeaderMuted" numberOfLines={2} isCompact>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
          <LanguageChip />
        </View>
        {headerContent}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: { backgroundColor: colors.header },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  backButton: { marginStart: -SPACING.md },
  titles: { flex: 1, marginEnd: SPACING.xs },
}));
