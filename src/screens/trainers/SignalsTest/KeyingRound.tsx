import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { MorseCode } from '../../../components/sounds/MorseCode';
import { splitAnswer, type GroupItem } from '../../../domain/signalsTest/signalsTest';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { GroupCard } from './GroupCard';
import { MorseKey } from './MorseKey';
import { RoundFrame, type RoundProps } from './RoundFrame';

export function KeyingRound({ item, round }: RoundProps<GroupItem>) {
  const { draft, answer } = round;
  const { t } = useTranslation(['signalsTest', 'morse']);
  const styles = useStyles();
  const codes = splitAnswer(answer ?? draft);
  const openIndex = answer === undefined && !draft.endsWith(' ') ? codes.length - 1 : undefined;
  return (
    <RoundFrame
      item={item}
      round={round}
      figure={
        <GroupCard item={item} round={round} prompt={t('prompt.key')}>
          {codes.map((code, index) => (
            <View
              key={index}
              style={[styles.character, index === openIndex && styles.openCharacter]}
            >
              <MorseCode code={code} color="primary" />
            </View>
          ))}
        </GroupCard>
      }
      footer={
        <Button
          label={t('morse:drill.check')}
          isDisabled={draft === ''}
          onPress={() => round.submitAnswer(draft.trim())}
        />
      }
    >
      {answer === undefined && (
        <>
          <MorseKey code={draft} onChange={round.setDraft} />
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
