import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { useTextScale } from '../../../components/common/useTextScale';
import type { Language } from '../../../domain/language';
import { maskWords } from '../../../domain/rules/recall/recallCard';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { RoundFrame, type RoundPosition } from './RoundFrame';

const LABEL_WIDTH = 28;

function ItemLabel({ text }: { text: string }) {
  return (
    <AppText variant="label" color="primary" style={{ minWidth: LABEL_WIDTH * useTextScale() }}>
      {text}
    </AppText>
  );
}

interface RecitationRoundProps {
  position: RoundPosition;
  language: Language;
  onReveal(): void;
  /** The footer once everything is revealed. */
  finishedFooter: ReactNode;
}

/** The cadet says a list's items or a masked paragraph aloud, and then reveals them. */
export function RecitationRound({
  position,
  language,
  onReveal,
  finishedFooter,
}: RecitationRoundProps) {
  const { card, round } = position;
  const styles = useStyles();
  const { t } = useTranslation('recall');
  const [revealedCount, setRevealedCount] = useState(0);
  const items = round === 'list' ? card.items : [];
  const totalCount = Math.max(1, items.length);
  const isFinished = revealedCount >= totalCount;
  const isMasked = !isFinished && (round === 'half' || round === 'initials');

  function revealNextText() {
    onReveal();
    setRevealedCount(revealedCount + 1);
  }

  const revealButton = (
    <Button
      icon="eye-outline"
      label={t(round === 'list' ? 'showItem' : 'showParagraph')}
      onPress={revealNextText}
    />
  );
  return (
    <RoundFrame
      position={position}
      progress={{ doneCount: revealedCount, totalCount }}
      footer={isFinished ? finishedFooter : revealButton}
    >
      <AppText color="muted">{t(round === 'list' ? 'listPrompt' : 'recitePrompt')}</AppText>
      <LanguageScope language={language} aria-live="polite" style={layout.tightColumn}>
        <AppText variant="exercise">{isMasked ? maskWords(card.text, round) : card.text}</AppText>
        {items.map(({ label, text }, index) => (
          <View
            key={label}
            style={[
              layout.row,
              styles.item,
              index < revealedCount && styles.revealed,
              index === revealedCount && styles.active,
            ]}
          >
            <ItemLabel text={label.slice(card.label.length)} />
            <AppText style={layout.fill}>{index < revealedCount ? text : '…'}</AppText>
          </View>
        ))}
      </LanguageScope>
    </RoundFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: RADIUS.md,
  },
  revealed: { borderStyle: 'solid', borderColor: colors.card, backgroundColor: colors.card },
  active: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.tint },
}));
