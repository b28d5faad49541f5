import { memo } from 'react';
import { Text } from 'react-native';
import { MATCH_DELIMITER } from '../../domain/search/markMatches';
import { splitTextByRanges, type TextRange } from '../../domain/text/textRange';
import { createThemedStyles } from '../../styles/theme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  matches: readonly TextRange[];
}

export const HighlightedText = memo(function HighlightedText({
  text,
  matches,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {splitTextByRanges(text, matches).map((segment, index) =>
        segment.range ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
});

interface MarkedTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'style'> {
  text: string;
}

/** Shows a text from `markMatches`. */
export function MarkedText({ text, variant, color, style }: MarkedTextProps) {
  const styles = useStyles();
  const parts = text.split(MATCH_DELIMITER);
  return (
    <AppText variant={variant} color={color} style={style}>
      {parts.length === 1
        ? text
        : parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} style={styles.match}>
                {part}
              </Text>
            ),
          )}
    </AppText>
  );
}

// A change of font inside a word would break the joins between Arabic letters.
const useStyles = createThemedStyles(colors => ({
  match: { color: colors.warning, backgroundColor: colors.warningTint },
}));
