import { FlagListView } from '../shared/flagList/FlagListView';

export function FlagListScreen() {
  return <FlagListView />;
}
