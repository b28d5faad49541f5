import type { ReactNode } from 'react';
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

interface ListDetailLayoutProps {
  /** A `Screen`. With `useHasDetailPane`, its rows select the detail instead of navigating. */
  children: ReactNode;
  /** A `Screen` or an `InstrumentScreen`, mounted only where there is room for it. */
  detail: ReactNode;
}

/** Shows a list beside its selected item on a tablet, and the list alone on a phone. */
export function ListDetailLayout({ children, detail }: ListDetailLayoutProps) {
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
        <View style={hasDetailPane ? styles.list : layout.fill}>{children}</View>
      </SubPane>
      {hasDetailPane && (
        <SubPane role="detail" side="end" width={width - LIST_WIDTH}>
          <View style={layout.fill}>{detail}</View>
        </SubPane>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderEndWidth: 1, borderColor: colors.border },
}));
