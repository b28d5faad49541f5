import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface ExpansionProps {
  isExpanded: boolean;
  onToggle(): void;
}

interface DisclosureProps extends Partial<ExpansionProps> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
}

/** Holds the state of the `Disclosure`s in a `ScreenList`, which unmounts the rows out of view. */
export function useExpandedRows(): (rowKey: string) => ExpansionProps {
  const [isExpandedByKey, setIsExpandedByKey] = useState<Record<string, boolean>>({});
  return rowKey => ({
    isExpanded: isExpandedByKey[rowKey] === true,
    onToggle: () => setIsExpandedByKey(states => ({ ...states, [rowKey]: !states[rowKey] })),
  });
}

/** A row of a `ListGroup` that expands. Its children are mounted only while it is open. */
export function Disclosure({
  isExpanded: isExpandedByParent,
  onToggle,
  children,
  ...rowProps
}: DisclosureProps) {
  const [isExpandedLocally, setIsExpandedLocally] = useState(false);
  const isExpanded = isExpandedByParent ?? isExpandedLocally;
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={onToggle ?? (() => setIsExpandedLocally(!isExpanded))}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
