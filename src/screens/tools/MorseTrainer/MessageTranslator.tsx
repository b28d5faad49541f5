import { useTranslation } from 'react-i18next';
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
import { CodeTable } from './CodeTable';
import { MorseTransmitter } from './MorseTransmitter';
import { OutputSettings } from './OutputSettings';
import { TranslatedText } from './TranslatedText';

const TRANSLATORS = {
  encode: { parseInput: encodeMorse, formatOutput: formatMorseCode, placeholder: 'SOS' },
  decode: { parseInput: decodeMorse, formatOutput: formatMorseText, placeholder: '... --- ...' },
};

interface MessageTranslatorProps {
  mode: keyof typeof TRANSLATORS;
  input: string;
  onChangeInput(input: string): void;
}

export function MessageTranslator({ mode, input, onChangeInput }: MessageTranslatorProps) {
  const { t } = useTranslation('morse');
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
        onChangeText={onChangeInput}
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
              onPress={() => onChangeInput('')}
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
      <OutputSettings />
      <CodeTable />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps consecutive dashes visibly separate.
  spacedText: { letterSpacing: 2 },
  // Dots and dashes are neutral characters, which Android orders by the layout direction.
  input: { direction: 'ltr', maxHeight: 160 },
});
