import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Pill } from '../../../../components/common/Pill';
import { formatLightGroup } from '../../../../components/lights/describeLights';
import { LightSwatch } from '../../../../components/lights/LightSwatch';
import { describeVisibleHoists } from '../../../../components/shapes/describeHoists';
import { getVisibleLights } from '../../../../domain/lights/getVisibleLights';
import { groupLights, type LightGroup } from '../../../../domain/lights/light';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import type { VesselSceneProps } from '../../../shared/VesselScene';
import { useRangeText } from './useRangeText';

const LightChip = memo(function LightChip(group: LightGroup) {
  const styles = useStyles();
  const { t } = useTranslation('lights');
  const rangeText = useRangeText(group.light);
  return (
    <View style={[layout.tightRow, styles.chip]}>
      <LightSwatch color={group.light.color} size={14} />
      <AppText variant="caption" weight="semibold" color="primary" isCompact style={layout.shrink}>
        {`${formatLightGroup(t, group)} · ${rangeText}`}
      </AppText>
    </View>
  );
});

/** Names what the scene shows: the lights in sight or, by day, the shapes. */
export function SignalsInSight({ vessel, mode, isMakingWay, bearingDeg }: VesselSceneProps) {
  const { t } = useTranslation('shapes');
  return (
    <View style={layout.wrappedRow}>
      {mode === 'day' ? (
        <Pill label={describeVisibleHoists(t, vessel, bearingDeg)} />
      ) : (
        groupLights(getVisibleLights(vessel, bearingDeg, isMakingWay)).map(group => (
          <LightChip key={group.id} {...group} />
        ))
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tint,
  },
}));
