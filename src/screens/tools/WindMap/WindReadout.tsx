import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Position } from '../../../domain/geodesy/position';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { FORCE_LIMITS, getBeaufortForce } from '../../../domain/weather/getBeaufortForce';
import { getWindReading, type WindField, type WindReading } from '../../../domain/wind/windField';
import { useUnits } from '../../../hooks/useUnits';
import { layout } from '../../../styles/layout';
import { ReadoutRow } from '../../shared/map/ReadoutRow';

function KnownWindReadout({ reading, position }: { reading: WindReading; position: Position }) {
  const { t } = useTranslation('wind');
  const speed = useUnits('speed').formatText(reading.speedKn, 0, FORCE_LIMITS);
  const force = getBeaufortForce(reading.speedKn);
  const isCalm = force === 0;
  const downwindArrow = (
    <View style={{ transform: [{ rotate: `${reading.fromDeg + 180}deg` }] }}>
      <Icon name={isCalm ? 'circle-outline' : 'navigation'} size={30} color="primary" />
    </View>
  );
  return (
    <ReadoutRow
      symbol={downwindArrow}
      caption={t('source', {
        position: formatPosition(position, 0),
        spacing: reading.gridSpacingDeg,
      })}
    >
      <View style={layout.row}>
        <AppText variant="title" isCompact>
          {speed}
        </AppText>
        <AppText variant="label" isCompact style={layout.shrink}>
          {t(isCalm ? 'calm' : 'summary', { bearing: formatBearing(reading.fromDeg), force })}
        </AppText>
      </View>
    </ReadoutRow>
  );
}

interface WindReadoutProps {
  field: WindField;
  position: Position | null;
}

export function WindReadout({ field, position }: WindReadoutProps) {
  const { t } = useTranslation('wind');
  const reading = position && getWindReading(field, position);
  if (reading) return <KnownWindReadout reading={reading} position={position} />;
  return (
    <ReadoutRow
      symbol={
        <Icon name={position ? 'help-circle-outline' : 'gesture-tap'} size={30} color="muted" />
      }
      caption={position ? formatPosition(position, 0) : t('tapHint')}
    >
      <AppText variant="heading" isCompact>
        {t(position ? 'noForecast' : 'tapTitle')}
      </AppText>
    </ReadoutRow>
  );
}
