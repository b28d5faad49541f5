import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { FlagDetailView } from '../shared/flagDetail/FlagDetailView';

export function FlagDetailScreen({
  route: { params },
}: StaticScreenProps<{ flagId: string; match?: SearchMatch }>) {
  const [flagId, setFlagId] = useState(params.flagId);
  return (
    <FlagDetailView
      flagId={flagId}
      match={flagId === params.flagId ? params.match : undefined}
      onSelect={setFlagId}
    />
  );
}
