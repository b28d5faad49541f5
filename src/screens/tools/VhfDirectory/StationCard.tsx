import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { findTextMatches } from '../../../domain/text/findTextMatches';
import type { VhfEntry } from '../../../domain/vhf/vhfEntry';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ChannelBadges } from './ChannelBadges';

interface StationCardProps {
  entry: VhfEntry;
  query: string;
  onPress(): void;
}

export function StationCard({ entry, query, onPress }: StationCardProps) {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const isTextLarge = useIsTextLarge();
  const { callName, channel, note, source } = entry;
  const portName = getText(entry, 'portName');
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={isTextLarge ? layout.tightColumn : layout.row}>
          <View style={!isTextLarge && layout.fill}>
            <HighlightedText
              variant="subheading"
              text={portName}
              matches={findTextMatches(portName, query)}
            />
            {callName !== null && (
              <HighlightedText
                variant="label"
                color="primary"
                text={callName}
                matches={findTextMatches(callName, query)}
              />
            )}
          </View>
          <ChannelBadges channel={channel} />
        </View>
        {note && <AppText variant="caption">{getText(note, 'text')}</AppText>}
        <AppText variant="micro" color="muted">
          {t('sourceLine', { name: source.name, date: source.year ?? t('undated') })}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
});
