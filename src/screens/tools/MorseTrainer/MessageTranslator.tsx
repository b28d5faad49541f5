import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { MorseWords } from '../../../components/sounds/MorseWords';
import { decodeMorse, encodeMorse } from '../../../domain/morse/morseCode';
import {
  formatMorseCode,
  formatMorseText,
  listUnknownInputs,
  MAX_MESSAGE_LENGTH,
} from '../../../domain/morse/morseMessage';
import { useDraftText } from '../../../hooks/useDraft';
import { useTranslation } from '../../../i18n/useTranslation';
import { DRAFT_IDS } from './draftIds';
import { MorseTransmitter } from './MorseTransmitter';
import { TranslatedText } from './TranslatedText';

const TRANSLATORS = {
  encode: { parseInput: encodeMorse, formatOutput: formatMorseCode, placeholder: 'SOS' },
  decode: { parseInput: decodeMorse, formatOutput: formatMorseText, placeholder: '... --- ...' },
};

export function MessageTranslator({ mode }: { mode: keyof typeof TRANSLATORS }) {
  const { t } = useTranslation('morse');
  const [input, setInput] = useDraftText(DRAFT_IDS[mode]);
  const { parseInput, formatOutput, placeholder } = TRANSLATORS[mode];
  const words = parseInput(input);
  const isTooLong = words.flat().length > MAX_MESSAGE_LENGTH;

  function findError(): string | undefined {
    if (isTooLong) return t('tooLong', { limit: MAX_MESSAGE_LENGTH });
    const symbols = listUnknownInputs(words).join(' ');
    return symbols === '' ? undefined : t(`${mode}.unknown`, { symbols });
  }

  const error = findError();
  return (
    <>
      <TextField
        label={t(`${mode}.label`)}
        hint={t(`${mode}.hint`)}
        error={error}
        placeholder={placeholder}
        value={input}
        onChangeText={setInput}
        textDirection="ltr"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[styles.spacedText, styles.input]}
        trailing={
          input !== '' && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('clear')}
              onPress={() => setInput('')}
            />
          )
        }
      />
      {words.length > 0 && !isTooLong && (
        <Card>
          <TranslatedText text={formatOutput(words)} isCode={mode === 'encode'} />
          <MorseWords words={words} />
        </Card>
      )}
      <MorseTransmitter text={error === undefined ? formatMorseText(words) : ''} />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps consecutive dashes visibly separate.
  spacedText: { letterSpacing: 2 },
  // Dots and dashes are neutral characters, which Android orders by the layout direction.
  input: { direction: 'ltr', maxHeight: 160 },
});
