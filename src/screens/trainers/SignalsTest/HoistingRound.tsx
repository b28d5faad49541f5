import { View } from 'react-native';
import { flagCatalog, getFlag } from '../../../catalog/flags';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { createRange } from '../../../domain/arrays';
import { getCharacterKind, type Flag } from '../../../domain/flags/flag';
import { splitAnswer, type GroupItem } from '../../../domain/signalsTest/signalsTest';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootState } from '../../../store/rootReducer';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { FlagIcon } from '../../shared/FlagIcon';
import { CheckButton } from './CheckButton';
import { GROUP_CARD_ASPECT_RATIO, GroupCard } from './GroupCard';
import { RoundFrame, type Round, type RoundProps } from './RoundFrame';
import { selectDraft, useRoundDraft } from './useRoundDraft';

const SLOT_SIZE = { width: 44, height: 34 };

/** Sorted by appearance, because alphabetical order would name the flags. */
function listAvailableFlags(group: string) {
  const flags = flagCatalog.listAll().filter(entry => entry.kind !== 'signal');
  return [getCharacterKind(group.charAt(0)), 'substitute'].flatMap(kind =>
    flags
      .filter(flag => flag.kind === kind)
      .sort((left, right) => (left.appearanceEn < right.appearanceEn ? -1 : 1)),
  );
}

/** One slot for each character of the group. */
function HoistedFlags({ item, round }: RoundProps<GroupItem>) {
  const { getText } = useLanguage();
  const styles = useStyles();
  const draft = useRoundDraft(round);
  const flags = splitAnswer(round.answer ?? draft).map(getFlag);
  return createRange(item.group.length).map(index => {
    const flag = flags[index];
    return flag ? (
      <View key={flag.id} accessible role="img" aria-label={getText(flag, 'appearance')}>
        <FlagIcon flag={flag} {...SLOT_SIZE} />
      </View>
    ) : (
      <View key={index} style={styles.emptySlot} />
    );
  });
}

function listHoistedIds(state: RootState, { answer, mode }: Round): string[] {
  return splitAnswer(answer ?? selectDraft(state, mode));
}

function FlagButton({ item, round, flag }: RoundProps<GroupItem> & { flag: Flag }) {
  const { getText } = useLanguage();
  const styles = useStyles();
  const isDisabled = useAppSelector(state => {
    const flagIds = listHoistedIds(state, round);
    return flagIds.length >= item.group.length || flagIds.includes(flag.id);
  });
  return (
    <Touchable
      testID="flag-button"
      aria-label={getText(flag, 'appearance')}
      disabled={isDisabled}
      onPress={() => round.appendDraft(`${flag.id} `)}
      style={styles.flagButton}
    >
      <FlagIcon flag={flag} width={48} height={36} />
    </Touchable>
  );
}

export function HoistingRound({ item, round }: RoundProps<GroupItem>) {
  const { t } = useTranslation('signalsTest');
  return (
    <RoundFrame
      item={item}
      round={round}
      figureAspectRatio={GROUP_CARD_ASPECT_RATIO}
      figure={
        <GroupCard item={item} round={round} prompt={t('prompt.encode')}>
          <HoistedFlags item={item} round={round} />
        </GroupCard>
      }
      footer={<CheckButton round={round} minCharacterCount={item.group.length} />}
    >
      <LeftToRight style={[layout.wrappedRow, layout.centered]}>
        {listAvailableFlags(item.group).map(flag => (
          <FlagButton key={flag.id} item={item} round={round} flag={flag} />
        ))}
      </LeftToRight>
    </RoundFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  emptySlot: {
    ...SLOT_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: 4,
  },
  flagButton: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.card },
}));
