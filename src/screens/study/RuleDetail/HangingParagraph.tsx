import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { getPrintedLabel } from '../../../domain/rules/paragraphLabels';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ParagraphBody, type ParagraphProps } from './ParagraphBody';

/** A paragraph indented by its depth, with its label in the margin. */
export function HangingParagraph({
  previousLabel,
  ...paragraphProps
}: ParagraphProps & { previousLabel: string }) {
  const { parts, depth } = getPrintedLabel(paragraphProps.paragraph.label, previousLabel);
  return (
    <View style={[styles.row, { paddingStart: depth * SPACING.md }]}>
      {parts.length > 0 && (
        <AppText variant="reading" weight="semibold" color="primary" style={styles.label}>
          {parts.join('')}
        </AppText>
      )}
      <View style={layout.fill}>
        <ParagraphBody {...paragraphProps} variant="reading" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: { minWidth: 28 },
});
