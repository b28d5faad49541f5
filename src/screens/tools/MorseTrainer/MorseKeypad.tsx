import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { MorseCode } from '../../../components/sounds/MorseCode';
import { useServices } from '../../../hooks/useServices';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const ELEMENT_KEYS = [
  { name: 'dot', element: '.' },
  { name: 'dash', element: '-' },
] as const;
const TRAILING_SEPARATOR = /[ /]+$/;

interface MorseKeypadProps {
  code: string;
  onChange(code: string): void;
}

export function MorseKeypad({ code, onChange }: MorseKeypadProps) {
  const { t } = useTranslation('morse');
  const styles = useStyles();
  const { haptics } = useServices();
  const trimmedCode = code.replace(TRAILING_SEPARATOR, '');

  function applyKeyPress(nextCode: string) {
    haptics.playFeedback('selection');
    onChange(nextCode);
  }

  const separatorProps = {
    variant: 'outline',
    isRepeatable: true,
    isDisabled: trimmedCode === '',
    style: styles.separatorKey,
  } as const;
  return (
    <LeftToRight style={layout.tightColumn}>
      <View style={layout.tightRow}>
        {ELEMENT_KEYS.map(({ name, element }) => (
          <Touchable
            key={name}
            aria-label={t(name)}
            isRepeatable
            onPress={() => applyKeyPress(code + element)}
            style={[layout.centered, styles.elementKey]}
          >
            <View aria-hidden>
              <MorseCode code={element} dotSize={16} color="onPrimary" />
            </View>
          </Touchable>
        ))}
      </View>
      <View style={layout.tightRow}>
        <Button
          label={t('endLetter')}
          onPress={() => applyKeyPress(`${trimmedCode} `)}
          {...separatorProps}
        />
        <Button
          label={t('endWord')}
          onPress={() => applyKeyPress(`${trimmedCode} / `)}
          {...separatorProps}
        />
        <IconButton
          icon="backspace-outline"
          isRepeatable
          background="tint"
          label={t('backspace')}
          isDisabled={code === ''}
          onPress={() => applyKeyPress(trimmedCode === code ? code.slice(0, -1) : trimmedCode)}
        />
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  elementKey: { flex: 1, height: 60, borderRadius: RADIUS.md, backgroundColor: colors.primary },
  separatorKey: { flex: 1, paddingHorizontal: SPACING.xs },
}));
