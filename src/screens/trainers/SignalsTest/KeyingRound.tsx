import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { MorseCode } from '../../../components/sounds/MorseCode';
import { splitAnswer, type GroupItem } from '../../../domain/signalsTest/signalsTest';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { CheckButton } from './CheckButton';
import { GROUP_CARD_ASPECT_RATIO, GroupCard } from './GroupCard';
import { MorseKey } from './MorseKey';
import { RoundFrame, type Round, type RoundProps } from './RoundFrame';
import { useRoundDraft } from './useRoundDraft';

function KeyedCharacters({ round }: { round: Round }) {
  const styles = useStyles();
  const draft = useRoundDraft(round);
  const codes = splitAnswer(round.answer ?? draft);
  const isLastOpen = round.answer === undefined && !draft.endsWith(' ');
  return codes.map((code, index) => (
    <View
      key={index}
      style={[styles.character, isLastOpen && index === codes.length - 1 && styles.openCharacter]}
    >
      <MorseCode code={code} color="primary" />
    </View>
  ));
}

export function KeyingRound({ item, round }: RoundProps<GroupItem>) {
  const { t } = useTranslation('signalsTest');
  return (
    <RoundFrame
      item={item}
      round={round}
      figureAspectRatio={GROUP_CARD_ASPECT_RATIO}
      figure={
        <GroupCard item={item} round={round} prompt={t('prompt.key')}>
          <KeyedCharacters round={round} />
        </GroupCard>
      }
      footer={<CheckButton round={round} minCharacterCount={1} />}
    >
      {round.answer === undefined && (
        <>
          <MorseKey round={round} />
          <AppText variant="caption" color="muted">
            {t('keyHint')}
          </AppText>
        </>
      )}
    </RoundFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  character: {
    maxWidth: '100%',
    overflow: 'hidden',
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.page,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.page,
  },
  openCharacter: { borderStyle: 'dashed', borderColor: colors.primary },
}));
