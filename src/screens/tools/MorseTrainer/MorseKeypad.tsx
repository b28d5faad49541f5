import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { useWindowClass } from '../../../components/frame/pane';
import { MorseCode } from '../../../components/sounds/MorseCode';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateDraft } from '../../../store/drafts/draftsSlice';
import type { RootState } from '../../../store/rootReducer';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { DRAFT_IDS } from './draftIds';

const ELEMENT_KEYS = [
  { name: 'dot', element: '.' },
  { name: 'dash', element: '-' },
] as const;
const TRAILING_SEPARATOR = /[ /]+$/;

const selectCode = (state: RootState) => state.drafts[DRAFT_IDS.decode]?.text ?? '';
const trimCode = (code: string) => code.replace(TRAILING_SEPARATOR, '');

/** Removes a whole separator, or else one dot or dash. */
function deleteLastElement(code: string): string {
  return TRAILING_SEPARATOR.test(code) ? trimCode(code) : code.slice(0, -1);
}

/** Edits the draft of the decoder. It reads the draft only on a press, so typing does not render it. */
export function MorseKeypad() {
  const { t } = useTranslation('morse');
  const styles = useStyles();
  const { haptics } = useServices();
  const store = useAppStore();
  // In a short window, a second row of keys would hide the translation.
  const { isShort } = useWindowClass();
  const isEmpty = useAppSelector(state => trimCode(selectCode(state)) === '');

  function applyKeyPress(editCode: (code: string) => string) {
    haptics.playFeedback('selection');
    const text = editCode(selectCode(store.getState()));
    store.dispatch(updateDraft({ draftId: DRAFT_IDS.decode, texts: { text } }));
  }

  const separatorProps = {
    variant: 'outline',
    isRepeatable: true,
    isDisabled: isEmpty,
    style: styles.separatorKey,
  } as const;
  return (
    <LeftToRight style={isShort ? layout.tightRow : layout.tightColumn}>
      <View style={[layout.tightRow, isShort && layout.fill]}>
        {ELEMENT_KEYS.map(({ name, element }) => (
          <Touchable
            key={name}
            aria-label={t(name)}
            isRepeatable
            onPress={() => applyKeyPress(code => code + element)}
            style={[layout.centered, styles.elementKey, isShort && styles.lowKey]}
          >
            <View aria-hidden>
              <MorseCode code={element} dotSize={16} color="onPrimary" />
            </View>
          </Touchable>
        ))}
      </View>
      <View style={[layout.tightRow, isShort && styles.separatorsBeside]}>
        <Button
          label={t('endLetter')}
          onPress={() => applyKeyPress(code => `${trimCode(code)} `)}
          {...separatorProps}
        />
        <Button
          label={t('endWord')}
          onPress={() => applyKeyPress(code => `${trimCode(code)} / `)}
          {...separatorProps}
        />
        <IconButton
          icon="backspace-outline"
          isRepeatable
          background="tint"
          label={t('backspace')}
          isDisabled={isEmpty}
          onPress={() => applyKeyPress(deleteLastElement)}
        />
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  elementKey: { flex: 1, height: 60, borderRadius: RADIUS.md, backgroundColor: colors.primary },
  lowKey: { height: MIN_TOUCH_SIZE },
  separatorsBeside: { flex: 1.4 },
  separatorKey: { flex: 1, paddingHorizontal: SPACING.xs },
}));
