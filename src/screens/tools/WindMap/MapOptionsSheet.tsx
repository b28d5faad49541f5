import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { formatPassageTitle } from '../../../i18n/formatPassageTitle';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { GridSpacingLabel } from '../../shared/feeds/GridSpacingLabel';

const BYTES_PER_KILOBYTE = 1000;

export interface MapOptions {
  hasTrails: boolean;
  /** The saved passage that is drawn on the map. */
  passageId: string | null;
}

interface MapOptionsSheetProps {
  weather: Weather;
  options: MapOptions;
  onChange(options: MapOptions): void;
  isVisible: boolean;
  onClose(): void;
}

export function MapOptionsSheet({
  weather,
  options,
  onChange,
  ...sheetProps
}: MapOptionsSheetProps) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const isMotionReduced = useIsMotionReduced();
  const passages = Object.values(useAppSelector(state => state.passages)).sort(
    (left, right) => right.departAtMs - left.departAtMs,
  );

  function selectPassage(passageId: string | null) {
    onChange({ ...options, passageId });
    if (passageId) sheetProps.onClose();
  }

  return (
    <BottomSheet title={t('options')} {...sheetProps}>
      {!isMotionReduced && (
        <ListGroup>
          <SwitchRow
            title={t('trails')}
            subtitle={t('trailsHint')}
            isOn={options.hasTrails}
            onChange={hasTrails => onChange({ ...options, hasTrails })}
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="muted">
        {t('barbKey')}
      </AppText>
      <Section title={t('passages')}>
        <AppText variant="caption" color="muted">
          {t(passages.length > 0 ? 'passageHint' : 'noPassages')}
        </AppText>
        {passages.length > 0 && (
          <ListGroup>
            {passages.map(passage => (
              <SwitchRow
                key={passage.id}
                title={formatPassageTitle(passage, language)}
                subtitle={t('departs', {
                  time: formatDate(passage.departAtMs, 'dateTime', language),
                })}
                isOn={passage.id === options.passageId}
                onChange={isOn => selectPassage(isOn ? passage.id : null)}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      <Section title={t('downloads')}>
        <Card>
          {weather.grids.map(({ region, byteCount, fetchedAtMs, dLat }) => (
            <View key={region} accessible>
              <AppText variant="label">
                {t('download', {
                  region: t(`region.${region}`),
                  size: Math.round(byteCount / BYTES_PER_KILOBYTE),
                })}
              </AppText>
              <DataAgeLabel data={{ fetchedAtMs, isCached: weather.isCached }} />
              <GridSpacingLabel spacingDeg={dLat} />
            </View>
          ))}
        </Card>
      </Section>
    </BottomSheet>
  );
}
