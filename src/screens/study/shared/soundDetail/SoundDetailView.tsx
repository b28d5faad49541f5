import { View } from 'react-native';
import { signalCatalog } from '../../../../catalog/signals';
import { AppText } from '../../../../components/common/AppText';
import { Pill } from '../../../../components/common/Pill';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { listSignalsWithSamePattern } from '../../../../domain/sounds/signal';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { CitationLink } from '../../../shared/CitationLink';
import { LinkedText } from '../../../shared/LinkedText';
import { MatchedExcerpt } from '../../../shared/MatchedExcerpt';
import { SignalPlayer } from '../../../shared/SignalPlayer';
import { CitationQuizButton } from '../CitationQuizButton';
import { SignalFacts } from './SignalFacts';

const PLAYER_ASPECT_RATIO = 1.75;

export type SoundDetailParams = { signalId: string; match?: SearchMatch };

/** One sound signal: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function SoundDetailView({ signalId, match }: SoundDetailParams) {
  const { t } = useTranslation('sounds');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const signal = signalCatalog.getById(signalId);
  const samePatternSignals = listSignalsWithSamePattern(signalCatalog.listAll(), signal);
  return (
    <Screen
      title={getText(signal, 'name')}
      subtitle={t(`group.${signal.group}`)}
      actions={<BookmarkButton item={{ type: 'signal', id: signal.id }} />}
      figure={<SignalPlayer signal={signal} hasLamp={signal.lightSignal !== undefined} />}
      figureAspectRatio={PLAYER_ASPECT_RATIO}
    >
      <MatchedExcerpt match={match} />
      <AppText variant="heading">{getText(signal, 'meaning')}</AppText>
      <LinkedText variant="reading" text={getText(signal, 'note')} />
      <CitationLink citation={signal.citation} />
      <SignalFacts signal={signal} />
      <CitationQuizButton citation={signal.citation} category="sounds" />
      {samePatternSignals.length > 0 && (
        <Section title={t('samePattern')}>
          <View style={layout.wrappedRow}>
            {samePatternSignals.map(other => (
              <Pill
                key={other.id}
                label={getText(other, 'name')}
                onPress={() => navigation.push('SoundDetail', { signalId: other.id })}
              />
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
}
