import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { MAX_USABLE_ACCURACY_M } from '../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import type { Position } from '../../../domain/geodesy/position';
import type { Fix } from '../../../domain/location/fix';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { TONE_COLORS } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { formatElapsedTime } from './formatElapsedTime';

const APPEARANCES = {
  ready: { icon: 'crosshairs-gps', tone: 'primary' },
  inside: { icon: 'shield-check', tone: 'success' },
  outside: { icon: 'alert-octagon', tone: 'danger' },
  weak: { icon: 'signal-cellular-1', tone: 'warning' },
  missing: { icon: 'crosshairs-question', tone: 'warning' },
} as const;

interface StatusCardProps {
  status: keyof typeof APPEARANCES;
  anchor: Position;
  fix: Fix | null;
}

function AnchorReading({ anchor, fix }: { anchor: Position; fix: Fix }) {
  const { t } = useTranslation('anchor');
  const distanceM = Math.round(computeDistanceM(anchor, fix));
  const distanceText = t('metres', { value: distanceM });
  return (
    <View style={styles.reading}>
      <AppText aria-label={`${t('distance')}: ${distanceText}`} variant="title" isCompact>
        {distanceText}
      </AppText>
      {distanceM > 0 && (
        <AppText variant="caption" isCompact>
          {t('anchorBearing', { bearing: formatBearing(computeBearingDeg(fix, anchor)) })}
        </AppText>
      )}
    </View>
  );
}

export function StatusCard({ status, anchor, fix }: StatusCardProps) {
  const { t } = useTranslation('anchor');
  const { colors } = useTheme();
  const nowMs = useNowMs(SECOND_MS);
  const { icon, tone } = APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[tone];

  function describeFix(): string {
    if (!fix) return t('hint.missing');
    const accuracy = Math.ceil(fix.accuracyM);
    if (status === 'weak') return t('hint.weak', { accuracy, limit: MAX_USABLE_ACCURACY_M });
    return t('fixAge', { accuracy, age: formatElapsedTime(nowMs - fix.timeMs, t) });
  }

  return (
    <Card style={[layout.row, styles.card, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={28} color={foreground} />
      <View style={layout.fill}>
        <AppText aria-live="polite" variant="subheading" color={foreground} isCompact>
          {t(`status.${status}`)}
        </AppText>
        <AppText variant="caption" isCompact>
          {describeFix()}
        </AppText>
      </View>
      {fix && status !== 'weak' && <AnchorReading anchor={anchor} fix={fix} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 78, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  reading: { alignItems: 'flex-end' },
});
