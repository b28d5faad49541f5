import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  const heading = (
    <AppText role="heading" variant="subheading" style={Boolean(accessory) && layout.fill}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.section}>
      {accessory ? (
        <View style={layout.row}>
          {heading}
          {accessory}
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
