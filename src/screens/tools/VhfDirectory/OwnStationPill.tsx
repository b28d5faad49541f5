import { View } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import type { Station } from '../../../domain/vhf/listStations';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

/** Marks a station as the user's, with the date on which it was entered. */
export function OwnStationPill({ station: { entry, ownStation } }: { station: Station }) {
  const { t } = useTranslation('vhf');
  const { language } = useLanguage();
  if (!ownStation) return null;
  const date = formatDate(ownStation.updatedAtMs, 'date', language);
  return (
    <View style={layout.wrappedRow}>
      <Pill
        icon="account-edit-outline"
        label={t(entry ? 'correctedByUser' : 'addedByUser', { date })}
      />
    </View>
  );
}
