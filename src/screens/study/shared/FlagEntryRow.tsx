import { listEntryFlags } from '../../../catalog/flags';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { ListRow } from '../../../components/common/ListRow';
import { useListItem } from '../../../components/frame/ListDetailLayout';
import type { FlagEntry } from '../../../domain/flags/flag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { FlagIcon } from '../../shared/FlagIcon';

/** A flag or a two-flag signal with its meaning, as a row that opens its detail. */
export function FlagEntryRow({ entry }: { entry: FlagEntry }) {
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const itemProps = useListItem(entry.id, () =>
    navigation.push('FlagDetail', { flagId: entry.id }),
  );
  return (
    <ListRow
      leading={
        <LeftToRight aria-hidden style={{ gap: SPACING.xs }}>
          {listEntryFlags(entry).map(flag => (
            <FlagIcon key={flag.id} flag={flag} width={42} height={34} />
          ))}
        </LeftToRight>
      }
      title={getText(entry, 'name')}
      subtitle={getText(entry, 'meaning')}
      {...itemProps}
    />
  );
}
