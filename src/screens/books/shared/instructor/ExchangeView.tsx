import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { findBestPassages } from '../../../../catalog/passages';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import type { Chapter } from '../../../../domain/books/book';
import type { PassageRef } from '../../../../domain/retrieval/passage';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import type { Exchange } from './exchange';
import { FailureNotice } from './FailureNotice';
import { PassageLinks } from './PassageLinks';

interface ExchangeViewProps {
  chapter: Chapter;
  exchange: Exchange;
  onRetry(): void;
  onOpenPassage(ref: PassageRef): void;
}

function LocalPassages({ chapter, exchange: { question }, onOpenPassage }: ExchangeViewProps) {
  const { t } = useTranslation('instructor');
  const { language } = useLanguage();
  const { results } = useMemo(
    () => findBestPassages({ bookId: chapter.bookId, chapterId: chapter.id, question, language }),
    [chapter, question, language],
  );
  if (results.length === 0) return <AppText color="muted">{t('noPassages')}</AppText>;
  const passageRefs = results.map(result => result.ref);
  return (
    <PassageLinks title={t('localPassages')} passageRefs={passageRefs} onOpen={onOpenPassage} />
  );
}

export function ExchangeView(props: ExchangeViewProps) {
  const { exchange, onRetry, onOpenPassage } = props;
  const { question, answer, sources, status, failure } = exchange;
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
      {status === 'streaming' && answer === '' && (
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
      {status === 'failed' && <LocalPassages {...props} />}
      {(status === 'done' || status === 'stopped') && (
        <PassageLinks title={t('sources')} passageRefs={sources} onOpen={onOpenPassage} />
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
