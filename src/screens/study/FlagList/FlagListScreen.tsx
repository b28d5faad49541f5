import { useState } from 'react';
import { flagCatalog } from '../../../catalog/flags';
import { getItemAt } from '../../../domain/arrays';
import { FlagListView } from '../shared/flagList/FlagListView';

export function FlagListScreen() {
  const [flagId, setFlagId] = useState(() => getItemAt(flagCatalog.listAll(), 0).id);
  return <FlagListView flagId={flagId} onSelect={setFlagId} />;
}
