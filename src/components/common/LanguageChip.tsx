import { use } from 'react';
import { View } from 'react-native';
import { getOtherLanguage, LANGUAGES } from '../../domain/language';
import { SetLanguageContext, useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { LeftToRight } from './LeftToRight';
import { Touchable } from './Touchable';

export function LanguageChip() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLanguage();
  const setLanguage = use(SetLanguageContext);
  return (
    <Touchable
      aria-label={t('switchLanguage')}
      onPress={() => setLanguage?.(getOtherLanguage(language))}
      style={styles.target}
    >
      <LeftToRight style={styles.chip}>
        {LANGUAGES.map(option => (
          <View key={option} style={[styles.option, option === language && styles.selected]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={option === language ? 'header' : 'onHeader'}
              isCompact
            >
              {option.toUpperCase()}
            </AppText>
          </View>
        ))}
      </LeftToRight>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerPanel,
  },
  option: {
    minHeight: 26,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  selected: { backgroundColor: colors.onHeader },
}));
