import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { RoundButton } from '../../../../components/common/RoundButton';
import { usePane } from '../../../../components/frame/pane';
import { isOtherVessel } from '../../../../domain/radar/target';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';
import { getSilhouetteName, TargetSilhouette } from '../TargetSilhouette';
import { getTargetColorName } from '../targetStyles';
import { useRadarSelector } from '../useRadar';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { findTarget } from './useTarget';

export function TargetHeader({ targetId, onClose }: { targetId: string; onClose(): void }) {
  const styles = useStyles();
  const { t } = useTranslation('radar');
  const { getName, getTypeName } = useTargetFormats();
  const { formatLength } = useLengthUnit();
  const isNarrow = usePane().width < MIN_REGULAR_WIDTH;
  const identity = useRadarSelector(snapshot => {
    const target = findTarget(snapshot, targetId);
    if (!target) return null;
    const { lengthM, callSign } = target.report;
    const lengthText = lengthM && isOtherVessel(target) ? formatLength(lengthM) : null;
    return {
      name: getName(target),
      details: joinDetails(getTypeName(target), lengthText, callSign),
      silhouetteName: getSilhouetteName(target),
      colorName: getTargetColorName(target),
    };
  });
  return (
    <View style={layout.row}>
      {identity && !isNarrow && (
        <View style={[layout.centered, styles.picture]}>
          <TargetSilhouette
            name={identity.silhouetteName}
            colorName={identity.colorName}
            width={58}
          />
        </View>
      )}
      <View style={layout.fill}>
        <AppText role="heading" variant="heading" weight="bold" isCompact>
          {identity?.name ?? t('lost.title')}
        </AppText>
        {identity && (
          <AppText variant="label" weight="regular" color="muted" isCompact>
            {identity.details}
          </AppText>
        )}
      </View>
      <RoundButton icon="close" variant="header" label={t('closeTarget')} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { width: 72, height: 52, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
