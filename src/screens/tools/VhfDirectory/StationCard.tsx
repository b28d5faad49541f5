import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { getStationNote, type Station } from '../../../domain/vhf/listStations';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList';
import { ChannelBadges } from './ChannelBadges';
import { MatchedText } from './MatchedText';
import { OwnStationPill } from './OwnStationPill';

interface StationCardProps {
  station: Station;
  onPress(): void;
}

export function StationCard({ station, onPress }: StationCardProps) {
  const styles = useSearchRowStyles();
  const { t } = useTranslation('vhf');
  const { language, getText } = useLanguage();
  const isTextLarge = useIsTextLarge();
  const distanceUnits = useUnits('distance');
  const { callName, channel, distanceNm, entry, ownStation } = station;
  const note = getStationNote(station, language);
  const portName = getText(station, 'portName');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={isTextLarge ? layout.tightColumn : layout.row}>
        <View style={!isTextLarge && layout.fill}>
          <MatchedText variant="subheading" text={portName} />
          {callName !== null && <MatchedText variant="label" color="primary" text={callName} />}
          {distanceNm !== undefined && (
            <AppText variant="caption" color="muted">
              {distanceUnits.formatText(distanceNm, 0)}
            </AppText>
          )}
        </View>
        <ChannelBadges channel={channel} />
      </View>
      {note !== '' && <AppText variant="caption">{note}</AppText>}
      {ownStation ? (
        <OwnStationPill station={station} />
      ) : (
        <AppText variant="micro" color="muted">
          {t('sourceLine', { name: entry.source.name, date: entry.source.year ?? t('undated') })}
        </AppText>
      )}
    </Touchable>
  );
}
