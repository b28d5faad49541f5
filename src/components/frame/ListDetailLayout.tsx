import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { usePane, useWindowClass } from './pane';
import { SubPane } from './SubPane';

const LIST_WIDTH = 320;

/** A phone in landscape is too low for a list beside a detail that has two parts of its own. */
export function useHasDetailPane(): boolean {
  const { isWide, isShort } = useWindowClass();
  return isWide && !isShort;
}

interface ListSelection {
  selectedId: string;
  onSelect(itemId: string): void;
}

const SelectionContext = createContext<ListSelection | null>(null);

/**
 * Returns the props of an item's row or tile. Beside a detail pane, a press selects the item.
 * Anywhere else it calls `openDetail`, and `isSelected` is undefined.
 */
export function useListItem(
  itemId: string,
  openDetail: () => void,
): { isSelected?: boolean; onPress(): void } {
  const selection = use(SelectionContext);
  if (!selection) return { onPress: openDetail };
  return { isSelected: itemId === selection.selectedId, onPress: () => selection.onSelect(itemId) };
}

interface ListDetailLayoutProps extends ListSelection {
  /** A `Screen` whose items call `useListItem`. */
  children: ReactNode;
  /** Returns a `Screen` or an `InstrumentScreen`. A phone does not call it, or load its modules. */
  renderDetail(): ReactNode;
}

/**
 * Shows a list beside its selected item on a tablet, and the list alone on a phone. The list has the
 * same ancestors in both layouts, so a resize keeps its scroll offset and its typed text.
 */
export function ListDetailLayout({ children, renderDetail, ...selection }: ListDetailLayoutProps) {
  const styles = useStyles();
  const { width } = usePane();
  const hasDetailPane = useHasDetailPane();
  return (
    <View style={styles.row}>
      <SubPane
        role={hasDetailPane ? 'list' : 'single'}
        side={hasDetailPane ? 'start' : undefined}
        width={hasDetailPane ? LIST_WIDTH : width}
      >
        <SelectionContext value={hasDetailPane ? selection : null}>
          <View style={hasDetailPane ? styles.list : layout.fill}>{children}</View>
        </SelectionContext>
      </SubPane>
      {hasDetailPane && (
        <SubPane role="detail" side="end" width={width - LIST_WIDTH}>
          <View style={layout.fill}>{renderDetail()}</View>
        </SubPane>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderEndWidth: 1, borderColor: colors.border },
}));
