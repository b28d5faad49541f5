import { memo } from 'react';
import { View } from 'react-native';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { useTextScale } from '../../../components/common/useTextScale';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';

const MIN_QUANTITY_WIDTH = 108;

/** Memoized, because a change of time alters only θ. */
const Quantity = memo(function Quantity({ name, text }: { name: string; text: string }) {
  const styles = useStyles();
  const minWidth = MIN_QUANTITY_WIDTH * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  return (
    <AppText variant="micro" color="muted" isCompact style={[styles.quantity, { minWidth }]}>
      {name} <TextSpan color="text">{text}</TextSpan>
    </AppText>
  );
});

interface WorkingRowProps {
  symbol: string;
  description: string;
  value: string;
  /** The inputs of a term, by their symbols in the formula. */
  quantities?: Record<string, string>;
}

/** One line of the sum. */
export function WorkingRow({ symbol, description, value, quantities = {} }: WorkingRowProps) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={layout.tightRow}>
        <AppText variant="label" color="primary" isCompact>
          {symbol}
        </AppText>
        <AppText variant="caption" isCompact style={layout.fill}>
          {description}
        </AppText>
        <AppText variant="label" isCompact>
          {value}
        </AppText>
      </View>
      {/* Formulas read left to right in both languages. */}
      <LanguageScope language="en" style={styles.quantities}>
        {Object.entries(quantities).map(([name, text]) => (
          <Quantity key={name} name={name} text={text} />
        ))}
      </LanguageScope>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  quantities: { flexDirection: 'row', flexWrap: 'wrap' },
  quantity: { width: '33%', marginTop: 2 },
}));
