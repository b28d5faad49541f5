import { memo } from 'react';
import { View } from 'react-native';
import { flagCatalog, getFlag } from '../../../../catalog/flags';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Section } from '../../../../components/common/Section';
import { Touchable } from '../../../../components/common/Touchable';
import { useListItem } from '../../../../components/frame/ListDetailLayout';
import { getHoistText, type Hoist, type HoistedFlag } from '../../../../domain/flags/encodeHoists';
import { getFlagEntryId } from '../../../../domain/flags/flag';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { FlagEntryRow } from '../FlagEntryRow';
import { HalyardSegment } from './HalyardSegment';

const HoistedFlagRow = memo(function HoistedFlagRow({ flagId, character }: HoistedFlag) {
  const { t } = useTranslation('flags');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const flag = getFlag(flagId);
  const { onPress } = useListItem(flagId, () => navigation.push('FlagDetail', { flagId }));

  function getCaption(): string {
    if ('phonetic' in flag) return flag.phonetic;
    return flag.kind === 'substitute' ? t('spell.repeats', { character }) : t('spell.decimalPoint');
  }

  return (
    <Touchable onPress={onPress} style={layout.row}>
      <HalyardSegment flag={flag} />
      <View style={[layout.fill, { paddingEnd: SPACING.sm }]}>
        <AppText variant="subheading" isCompact>
          {'character' in flag ? character : getText(flag, 'name')}
        </AppText>
        <AppText variant="caption" color="muted" isCompact>
          {getCaption()}
        </AppText>
      </View>
    </Touchable>
  );
});

interface HoistCardProps {
  hoist: Hoist;
  title: string;
  /** Part of a word is not read as a signal, even if its letters match one. */
  isWholeGroup: boolean;
}

/** A keystroke encodes every hoist anew, but a hoist's text determines its flags. */
function arePropsEqual(previous: HoistCardProps, next: HoistCardProps): boolean {
  return (
    previous.title === next.title &&
    previous.isWholeGroup === next.isWholeGroup &&
    getHoistText(previous.hoist) === getHoistText(next.hoist)
  );
}

/** One hoist on its halyard, and its meaning if the catalog has one. */
export const HoistCard = memo(function HoistCard({ hoist, title, isWholeGroup }: HoistCardProps) {
  const entry = flagCatalog.findById(getFlagEntryId(getHoistText(hoist)));
  return (
    <Section title={title}>
      <ListGroup>
        <View>
          {hoist.map(flag => (
            <HoistedFlagRow key={flag.flagId} {...flag} />
          ))}
        </View>
        {entry && isWholeGroup && <FlagEntryRow entry={entry} />}
      </ListGroup>
    </Section>
  );
}, arePropsEqual);
