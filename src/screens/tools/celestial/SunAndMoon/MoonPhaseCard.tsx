import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { computeDailyMoonPhase, type PrincipalPhase } from '../../../../domain/celestial/moonPhase';
import {
  formatClockOffset,
  formatClockTime,
  getClockDate,
  type ClockZone,
} from '../../../../domain/clockZone';
import { formatDecimal } from '../../../../domain/text/formatNumbers';
import type { TimeRange } from '../../../../domain/timeZones';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { MoonDisc } from '../../shared/moon/MoonDisc';

interface PhaseViewProps {
  zone: ClockZone;
  isSouthUp: boolean;
}

function PrincipalPhaseTile({
  phase,
  zone,
  isSouthUp,
}: PhaseViewProps & { phase: PrincipalPhase }) {
  const { t } = useTranslation('celestial');
  const { language } = useLanguage();
  const { name, timeMs, elongationDeg } = phase;
  return (
    <View accessible style={styles.tile}>
      <MoonDisc elongationDeg={elongationDeg} isSouthUp={isSouthUp} size={44} />
      <AppText variant="label" color="onSlate" isCentered isCompact>
        {formatDate(getClockDate(timeMs, zone), 'dayMonth', language)}
      </AppText>
      <AppText variant="micro" color="onSlate" isCentered isCompact>
        {t(`phase.${name}`)}
      </AppText>
      <AppText
        variant="micro"
        color="onSlateMuted"
        isCentered
        isCompact
      >{`${formatClockTime(timeMs, zone)} ${formatClockOffset(timeMs, zone)}`}</AppText>
    </View>
  );
}

export function MoonPhaseCard({ range, ...viewProps }: PhaseViewProps & { range: TimeRange }) {
  const phase = useMemo(() => computeDailyMoonPhase(range), [range]);
  const { t } = useTranslation('celestial');
  const theme = useTheme();
  const colorStyle = {
    backgroundColor: SKY_COLORS[theme.name].night,
    borderColor: theme.colors.border,
  };
  const name = t(`phase.${phase.name}`);
  return (
    <Card style={[styles.card, colorStyle]}>
      <View style={layout.centered}>
        <MoonDisc
          elongationDeg={phase.elongationDeg}
          isSouthUp={viewProps.isSouthUp}
          size={210}
          description={name}
        />
        <AppText variant="heading" color="onSlate" isCentered>
          {name}
        </AppText>
        <AppText variant="caption" color="onSlateMuted" isCentered>
          {t('phaseDetail', {
            // A whole percentage would give 0% for a young crescent, and 99% for a full Moon.
            percent: `${formatDecimal(phase.illuminatedFraction * 100, 1)}%`,
            days: formatDecimal(phase.ageDays, 1),
          })}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {phase.principalPhases.map(principalPhase => (
          <PrincipalPhaseTile key={principalPhase.name} phase={principalPhase} {...viewProps} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: StyleSheet.hairlineWidth, gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, alignItems: 'center' },
});
