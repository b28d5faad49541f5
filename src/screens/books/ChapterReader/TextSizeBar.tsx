import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReaderTextScale } from '../../../store/books/readerSelectors';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';

const TEXT_SCALES = [0.8, 0.9, 1, 1.1, 1.2, 1.35, 1.5, 1.75, 2];

export function TextSizeBar({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['books', 'common']);
  const dispatch = useAppDispatch();
  const textScale = useAppSelector(selectReaderTextScale);
  const smallerScale = TEXT_SCALES.filter(scale => scale < textScale).pop();
  const largerScale = TEXT_SCALES.find(scale => scale > textScale);
  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="format-font-size-decrease"
        background="tint"
        label={t('smallerText')}
        isDisabled={smallerScale === undefined}
        onPress={() => dispatch(updatePreferences({ reader: { textScale: smallerScale } }))}
      />
      <IconButton
        icon="format-font-size-increase"
        background="tint"
        label={t('largerText')}
        isDisabled={largerScale === undefined}
        onPress={() => dispatch(updatePreferences({ reader: { textScale: largerScale } }))}
      />
      <AppText aria-live="polite" variant="label" isCentered isCompact style={layout.fill}>
        {formatPercent(textScale)}
      </AppText>
      <Button variant="text" label={t('common:done')} onPress={onClose} />
    </View>
  );
}
