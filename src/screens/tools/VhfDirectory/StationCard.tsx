import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { MarkedText } from '../../../components/common/HighlightedText';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { markMatches } from '../../../domain/search/markMatches';
import type { TextRange } from '../../../domain/text/textRange';
import { getStationNote, type Station } from '../../../domain/vhf/listStations';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList/SearchList';
import { ChannelBadges } from './ChannelBadges';
import { OwnStationPill } from './OwnStationPill';

interface StationCardProps {
  station: Station;
  findMatches(text: string): TextRange[];
  onOpen(station: Station): void;
}

export function StationCard({ station, findMatches, onOpen }: StationCardProps) {
  const styles = useSearchRowStyles();
  const { t } = useTranslation('vhf');
  const { language, getText } = useLanguage();
  const isTextLarge = useIsTextLarge();
  const distanceUnits = useUnits('distance');
  const { callName, channel, distanceNm, entry, ownStation } = station;
  const note = getStationNote(station, language);
  const portName = getText(station, 'portName');
  const markedPortName = markMatches(portName, findMatches(portName));
  const markedCallName = callName && markMatches(callName, findMatches(callName));
  return (
    <Touchable onPress={() => onOpen(station)} style={styles.row}>
      <View style={isTextLarge ? layout.tightColumn : layout.row}>
        <View style={!isTextLarge && layout.fill}>
          <MarkedText variant="subheading" text={markedPortName} />
          {markedCallName !== null && (
            <MarkedText variant="label" color="primary" text={markedCallName} />
          )}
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
