import { use } from 'react';
import { StyleSheet } from 'react-native';
import { getOtherLanguage } from '../../domain/language';
import { SetLanguageContext, useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';

const INITIALS = { en: 'EN', ar: 'ع' };

/** Switches to the other language, whose initial it shows. */
export function LanguageButton() {
  const { t } = useTranslation();
  const otherLanguage = getOtherLanguage(useLanguage().language);
  const setLanguage = use(SetLanguageContext);
  const isInitialArabic = otherLanguage === 'ar';
  return (
    <RoundButton
      variant="header"
      label={t('switchLanguage')}
      onPress={() => setLanguage?.(otherLanguage)}
    >
      <AppText
        variant={isInitialArabic ? 'heading' : 'label'}
        color="onControl"
        isCompact
        style={isInitialArabic && styles.arabicInitial}
      >
        {INITIALS[otherLanguage]}
      </AppText>
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  // Most of the letter lies below the baseline.
  arabicInitial: { lineHeight: 36, marginTop: -8 },
});
