import { memo } from 'react';
import { View } from 'react-native';
import { type MorseWord, type MorseSymbol } from '../../domain/morse/morseCode';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LeftToRight } from '../common/LeftToRight';
import { MorseCode } from './MorseCode';

const SymbolCell = memo(function SymbolCell({ character, code }: MorseSymbol) {
  const { t } = useTranslation('morse');
  const styles = useStyles();
  if (character === null || code === null) {
    const input = character ?? code;
    return (
      <View
        accessible
        aria-label={t('unknownSymbol', { symbol: input })}
        style={[styles.cell, styles.unknownCell]}
      >
        <AppText variant="subheading" color="danger" numberOfLines={1}>
          {input}
        </AppText>
        <Icon name="alert-circle" size={14} color="danger" />
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      <AppText variant="subheading">{character}</AppText>
      <MorseCode code={code} dotSize={5} color="primary" />
    </View>
  );
});

/** Each character above its code, with a row for each word. */
export function MorseWords({ words }: { words: readonly MorseWord[] }) {
  const styles = useStyles();
  return (
    <LeftToRight style={layout.column}>
      {words.map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map((symbol, index) => (
            <SymbolCell key={index} {...symbol} />
          ))}
        </View>
      ))}
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  word: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: 36,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.raised,
  },
  unknownCell: { gap: 0, paddingBottom: SPACING.xs, backgroundColor: colors.dangerTint },
}));
