import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { DistressSignal } from '../../../domain/distress/distressSignal';
import { useLanguage } from '../../../i18n/useLanguage';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { SignalLinks } from '../shared/SignalLinks';
import { DistressFigure } from './DistressFigure';

interface DistressSheetProps {
  signal: DistressSignal;
  isVisible: boolean;
  onClose(): void;
}

export function DistressSheet({ signal, isVisible, onClose }: DistressSheetProps) {
  const { getText } = useLanguage();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={getText(signal, 'name')}
      actions={<BookmarkButton item={{ type: 'distress', id: signal.id }} />}
      onClose={onClose}
    >
      <DistressFigure signal={signal} />
      <AppText variant="reading">{getText(signal, 'meaning')}</AppText>
      <SignalLinks targets={signal} onOpen={onClose} />
    </BottomSheet>
  );
}
