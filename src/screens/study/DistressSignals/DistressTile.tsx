import { PictureTile } from '../../../components/common/PictureTile';
import type { DistressSignal } from '../../../domain/distress/distressSignal';
import { parseCitation } from '../../../domain/rules/citations';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useLanguage } from '../../../i18n/useLanguage';
import { Thumbnail } from '../../shared/Thumbnail';

export function DistressTile({ signal, onPress }: { signal: DistressSignal; onPress(): void }) {
  const { language, getText } = useLanguage();
  const citation = parseCitation(signal.citation);
  return (
    <PictureTile
      title={getText(signal, 'name')}
      subtitle={citation ? formatCitation(citation, language) : signal.citation}
      picture={<Thumbnail kind="distress" id={signal.id} />}
      onPress={onPress}
    />
  );
}
