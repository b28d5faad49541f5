import { memo } from 'react';
import { splitTextByRanges, type TextRange } from '../../domain/text/textRange';
import { createThemedStyles } from '../../styles/theme';
import { AppText, TextSpan, type AppTextProps } from './AppText';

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
          <TextSpan key={index} color="warning" style={styles.match}>
            {segment.text}
          </TextSpan>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
});

// A change of font inside a word would break the joins between Arabic letters.
const useStyles = createThemedStyles(colors => ({
  match: { backgroundColor: colors.warningTint },
}));
