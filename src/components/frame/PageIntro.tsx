import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../common/AppText';

interface PageIntroProps {
  /** The whole title, where the header's one line truncates it. */
  title: string | undefined;
  subtitle: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** The lines at the top of a page for which its header has no room. */
export const PageIntro = memo(function PageIntro({ title, subtitle, style }: PageIntroProps) {
  if (!title && !subtitle) return null;
  return (
    <View style={style}>
      {/* A screen reader has already read the whole title from the header. */}
      {Boolean(title) && (
        <AppText aria-hidden variant="subheading">
          {title}
        </AppText>
      )}
      {Boolean(subtitle) && (
        <AppText variant="label" weight="regular" color="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
});
