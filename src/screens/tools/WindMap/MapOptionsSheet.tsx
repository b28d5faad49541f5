import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { useMountedRange } from '../../../components/common/useMountedRange';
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
const ROW_HEIGHT = 64;

export interface MapOptions {
  hasTrails: boolean;
  /** The saved passage that is drawn on the map. */
  passageId: string | null;
}

interface PassageSectionProps {
  selectedId: string | null;
  onSelect(passageId: string | null): void;
}

function PassageSection({ selectedId, onSelect }: PassageSectionProps) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const passages = Object.values(useAppSelector(state => state.passages)).sort(
    (left, right) => right.departAtMs - left.departAtMs,
  );
  const { endIndex } = useMountedRange({
    blockCount: passages.length,
    initialIndex: 0,
    blockHeight: ROW_HEIGHT,
  });
  return (
    <Section title={t('passages')}>
      <AppText variant="caption" color="muted">
        {t(passages.length > 0 ? 'passageHint' : 'noPassages')}
      </AppText>
      {passages.length > 0 && (
        <ListGroup>
          {passages.slice(0, endIndex).map(passage => (
            <SwitchRow
              key={passage.id}
              title={formatPassageTitle(passage, language)}
              subtitle={t('departs', {
                time: formatDate(passage.departAtMs, 'dateTime', language),
              })}
              isOn={passage.id === selectedId}
              onChange={isOn => onSelect(isOn ? passage.id : null)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

function DownloadSection({ weather }: { weather: Weather }) {
  const { t } = useTranslation('wind');
  return (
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
  );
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
  const isMotionReduced = useIsMotionReduced();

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
      <PassageSection selectedId={options.passageId} onSelect={selectPassage} />
      <DownloadSection weather={weather} />
    </BottomSheet>
  );
}
