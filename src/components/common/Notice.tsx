import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Further text or actions. */
  children?: ReactNode;
}

export function Notice({ title, message, tone = 'primary', icon, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={[styles.edge, { backgroundColor: colors[foreground] }]} />
      <View style={styles.content}>
        <View style={layout.tightRow}>
          <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
          <AppText variant="subheading" color={foreground} style={layout.fill}>
            {title}
          </AppText>
        </View>
        {message !== undefined && (
          <AppText variant="label" weight="regular">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.md },
  edge: { width: 4 },
  content: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
});
