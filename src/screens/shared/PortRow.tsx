import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { isModelEstimate, type Port } from '../../domain/tides/port';
import { useUnits } from '../../hooks/useUnits';
import { useLanguage } from '../../i18n/useLanguage';

interface PortRowProps {
  port: Port;
  distanceNm?: number;
  /** Marks a port whose tide is a model estimate. */
  isTideSourceShown?: boolean;
  onSelect(port: Port): void;
}

export function PortRow({ port, distanceNm, isTideSourceShown, onSelect }: PortRowProps) {
  const { t } = useTranslation('ports');
  const { getText } = useLanguage();
  const distanceUnits = useUnits('distance');
  const country = getText(port, 'country');
  return (
    <ListRow
      title={getText(port, 'name')}
      subtitle={
        isTideSourceShown && isModelEstimate(port) ? `${country} · ${t('modelEstimate')}` : country
      }
      trailing={
        distanceNm === undefined ? undefined : (
          <AppText variant="label" color="primary" isCompact>
            {distanceUnits.formatText(distanceNm, 0)}
          </AppText>
        )
      }
      onPress={() => onSelect(port)}
    />
  );
}
