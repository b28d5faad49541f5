import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { getUnitDurationMs } from '../../../domain/morse/morseTiming';
import { TEST_WORDS_PER_MINUTE } from '../../../domain/signalsTest/signalsTest';
import { useServices } from '../../../hooks/useServices';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { KeyPicture } from './KeyPicture';

/** Between the 1 unit of a dot or an element gap and the 3 units of a dash or a character gap. */
export const KEY_THRESHOLD_MS = 2 * getUnitDurationMs(TEST_WORDS_PER_MINUTE);
const MAX_CODE_LENGTH = 30;

interface MorseKeyProps {
  /** Dots and dashes, with a space after each finished character. */
  code: string;
  onChange(code: string): void;
}

/** A straight key: the length of a press makes a dot or a dash, and a pause ends the character. */
export function MorseKey({ code, onChange }: MorseKeyProps) {
  const { t } = useTranslation('signalsTest');
  const styles = useStyles();
  const { haptics } = useServices();
  const [isPressed, setIsPressed] = useState(false);

  const endCharacter = useEffectEvent(() => onChange(`${code} `));
  useEffect(() => {
    if (isPressed || !/[.-]$/.test(code)) return undefined;
    const timer = setTimeout(endCharacter, KEY_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isPressed, code]);

  function appendElement(element: '.' | '-') {
    if (code.length >= MAX_CODE_LENGTH) return;
    haptics.playFeedback('selection');
    onChange(code + element);
  }

  return (
    <Touchable
      isRepeatable
      aria-label={t('key')}
      delayLongPress={KEY_THRESHOLD_MS}
      onPressIn={() => setIsPressed(true)}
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
