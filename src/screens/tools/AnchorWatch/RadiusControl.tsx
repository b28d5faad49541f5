import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Slider } from '../../../components/common/Slider';
import {
  findLargerRadiusM,
  findSmallerRadiusM,
  RADIUS_STEPS_M,
} from '../../../domain/anchor/alarmRadius';
import { getItemAt } from '../../../domain/arrays';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useDraftRadiusM, useRadiusEditor } from './RadiusEditor';

function RadiusValue({ radiusM }: { radiusM: number }) {
  const { formatLength } = useLengthUnit();
  const draftRadiusM = useDraftRadiusM();
  return <AppText variant="heading">{formatLength(draftRadiusM ?? radiusM)}</AppText>;
}

export function RadiusControl() {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const { radiusM, setDraftRadiusM, commitRadius } = useRadiusEditor();

  function getStepProps(nextRadiusM: number | undefined) {
    return {
      isDisabled: nextRadiusM === undefined,
      onPress: () => commitRadius(nextRadiusM ?? radiusM),
    };
  }

  return (
    <View>
      <View style={layout.row}>
        <AppText style={layout.fill}>{t('radius')}</AppText>
        <RadiusValue radiusM={radiusM} />
      </View>
      <LeftToRight style={layout.tightRow}>
        <IconButton
          icon="minus"
          isRepeatable
          background="card"
          label={t('radius.decrease')}
          {...getStepProps(findSmallerRadiusM(radiusM))}
        />
        <View style={layout.fill}>
          <Slider
            label={t('radius')}
            value={RADIUS_STEPS_M.findIndex(stepM => stepM >= radiusM)}
            valueText={formatLength(radiusM)}
            min={0}
            max={RADIUS_STEPS_M.length - 1}
            onChange={index => setDraftRadiusM(getItemAt(RADIUS_STEPS_M, index))}
            onCommit={index => commitRadius(getItemAt(RADIUS_STEPS_M, index))}
          />
        </View>
        <IconButton
          icon="plus"
          isRepeatable
          background="card"
          label={t('radius.increase')}
          {...getStepProps(findLargerRadiusM(radiusM))}
        />
      </LeftToRight>
    </View>
  );
}
