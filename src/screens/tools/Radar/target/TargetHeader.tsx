import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { RoundButton } from '../../../../components/common/RoundButton';
import { usePane } from '../../../../components/frame/pane';
import { isOtherVessel } from '../../../../domain/radar/target';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';
import { getSilhouetteName, TargetSilhouette } from '../TargetSilhouette';
import { getTargetColorName } from '../targetStyles';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { useTarget } from './useTarget';

export function TargetHeader({ targetId, onClose }: { targetId: string; onClose(): void }) {
  const styles = useStyles();
  const { t } = useTranslation('radar');
  const { getName, getTypeName } = useTargetFormats();
  const { formatLength } = useLengthUnit();
  const isNarrow = usePane().width < MIN_REGULAR_WIDTH;
  const target = useTarget(targetId);
  const lengthM = target && isOtherVessel(target) ? target.report.lengthM : null;
  return (
    <View style={layout.row}>
      {target && !isNarrow && (
        <View style={[layout.centered, styles.picture]}>
          <TargetSilhouette
            name={getSilhouetteName(target)}
            colorName={getTargetColorName(target)}
            width={58}
          />
        </View>
      )}
      <View style={layout.fill}>
        <AppText role="heading" variant="heading" weight="bold" isCompact>
          {target ? getName(target) : t('lost.title')}
        </AppText>
        {target && (
          <AppText variant="label" weight="regular" color="muted" isCompact>
            {joinDetails(
              getTypeName(target),
              lengthM ? formatLength(lengthM) : null,
              target.report.callSign,
            )}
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
