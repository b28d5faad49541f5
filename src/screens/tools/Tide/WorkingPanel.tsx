import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { Port } from '../../../domain/tides/port';
import { computeTideWorking } from '../../../domain/tides/tideWorking';
import { getOffsetWallClock } from '../../../domain/timeZones';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useSelectedTime } from './TideSelection';
import { WorkingSum } from './WorkingSum';

const FORMULAS = ['h = Z₀ + Σ f·H·cos θ', 'θ = ω·t + (V₀ + u) − g'];
const STEP_IDS = ['constants', 'astronomy', 'angle', 'sum'] as const;

export function WorkingPanel({ port }: { port: Port }) {
  const styles = useStyles();
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const working = computeTideWorking(port, useSelectedTime().timeMs);
  const date = formatDate(getOffsetWallClock(working.epochMs, 0), 'date', language);
  const hours = working.elapsedHours.toFixed(4);
  return (
    <>
      <View style={styles.formulas}>
        {FORMULAS.map(formula => (
          <AppText key={formula} variant="subheading" color="primary" isCentered isCompact>
            {formula}
          </AppText>
        ))}
      </View>
      {STEP_IDS.map((id, index) => (
        <View key={id} style={styles.step}>
          <AppText variant="label" color="primary">
            {index + 1}
          </AppText>
          <AppText variant="label" weight="regular" style={layout.fill}>
            {t(`working.step.${id}`, { date, hours })}
          </AppText>
        </View>
      ))}
      <WorkingSum port={port} working={working} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  formulas: { padding: SPACING.md, borderRadius: RADIUS.sm, backgroundColor: colors.tint },
  step: { flexDirection: 'row', gap: SPACING.sm },
}));
