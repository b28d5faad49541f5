import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface DisclosureProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
}

/** A row of a `ListGroup` that expands. Its children are mounted only while it is open. */
export function Disclosure({ children, ...rowProps }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
