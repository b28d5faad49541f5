import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { MAX_USABLE_ACCURACY_M, type AnchorCircle } from '../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import type { Fix } from '../../../domain/location/fix';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../domain/time';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useNowMs } from '../../../hooks/useNowMs';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { TONE_COLORS } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';

const APPEARANCES = {
  ready: { icon: 'crosshairs-gps', tone: 'primary' },
  inside: { icon: 'shield-check', tone: 'success' },
  outside: { icon: 'alert-octagon', tone: 'danger' },
  weak: { icon: 'signal-cellular-1', tone: 'warning' },
  missing: { icon: 'crosshairs-question', tone: 'warning' },
} as const;

interface StatusCardProps {
  status: keyof typeof APPEARANCES;
  anchor: AnchorCircle;
  fix: Fix | null;
}

function AnchorReading({ anchor, fix }: { anchor: AnchorCircle; fix: Fix }) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const distanceM = computeDistanceM(anchor, fix);
  const distanceText = formatLength(distanceM, anchor.radiusM);
  return (
    <View style={styles.reading}>
      <AppText aria-label={`${t('distance')}: ${distanceText}`} variant="title" isCompact>
        {distanceText}
      </AppText>
      {Math.round(distanceM) > 0 && (
        <AppText variant="caption" isCompact>
          {t('anchorBearing', { bearing: formatBearing(computeBearingDeg(fix, anchor)) })}
        </AppText>
      )}
    </View>
  );
}

export function StatusCard({ status, anchor, fix }: StatusCardProps) {
  const { t } = useTranslation('anchor');
  const { formatLength, formatAccuracyParts } = useLengthUnit();
  const { language } = useLanguage();
  const { colors } = useTheme();
  const nowMs = useNowMs(SECOND_MS);
  const { icon, tone } = APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[tone];

  function describeFix(): string {
    if (!fix) return t('hint.missing');
    const { value, unit } = formatAccuracyParts(fix.accuracyM);
    const accuracy = `${value} ${unit}`;
    const limit = formatLength(MAX_USABLE_ACCURACY_M);
    if (status === 'weak') return t('hint.weak', { accuracy, limit });
    return t('fixAge', {
      accuracy,
      age: formatTimeSpan(nowMs - fix.timeMs, language, {
        smallestUnit: 'second',
        maxUnitCount: 1,
        grammaticalCase: 'genitive',
      }),
    });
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
