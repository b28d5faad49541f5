import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ProgressBar } from '../common/ProgressBar';

const MAX_SEGMENT_COUNT = 20;

/** One segment for each step, or a continuous bar if they would be too narrow. */
export function SegmentedProgress({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}) {
  const { name: themeName, colors } = useTheme();
  const color = themeName === 'light' ? 'primary' : 'headerHighlight';
  if (totalCount > MAX_SEGMENT_COUNT)
    return <ProgressBar fraction={doneCount / totalCount} color={color} />;
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[index < doneCount ? color : 'track'] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round },
});
