import { View, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Disclosure } from '../../../components/common/Disclosure';
import { Grid } from '../../../components/common/Grid';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { ListGroup } from '../../../components/common/ListGroup';
import { MorseCode } from '../../../components/sounds/MorseCode';
import { MORSE_CODES } from '../../../domain/morse/morseCode';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

/** Letters, then numerals, then the rest. Object keys would list the numerals first. */
const CHARACTER_PATTERNS = [/[A-Z]/, /\d/, /[^A-Z\d]/];

export function CodeTable() {
  const { t } = useTranslation('morse');
  return (
    <ListGroup>
      <Disclosure title={t('alphabet')}>
        {CHARACTER_PATTERNS.map(pattern => (
          <LeftToRight key={pattern.source} style={styles.block}>
            <Grid>
              {Object.entries(MORSE_CODES)
                .filter(([character]) => pattern.test(character))
                .map(([character, code]) => (
                  <View key={character} style={layout.tightRow}>
                    <AppText variant="subheading" isCentered style={styles.character}>
                      {character}
                    </AppText>
                    <MorseCode code={code} dotSize={5} color="primary" />
                  </View>
                ))}
            </Grid>
          </LeftToRight>
        ))}
      </Disclosure>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: SPACING.md },
  character: { minWidth: 20 },
});
