import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { LANGUAGES } from '../../../../domain/language';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { ParagraphBody, ParagraphTable, type ParagraphProps } from './ParagraphBody';

/** English on the left and Arabic on the right; one above the other where half a screen is too narrow. */
export function BilingualParagraph(paragraphProps: ParagraphProps) {
  const styles = useStyles();
  const { label, tableEn } = paragraphProps.paragraph;
  const hasColumns = !useIsTextLarge() && tableEn === undefined;
  return (
    <View style={layout.tightColumn}>
      {label !== '' && (
        <View style={layout.tightRow}>
          <View style={styles.divider} />
          <AppText variant="label" color="primary">
            {label}
          </AppText>
          <View style={styles.divider} />
        </View>
      )}
      <LeftToRight style={hasColumns ? styles.columns : layout.column}>
        {LANGUAGES.map(language => (
          <LanguageScope
            key={language}
            language={language}
            style={[layout.tightColumn, hasColumns && layout.fill]}
          >
            <ParagraphBody {...paragraphProps} variant="label" />
            <ParagraphTable {...paragraphProps} />
          </LanguageScope>
        ))}
      </LeftToRight>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
}));
