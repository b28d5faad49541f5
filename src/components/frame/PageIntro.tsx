import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';

interface PageIntroProps {
  /** The whole title, where the header's one line truncates it. */
  title: string | undefined;
  subtitle: string | undefined;
  /** Above a list it does not scroll away, so it has its own padding and limited enlargement. */
  isPinned: boolean;
}

/** The lines at the top of a page for which its header has no room. */
export const PageIntro = memo(function PageIntro({ title, subtitle, isPinned }: PageIntroProps) {
  if (!title && !subtitle) return null;
  return (
    <View style={isPinned && [layout.contentWidth, styles.pinned]}>
      {/* A screen reader has already read the whole title from the header. */}
      {Boolean(title) && (
        <AppText aria-hidden variant="subheading" isCompact={isPinned}>
          {title}
        </AppText>
      )}
      {Boolean(subtitle) && (
        <AppText variant="label" weight="regular" color="muted" isCompact={isPinned}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
