import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { flagCatalog, listEntryFlags } from '../../../catalog/flags';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { getHoistAspectRatio, HoistFigure } from '../../../components/flags/HoistFigure';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { MatchedExcerpt } from '../../shared/MatchedExcerpt';
import { FlagEntryRow } from '../shared/FlagEntryRow';
import { PagerFooter } from '../shared/PagerFooter';
import { SignalLinks } from '../shared/SignalLinks';
import { FlagMeaning } from './FlagMeaning';
import { FlagSpelling } from './FlagSpelling';

export function FlagDetailScreen({
  route,
}: StaticScreenProps<{ flagId: string; match?: SearchMatch }>) {
  const { t } = useTranslation('flags');
  const { getText } = useLanguage();
  const [flagId, setFlagId] = useState(route.params.flagId);
  const entry = flagCatalog.getById(flagId);
  const scrollRef = useScrollReset(flagId);
  const flags = listEntryFlags(entry);
  const notes = [
    entry.note && getText(entry.note, 'text'),
    entry.kind === 'letter' && entry.isSoundRestricted && t('soundRestricted'),
  ].filter(Boolean);
  return (
    <Screen
      scrollRef={scrollRef}
      title={getText(entry, 'name')}
      actions={<BookmarkButton item={{ type: 'flag', id: flagId }} />}
      footer={
        <PagerFooter
          items={flagCatalog.listAll()}
          currentId={flagId}
          onSelect={setFlagId}
          quizConfig={{ mode: 'category', category: 'flags' }}
          labels={{ previous: t('previous'), quiz: t('quizMe'), next: t('next') }}
        />
      }
      figure={<HoistFigure flags={flags} />}
      figureAspectRatio={getHoistAspectRatio(flags)}
    >
      {flagId === route.params.flagId && <MatchedExcerpt match={route.params.match} />}
      <FlagMeaning entry={entry} />
      {'character' in entry && <FlagSpelling flag={entry} />}
      {entry.kind === 'signal' && (
        <Section title={t('signalFlags')}>
          <ListGroup>
            {flags.map(flag => (
              <FlagEntryRow key={flag.id} entry={flag} />
            ))}
          </ListGroup>
        </Section>
      )}
      {notes.length > 0 && <Notice title={t('note')} message={notes.join(' ')} />}
      <SignalLinks targets={entry} />
    </Screen>
  );
}
