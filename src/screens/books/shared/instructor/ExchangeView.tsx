import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { findBestExcerpts } from '../../../../catalog/excerpts';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { Notice } from '../../../../components/common/Notice';
import type { Chapter } from '../../../../domain/books/book';
import type { ExcerptRef } from '../../../../domain/retrieval/excerpt';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { ExcerptLinks } from './ExcerptLinks';
import type { Exchange } from './exchange';
import { FailureNotice } from './FailureNotice';

interface ExchangeViewProps {
  chapter: Chapter;
  exchange: Exchange;
  onRetry(): void;
  onOpenExcerpt(ref: ExcerptRef): void;
}

function LocalExcerpts({ chapter, exchange: { question }, onOpenExcerpt }: ExchangeViewProps) {
  const { t } = useTranslation('instructor');
  const { language } = useLanguage();
  const { results } = useMemo(
    () => findBestExcerpts({ bookId: chapter.bookId, chapterId: chapter.id, question, language }),
    [chapter, question, language],
  );
  if (results.length === 0) return <AppText color="muted">{t('noExcerpts')}</AppText>;
  const excerptRefs = results.map(result => result.ref);
  return (
    <ExcerptLinks title={t('localExcerpts')} excerptRefs={excerptRefs} onOpen={onOpenExcerpt} />
  );
}

export function ExchangeView(props: ExchangeViewProps) {
  const { exchange, onRetry, onOpenExcerpt } = props;
  const { question, answer, sources, queuePosition, status, failure } = exchange;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['instructor', 'common']);
  const canRetry = status === 'stopped' || (status === 'failed' && failure !== 'unavailable');
  return (
    <>
      <View style={styles.question}>
        <AppText>{question}</AppText>
      </View>
      {answer !== '' && (
        <LanguageScope language={exchange.answerLanguage}>
          <AppText selectable variant="reading">
            {answer.trim()}
          </AppText>
        </LanguageScope>
      )}
      {status === 'streaming' && queuePosition !== undefined && (
        <Notice
          icon="account-clock-outline"
          title={t('queueTitle', { position: queuePosition })}
          message={t('queueMessage')}
        />
      )}
      {status === 'streaming' && queuePosition === undefined && answer === '' && (
        <View aria-live="polite" style={layout.tightRow}>
          <ActivityIndicator color={colors.primary} />
          <AppText color="muted">{t('waiting')}</AppText>
        </View>
      )}
      {(status === 'done' || status === 'stopped') && (
        <AppText aria-live="polite" variant="caption" color="muted">
          {t(status === 'done' ? 'caution' : 'stopped')}
        </AppText>
      )}
      {failure && <FailureNotice failure={failure} />}
      {canRetry && (
        <Button variant="outline" icon="refresh" label={t('common:retry')} onPress={onRetry} />
      )}
      {status === 'failed' && <LocalExcerpts {...props} />}
      {(status === 'done' || status === 'stopped') && (
        <ExcerptLinks title={t('sources')} excerptRefs={sources} onOpen={onOpenExcerpt} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tint,
  },
}));
