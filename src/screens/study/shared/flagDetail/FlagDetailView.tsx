import { flagCatalog, listEntryFlags } from '../../../../catalog/flags';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { getHoistAspectRatio, HoistFigure } from '../../../../components/flags/HoistFigure';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { MatchedExcerpt } from '../../../shared/MatchedExcerpt';
import { FlagEntryRow } from '../FlagEntryRow';
import { PagerFooter } from '../PagerFooter';
import { SignalLinks } from '../SignalLinks';
import { FlagMeaning } from './FlagMeaning';
import { FlagSpelling } from './FlagSpelling';

interface FlagDetailViewProps {
  flagId: string;
  match?: SearchMatch;
  onSelect(flagId: string): void;
}

/** One flag or signal: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function FlagDetailView({ flagId, match, onSelect }: FlagDetailViewProps) {
  const { t } = useTranslation('flags');
  const { getText } = useLanguage();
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
          onSelect={onSelect}
          quizConfig={{ mode: 'category', category: 'flags' }}
          labels={{ previous: t('previous'), quiz: t('quizMe'), next: t('next') }}
        />
      }
      figure={<HoistFigure flags={flags} />}
      figureAspectRatio={getHoistAspectRatio(flags)}
    >
      <MatchedExcerpt match={match} />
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
