import { View } from 'react-native';
import { flagCatalog, getFlag } from '../../../catalog/flags';
import { Button } from '../../../components/common/Button';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { getCharacterKind } from '../../../domain/flags/flag';
import { splitAnswer, type GroupItem } from '../../../domain/signalsTest/signalsTest';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { FlagIcon } from '../../shared/FlagIcon';
import { GroupCard } from './GroupCard';
import { RoundFrame, type RoundProps } from './RoundFrame';
import { useRoundDraft } from './useRoundDraft';

/** Sorted by appearance, because alphabetical order would name the flags. */
function listAvailableFlags(group: string) {
  const flags = flagCatalog.listAll().filter(entry => entry.kind !== 'signal');
  return [getCharacterKind(group.charAt(0)), 'substitute'].flatMap(kind =>
    flags
      .filter(flag => flag.kind === kind)
      .sort((left, right) => (left.appearanceEn < right.appearanceEn ? -1 : 1)),
  );
}

export function HoistingRound({ item, round }: RoundProps<GroupItem>) {
  const draft = useRoundDraft(round);
  const { t } = useTranslation(['signalsTest', 'morse']);
  const { getText } = useLanguage();
  const styles = useStyles();
  const hoistedFlags = splitAnswer(round.answer ?? draft).map(getFlag);
  const isComplete = hoistedFlags.length >= item.group.length;
  return (
    <RoundFrame
      item={item}
      round={round}
      figure={
        <GroupCard item={item} round={round} prompt={t('prompt.encode')}>
          {hoistedFlags.map(flag => (
            <View key={flag.id} accessible role="img" aria-label={getText(flag, 'appearance')}>
              <FlagIcon flag={flag} width={44} height={34} />
            </View>
          ))}
        </GroupCard>
      }
      footer={
        <Button
          label={t('morse:drill.check')}
          isDisabled={!isComplete}
          onPress={() => round.submitAnswer(draft.trim())}
        />
      }
    >
      <LeftToRight style={[layout.wrappedRow, layout.centered]}>
        {listAvailableFlags(item.group).map(flag => (
          <Touchable
            key={flag.id}
            aria-label={getText(flag, 'appearance')}
            disabled={isComplete || hoistedFlags.includes(flag)}
            onPress={() => round.setDraft(`${draft}${flag.id} `)}
            style={styles.flagButton}
          >
            <FlagIcon flag={flag} width={48} height={36} />
          </Touchable>
        ))}
      </LeftToRight>
    </RoundFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  flagButton: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.card },
}));
