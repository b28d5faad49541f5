import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../../../styles/metrics';

export interface ReportRow {
  key: string;
  element: ReactElement;
  marginBottom?: number;
}

interface ReportListProps {
  rows: readonly ReportRow[];
  /** The rows that fill the resting sheet of a phone. */
  initialRowCount: number;
  scrollProps: ScrollViewProps;
}

function renderRow({ item: { element, marginBottom = SPACING.sm } }: { item: ReportRow }) {
  return marginBottom === 0 ? element : <View style={{ marginBottom }}>{element}</View>;
}

/** The virtualized content of a results sheet. */
export function ReportList({ rows, initialRowCount, scrollProps }: ReportListProps) {
  return (
    <FlatList
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={4}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
