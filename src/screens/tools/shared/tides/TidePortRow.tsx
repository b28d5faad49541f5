import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { isModelEstimate, type Port } from '../../../../domain/tides/port';
import { predictPresentTide } from '../../../../domain/tides/tideCurve';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { TideSparkline } from './TideSparkline';
import { useTideFormats } from './useTideFormats';

interface TidePortRowProps {
  port: Port;
  nowMs: number;
  distanceNm?: number;
}

/** A port with its curve and its present height. Pressing it opens the port's tide. */
export const TidePortRow = memo(function TidePortRow({
  port,
  nowMs,
  distanceNm,
}: TidePortRowProps) {
  const { t } = useTranslation('ports');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const distanceUnits = useUnits('distance');
  const { formatHeight } = useTideFormats(port);
  const { curve, present } = useMemo(() => predictPresentTide(port, nowMs), [port, nowMs]);
  const details = [
    distanceNm === undefined ? getText(port, 'country') : distanceUnits.formatText(distanceNm, 0),
    isModelEstimate(port) && t('modelEstimate'),
  ];
  return (
    <ListGroup>
      <ListRow
        title={getText(port, 'name')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <View style={layout.centered}>
            <TideSparkline curve={curve} marker={present} width={88} height={32} />
            <AppText variant="label" isCompact>
              {formatHeight(present.heightM)}
            </AppText>
          </View>
        }
        onPress={() => navigation.navigate('Tide', { portId: port.id })}
      />
    </ListGroup>
  );
});
