import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

export interface WorkingLine {
  /** The abbreviation of the almanac and the textbook, which is the same in both languages. */
  symbol?: string;
  label: string;
  value: string;
  /** Rules off the lines above, as under a sum. */
  isResult?: boolean;
}

interface WorkingStepProps {
  stepNumber: number;
  title: string;
  lines: WorkingLine[];
  formulas?: string[];
  explanation: string;
}

function Line({ symbol, label, value, isResult }: WorkingLine) {
  const styles = useStyles();
  const color = isResult ? 'primary' : 'text';
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[layout.tightRow, styles.line, isResult && styles.result]}
    >
      {symbol !== undefined && (
        <AppText variant="label" color={color} isCompact style={styles.symbol}>
          {symbol}
        </AppText>
      )}
      <AppText variant="caption" color="muted" isCompact style={layout.fill}>
        {label}
      </AppText>
      <LeftToRight style={styles.value}>
        <AppText
          weight={isResult ? 'bold' : 'regular'}
          color={color}
          isCompact
          style={styles.figure}
        >
          {value}
        </AppText>
      </LeftToRight>
    </View>
  );
}

/** One numbered step of a calculation, laid out as in a sight book. */
export function WorkingStep({ stepNumber, title, lines, formulas, explanation }: WorkingStepProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={layout.row}>
        <Badge text={String(stepNumber)} size={32} />
        <AppText role="heading" variant="subheading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      {formulas && (
        <View style={styles.formulas}>
          <LanguageScope language="en">
            {formulas.map(formula => (
              <AppText key={formula} variant="caption">
                {formula}
              </AppText>
            ))}
          </LanguageScope>
        </View>
      )}
      <View>
        {lines.map(line => (
          <Line key={line.label} {...line} />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {explanation}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  formulas: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.raised },
  line: { paddingVertical: SPACING.xs },
  result: { borderTopWidth: 1, borderTopColor: colors.track },
  symbol: { minWidth: 42 },
  // The figures of a sum line up on their last digit in both languages.
  value: { minWidth: 92, alignItems: 'flex-end' },
  figure: { textAlign: 'right' },
}));
