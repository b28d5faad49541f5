import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { getPrintedLabel } from '../../../../domain/rules/paragraphLabels';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { ParagraphBody, ParagraphTable, type ParagraphProps } from './ParagraphBody';

const LABEL_WIDTH = 28;
const INDENT_WIDTH = SPACING.md;

/** A paragraph indented by its depth, with its label in the margin. Its table takes the whole width. */
export function HangingParagraph({
  previousLabel,
  ...paragraphProps
}: ParagraphProps & { previousLabel: string }) {
  const { parts, depth } = getPrintedLabel(paragraphProps.paragraph.label, previousLabel);
  // The text after "(a)(i)" starts where the text after an indented "(ii)" does.
  const minWidth = LABEL_WIDTH + (parts.length - 1) * INDENT_WIDTH;
  return (
    <View style={layout.tightColumn}>
      <View style={[styles.row, { paddingStart: depth * INDENT_WIDTH }]}>
        {parts.length > 0 && (
          <AppText variant="reading" weight="semibold" color="primary" style={{ minWidth }}>
            {parts.join('')}
          </AppText>
        )}
        <View style={[layout.fill, layout.tightColumn]}>
          <ParagraphBody {...paragraphProps} variant="reading" />
        </View>
      </View>
      <ParagraphTable {...paragraphProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
