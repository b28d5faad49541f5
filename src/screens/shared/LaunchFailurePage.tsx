import { ScrollView } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { LanguageScope } from '../../components/common/LanguageScope';
import { formatErrorSummary, summarizeError } from '../../domain/errorLog/summarizeError';
import type { Language } from '../../domain/language';
import { getTranslator } from '../../i18n/getTranslator';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

/** Needs no provider. It shows the redacted `error`, since the log in Settings is unreachable. */
export function LaunchFailurePage({ error, language }: { error: unknown; language: Language }) {
  const styles = useStyles();
  const t = getTranslator(language).getFixedT(language, 'shell');
  return (
    <LanguageScope language={language} style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState
          icon="lifebuoy"
          title={t('launchFailure.title')}
          message={t('launchFailure.message')}
        >
          <LanguageScope language="en">
            <AppText selectable variant="caption" color="muted">
              {formatErrorSummary(summarizeError(error))}
            </AppText>
          </LanguageScope>
        </EmptyState>
      </ScrollView>
    </LanguageScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
