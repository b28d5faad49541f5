import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Pill } from '../../components/common/Pill';
import { parseCitation } from '../../domain/rules/citations';
import { formatCitation } from '../../domain/rules/formatCitation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';

interface CitationLinkProps {
  /** A record's `citation` field. A source other than the rules is shown as text. */
  citation: string;
  onOpen?(): void;
}

export function CitationLink({ citation, onOpen }: CitationLinkProps) {
  const { t } = useTranslation('rules');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const target = parseCitation(citation);

  if (!target) {
    return (
      <AppText variant="caption" color="muted">
        {t('source', { source: citation })}
      </AppText>
    );
  }
  return (
    <View style={layout.wrappedRow}>
      <Pill
        label={t('openCitation', { citation: formatCitation(target, language) })}
        onPress={() => {
          onOpen?.();
          navigation.push('RuleDetail', target);
        }}
      />
    </View>
  );
}
