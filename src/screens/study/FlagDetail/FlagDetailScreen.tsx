import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useHasDetailPane } from '../../../components/frame/ListDetailLayout';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { FlagDetailView } from '../shared/flagDetail/FlagDetailView';
import { FlagListView } from '../shared/flagList/FlagListView';

export function FlagDetailScreen({
  route: { params },
}: StaticScreenProps<{ flagId: string; match?: SearchMatch }>) {
  const [flagId, setFlagId] = useState(params.flagId);
  // One flag would leave most of a tablet's window empty.
  const FlagView = useHasDetailPane() ? FlagListView : FlagDetailView;
  return (
    <FlagView
      flagId={flagId}
      match={flagId === params.flagId ? params.match : undefined}
      onSelect={setFlagId}
    />
  );
}
