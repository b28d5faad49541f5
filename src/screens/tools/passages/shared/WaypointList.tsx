import type { FlatListProps } from 'react-native';
import { ScreenList } from '../../../../components/common/ScreenList';
import { SheetScrollArea } from '../../../../components/frame/SheetScrollArea';

/** Each edit renders every mounted row again, so few are mounted. The window is in list heights. */
const VIRTUALIZATION = { initialNumToRender: 4, maxToRenderPerBatch: 4, windowSize: 3 };

/** The virtualized content of a passage's sheet. */
export function WaypointList<Item>(listProps: FlatListProps<Item>) {
  return (
    <SheetScrollArea>
      {scrollProps => <ScreenList {...scrollProps} {...VIRTUALIZATION} {...listProps} />}
    </SheetScrollArea>
  );
}
