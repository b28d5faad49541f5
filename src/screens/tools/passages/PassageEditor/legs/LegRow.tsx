import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Card } from '../../../../../components/common/Card';
import { useIsTextLarge } from '../../../../../components/common/useTextScale';
import type { WeatherAssessment } from '../../../../../domain/passages/assessWeather';
import { computeEtaMs } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { formatDate } from '../../../../../i18n/formatDate';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { RouteLeg } from '../../shared/useRouteLegs';
import { NumberBadge } from '../NumberBadge';
import { LegConditions } from './LegConditions';

interface LegRowProps {
  plan: PassagePlan;
  leg: RouteLeg;
  index: number;
  assessment: WeatherAssessment;
}

export function LegRow({ plan, leg, index, assessment }: LegRowProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatRhumbLine, formatWaypointName, formatOffset } = usePassageFormats();
  const isTextLarge = useIsTextLarge();
  const etaMs = computeEtaMs(plan, leg.endNm);
  const hasClockChanged = formatOffset(etaMs) !== formatOffset(plan.departAtMs);

  return (
    <Card accessible style={[styles.card, !isTextLarge && layout.row]}>
      <View style={[layout.row, !isTextLarge && layout.fill]}>
        <NumberBadge index={index} />
        <View style={layout.fill}>
          <AppText variant="subheading">{formatRhumbLine(leg)}</AppText>
          <AppText variant="caption">
            {t('legEnd', { name: formatWaypointName(leg.end, index + 1) })}
          </AppText>
          <LegConditions plan={plan} assessment={assessment} crossesLand={leg.crossesLand} />
        </View>
      </View>
      <View style={isTextLarge ? layout.wrappedRow : styles.eta}>
        <AppText variant="caption" color="muted">
          {t('eta')}
        </AppText>
        <AppText variant="subheading">{formatDate(etaMs, 'time', language)}</AppText>
        <AppText variant="caption" color="muted">
          {formatDate(etaMs, 'dayMonth', language)}
        </AppText>
        {hasClockChanged && (
          <AppText variant="caption" color="warning">
            {formatOffset(etaMs)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  eta: { alignItems: 'flex-end' },
});
