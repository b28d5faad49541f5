import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { MorseCode } from '../../../../components/sounds/MorseCode';
import type { CharacterFlag } from '../../../../domain/flags/flag';
import { MORSE_CODES } from '../../../../domain/morse/morseCode';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';

/** How a letter or figure is sent by voice and in Morse code. */
export function FlagSpelling({ flag }: { flag: CharacterFlag }) {
  const { t } = useTranslation('flags');
  const morseCode = MORSE_CODES[flag.character];
  return (
    <ListGroup>
      <ReadingRow label={t('phonetic')} value={flag.phonetic} />
      <ReadingRow label={t('pronunciation')} value={flag.pronunciation} />
      {morseCode !== undefined && (
        <View style={[layout.row, { padding: SPACING.md }]}>
          <AppText color="muted" style={layout.fill}>
            {t('morse')}
          </AppText>
          <MorseCode code={morseCode} />
        </View>
      )}
    </ListGroup>
  );
}
