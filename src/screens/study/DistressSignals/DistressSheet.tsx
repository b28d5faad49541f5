import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { DistressSignal } from '../../../domain/distress/distressSignal';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useLanguage } from '../../../i18n/useLanguage';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { DistressFigure } from '../../shared/DistressFigure';
import { MatchedExcerpt } from '../../shared/MatchedExcerpt';
import { SignalLinks } from '../shared/SignalLinks';

interface DistressSheetProps {
  signal: DistressSignal;
  match?: SearchMatch;
  isVisible: boolean;
  onClose(): void;
}

export function DistressSheet({ signal, match, isVisible, onClose }: DistressSheetProps) {
  const { getText } = useLanguage();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={getText(signal, 'name')}
      actions={<BookmarkButton item={{ type: 'distress', id: signal.id }} />}
      onClose={onClose}
    >
      <DistressFigure signal={signal} />
      <MatchedExcerpt match={match} />
      <AppText variant="reading">{getText(signal, 'meaning')}</AppText>
      <SignalLinks targets={signal} onOpen={onClose} />
    </BottomSheet>
  );
}
