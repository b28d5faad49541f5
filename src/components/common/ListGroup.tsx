import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
