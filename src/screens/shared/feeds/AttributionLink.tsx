import { Linking, StyleSheet } from 'react-native';
import type { Attribution } from '../../../../protocol/feeds/envelope';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ColorName } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';

interface AttributionLinkProps {
  attribution: Attribution;
  color?: ColorName;
}

/** Credits a feed's provider. The data licences require it beside the data. */
export function AttributionLink({
  attribution: { text, url },
  color = 'muted',
}: AttributionLinkProps) {
  const { t } = useTranslation('feeds');
  const { hasFailed: hasLinkFailed, runAction } = useFallibleAction('feeds.openSource');
  const credit = t('attribution', { source: text });
  const label = (
    <AppText variant="caption" color={color} style={layout.shrink}>
      {hasLinkFailed && url ? `${credit}\n${t('linkFailed', { url })}` : credit}
    </AppText>
  );

  if (url === null) return label;
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => runAction(() => Linking.openURL(url))}
    >
      {label}
      <Icon name="open-in-new" size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
});
