import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import { Pill } from '../../../components/common/Pill';
import type { TargetRisk, TrackedTarget } from '../../../domain/radar/target';
import type { Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

const RISK_STYLES: Record<TargetRisk, { icon: IconName; tone: Tone }> = {
  close: { icon: 'alert', tone: 'danger' },
  unknown: { icon: 'help-circle-outline', tone: 'warning' },
  closing: { icon: 'arrow-collapse', tone: 'primary' },
  opening: { icon: 'arrow-expand', tone: 'neutral' },
  stationary: { icon: 'equal', tone: 'neutral' },
  ownShip: { icon: 'ferry', tone: 'neutral' },
};

export function RiskPills({ target: { risk, isStale } }: { target: TrackedTarget }) {
  const { t } = useTranslation('radar');
  return (
    <View style={[layout.wrappedRow, layout.shrink]}>
      <Pill label={t(`risk.${risk}`)} {...RISK_STYLES[risk]} />
      {isStale && <Pill label={t('stale')} icon="clock-alert-outline" tone="warning" />}
    </View>
  );
}
