import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Touchable } from '../../../../components/common/Touchable';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useLocationSelector } from '../../../../hooks/useLocation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS, type Tone } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { useWarnings } from './useWarnings';

const MIN_WIDTH_FOR_ICONS = 360;
const CHECKED_ITEMS = [
  { name: 'volume', icon: 'volume-high' },
  { name: 'notifications', icon: 'bell-ring' },
  { name: 'background', icon: 'battery-check' },
  { name: 'location', icon: 'crosshairs-gps' },
] as const;

/** One line that names the most urgent warning. It opens all of them, with their remedies. */
export function ReadinessStrip({ isArmed }: { isArmed: boolean }) {
  const { t } = useTranslation('anchorReadiness');
  const { colors } = useTheme();
  const checkProblems = useActiveSelector(state => state.anchor.checkReport?.problems);
  const locationStatus = useLocationSelector(location => location.status);
  const warnings = useWarnings(locationStatus, checkProblems);
  const [isOpen, setIsOpen] = useState(false);
  const isReady = warnings?.length === 0;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS && isReady;

  function getSummary(): { title: string; icon: IconName; tone: Tone } {
    if (!warnings) return { title: t('reading'), icon: 'timer-sand', tone: 'neutral' };
    if (warnings[0]) return { title: warnings[0].title, icon: 'alert', tone: 'warning' };
    return { title: t(isArmed ? 'ready' : 'readyToArm'), icon: 'check-circle', tone: 'success' };
  }

  const { title, icon, tone } = getSummary();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <>
      <Touchable
        aria-live="polite"
        onPress={() => setIsOpen(true)}
        style={[layout.tightRow, styles.strip, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={20} color={foreground} />
        <AppText
          variant="label"
          color={isReady ? 'text' : foreground}
          isCompact
          style={layout.fill}
        >
          {title}
        </AppText>
        {hasIcons &&
          CHECKED_ITEMS.map(item => (
            <Icon key={item.name} name={item.icon} size={16} color="success" />
          ))}
        {warnings && warnings.length > 1 && (
          <AppText variant="label" color={foreground} isCompact>
            {`+${warnings.length - 1}`}
          </AppText>
        )}
        <Icon name="chevron-up" size={20} color="muted" />
      </Touchable>
      <BottomSheet isVisible={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        {warnings?.map(warning => (
          <View key={warning.title}>{warning.notice}</View>
        ))}
        {isReady && (
          <ListGroup>
            {CHECKED_ITEMS.map(item => (
              <ListRow
                key={item.name}
                leading={<Icon name={item.icon} color="success" />}
                title={t(`ready.${item.name}`)}
              />
            ))}
          </ListGroup>
        )}
        <AppText variant="caption" color="muted">
          {t('advice')}
        </AppText>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
