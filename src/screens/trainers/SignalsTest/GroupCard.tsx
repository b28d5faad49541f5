import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { LeftToRight } from '../../../components/common/LeftToRight';
import type { GroupItem } from '../../../domain/signalsTest/signalsTest';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import type { Round, RoundProps } from './RoundFrame';
import { useRoundDraft } from './useRoundDraft';

/** High enough to keep the column's width, since a narrower card wraps and gets taller. */
export const GROUP_CARD_ASPECT_RATIO = 4;

interface GroupCardProps extends RoundProps<GroupItem> {
  prompt: string;
  /** What has been keyed or hoisted. */
  children: ReactNode;
}

function BackspaceButton({ round }: { round: Round }) {
  const { t } = useTranslation('signalsTest');
  const draft = useRoundDraft(round);
  return (
    <IconButton
      icon="backspace-outline"
      label={t('removeLast')}
      isDisabled={draft === ''}
      onPress={() => round.setDraft(draft.replace(/\S+ ?$/, ''))}
    />
  );
}

/** The group to send, above the cadet's attempt and a button that removes its last character. */
export function GroupCard({ item, round, prompt, children }: GroupCardProps) {
  return (
    <Card>
      <AppText color="muted" isCentered>
        {prompt}
      </AppText>
      <LanguageScope language="en">
        <AppText role="heading" variant="title" isCentered>
          {[...item.group].join(' ')}
        </AppText>
      </LanguageScope>
      <LeftToRight style={layout.tightRow}>
        <View aria-live="polite" style={[layout.wrappedRow, layout.fill]}>
          {children}
        </View>
        <BackspaceButton round={round} />
      </LeftToRight>
    </Card>
  );
}
