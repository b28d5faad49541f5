import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { getUnitDurationMs } from '../../../domain/morse/morseTiming';
import { TEST_WORDS_PER_MINUTE } from '../../../domain/signalsTest/signalsTest';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { KeyPicture } from './KeyPicture';
import type { Round } from './RoundFrame';
import { useRoundDraft } from './useRoundDraft';

/** Between the 1 unit of a dot or an element gap and the 3 units of a dash or a character gap. */
export const KEY_THRESHOLD_MS = 2 * getUnitDurationMs(TEST_WORDS_PER_MINUTE);
const MAX_CODE_LENGTH = 30;

/** A straight key: the length of a press makes a dot or a dash, and a pause ends the character. */
export function MorseKey({ round }: { round: Round }) {
  // Dots and dashes, with a space after each finished character.
  const code = useRoundDraft(round);
  const { t } = useTranslation('signalsTest');
  const styles = useStyles();
  const { haptics } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const gapTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const endCharacter = useEffectEvent(() => round.appendDraft(' '));
  useEffect(() => {
    if (isPressed || !/[.-]$/.test(code)) return undefined;
    gapTimerRef.current = setTimeout(endCharacter, KEY_THRESHOLD_MS);
    return () => clearTimeout(gapTimerRef.current);
  }, [isPressed, code]);

  function pressKey() {
    // The gap ends now, however late the next render is.
    clearTimeout(gapTimerRef.current);
    setIsPressed(true);
  }

  function appendElement(element: '.' | '-') {
    if (code.length >= MAX_CODE_LENGTH) return;
    haptics.playFeedback('selection');
    round.appendDraft(element);
  }

  return (
    <Touchable
      isRepeatable
      aria-label={t('key')}
      delayLongPress={KEY_THRESHOLD_MS}
      onPressIn={pressKey}
      onPressOut={() => setIsPressed(false)}
      onPress={() => appendElement('.')}
      onLongPress={() => appendElement('-')}
      style={[layout.centered, styles.key]}
    >
      <KeyPicture isPressed={isPressed} />
      <AppText variant="label" color="onSlate" isCompact selectable={false}>
        {t('key')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  key: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.slate,
  },
}));
