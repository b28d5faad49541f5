import { View } from 'react-native';
import { getFlag } from '../../../catalog/flags';
import { CHOICE_CATALOGS } from '../../../catalog/signalsTest';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { MorseWords } from '../../../components/sounds/MorseWords';
import { encodeMorse } from '../../../domain/morse/morseCode';
import {
  listHoistFlagIds,
  type ChoiceItem,
  type SignalsItem,
} from '../../../domain/signalsTest/signalsTest';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { FlagIcon } from '../../shared/FlagIcon';

function HoistSolution({ group }: { group: string }) {
  const { t } = useTranslation('signalsTest');
  return (
    <>
      <LeftToRight style={layout.wrappedRow}>
        {listHoistFlagIds(group).map((flagId, index) => (
          <View key={flagId} style={layout.centered}>
            <FlagIcon flag={getFlag(flagId)} width={56} height={38} />
            <AppText variant="subheading">{group[index]}</AppText>
          </View>
        ))}
      </LeftToRight>
      <AppText variant="caption">{t('substituteRule')}</AppText>
    </>
  );
}

function ChoiceSolution({ item }: { item: ChoiceItem }) {
  const { getText } = useLanguage();
  const signal = CHOICE_CATALOGS[item.part].getById(item.signalId);
  return (
    <>
      <AppText>{getText(signal, 'name')}</AppText>
      <AppText weight="bold">{getText(signal, 'meaning')}</AppText>
      {signal.note && <AppText variant="caption">{getText(signal.note, 'text')}</AppText>}
    </>
  );
}

/** The correct answer to `item`, for its verdict and for the result. */
export function ItemSolution({ item }: { item: SignalsItem }) {
  switch (item.part) {
    case 'lamp':
    case 'key':
      return <MorseWords words={encodeMorse(item.group)} />;
    case 'decode':
    case 'encode':
      return <HoistSolution group={item.group} />;
    case 'meaning':
    case 'lifeSaving':
      return <ChoiceSolution item={item} />;
  }
}
