import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { LeftToRight } from '../common/LeftToRight';

interface MorseCodeProps {
  /** One character's dots and dashes, such as ".-". */
  code: string;
  dotSize?: number;
  color?: ColorName;
}

export function MorseCode({ code, dotSize = 8, color = 'text' }: MorseCodeProps) {
  const { t } = useTranslation('morse');
  const backgroundColor = useTheme().colors[color];
  const elements = [...code];
  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={elements.map(element => t(element === '.' ? 'dot' : 'dash')).join(' ')}
      style={[styles.row, { gap: dotSize * 0.75 }]}
    >
      {elements.map((element, index) => (
        <View
          key={index}
          style={{
            width: element === '.' ? dotSize : 3 * dotSize,
            height: dotSize,
            borderRadius: dotSize / 2,
            backgroundColor,
          }}
        />
      ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
