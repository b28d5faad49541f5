import { loadOfficialText } from '../../../../catalog/officialText';
import { AppText } from '../../../../components/common/AppText';
import type { Language } from '../../../../domain/language';
import { useTranslation } from '../../../../i18n/useTranslation';

interface WordingCreditProps {
  textLanguage: Language;
  prefersOfficial: boolean;
}

export function WordingCredit({ textLanguage, prefersOfficial }: WordingCreditProps) {
  const { t } = useTranslation('rules');
  const credit = prefersOfficial ? loadOfficialText().rules[textLanguage]?.credit : undefined;
  return (
    <AppText variant="caption" color="muted">
      {credit === undefined
        ? t(`studyWording.${textLanguage}`)
        : t(`officialWording.${textLanguage}`, { credit })}
    </AppText>
  );
}
